import type { WelfareCheck } from '@homeward/contracts/special-care';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails, useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { QueryList } from '../../ui/query-list';
import { FixedContent, Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { StateView } from '../../ui/state-view';
import { TimelineNote } from '../../ui/timeline';
import { useTabParameter } from '../../ui/use-tab-parameter';
import { CareFlagList } from './care-flag-list';
import { useClosedWelfareChecks } from './staff-queries';

const TABS = ['flags', 'checks'] as const;

function ClosedCheckRow({ check }: { check: WelfareCheck }): ReactElement {
  const { formatAddress, formatDateTime } = useFormat();
  const { displayName, address, closedAt, closedByName, closingNote } = check;
  return (
    <ListRow
      title={joinDetails([displayName, formatAddress(address)])}
      subtitle={joinDetails([closedAt && formatDateTime(closedAt), closedByName])}
    >
      {closingNote !== null && <TimelineNote text={closingNote} />}
    </ListRow>
  );
}

function ClosedCheckList(): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryList
      query={useClosedWelfareChecks()}
      renderItem={(check) => <ClosedCheckRow check={check} />}
      emptyState={
        <StateView
          icon="clipboard-check-outline"
          title={t('specialCare.checks.emptyTitle')}
          message={t('specialCare.checks.emptyMessage')}
        />
      }
    />
  );
}

export function SpecialCareScreen(): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useTabParameter(TABS);
  const addButton = (
    <Button
      icon="plus"
      label={t('specialCare.flags.add')}
      onPress={() => router.push('/special-care/new')}
    />
  );

  return (
    <Screen title={t('specialCare.title')} footer={addButton}>
      <FixedContent>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`specialCare.${value}.tab`) }))}
          value={tab}
          onChange={setTab}
        />
      </FixedContent>
      {tab === 'flags' ? <CareFlagList /> : <ClosedCheckList />}
    </Screen>
  );
}
