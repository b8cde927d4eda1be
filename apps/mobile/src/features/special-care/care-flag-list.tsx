import type { CareFlag, CareStatus } from '@homeward/contracts/special-care';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Avatar } from '../../ui/avatar';
import { Badge } from '../../ui/badge';
import { Button } from '../../ui/button';
import { CallPersonButton } from '../../ui/call-person-button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { ButtonRow } from '../../ui/screen';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import type { Tone } from '../../ui/theme';
import { useCheckInStatus } from './check-in-card';
import { useCareFlags, useOpenWelfareChecks } from './staff-queries';
import { WelfareCheckCard } from './welfare-check-card';

const STATUS_TONES: Record<CareStatus, Tone> = {
  requested: 'warning',
  active: 'primary',
  declined: 'neutral',
};

function CareFlagRow({ careFlag }: { careFlag: CareFlag }): ReactElement {
  const { t } = useTranslation();
  const { formatAddress } = useFormat();
  const checkInStatus = useCheckInStatus(careFlag);
  const { id, status, address } = careFlag;
  const name = careFlag.displayName ?? t('accounts.unnamed');

  return (
    <ListRow
      leading={<Avatar name={name} tone={STATUS_TONES[status]} />}
      title={name}
      subtitle={formatAddress(address)}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`specialCare.statuses.${status}`)} />}
      onPress={() => router.push(`/special-care/${id}`)}
    >
      {status === 'active' && <Text variant="caption">{checkInStatus}</Text>}
    </ListRow>
  );
}

function OpenWelfareChecks(): ReactElement[] {
  const { t } = useTranslation();
  return useOpenWelfareChecks().map((check) => (
    <WelfareCheckCard key={check.id} check={check}>
      <ButtonRow>
        <CallPersonButton name={check.displayName} phoneNumber={check.phoneNumber} />
        <Button
          fill
          label={t('specialCare.checks.record')}
          onPress={() => router.push(`/welfare-checks/${check.id}`)}
        />
      </ButtonRow>
    </WelfareCheckCard>
  ));
}

export function CareFlagList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useCareFlags()}
      header={<OpenWelfareChecks />}
      renderItem={(careFlag) => <CareFlagRow careFlag={careFlag} />}
      emptyState={
        <StateView
          icon="hand-heart-outline"
          title={t('specialCare.flags.emptyTitle')}
          message={t('specialCare.flags.emptyMessage')}
        />
      }
    />
  );
}
