import type { PairingCode } from '@homeward/contracts/gate-units';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatClockTime } from '../../i18n/use-format';
import { useCurrentTime } from '../../services/use-current-time';
import { Button } from '../../ui/button';
import { HeroCard, RowGroup } from '../../ui/card';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Spinner } from '../../ui/spinner';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { useGateUnits } from './queries';

function PairingSteps({ pairingCode, pageUrl, expiresAt }: PairingCode): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <HeroCard>
        <Column align="center" gap={6}>
          <Text variant="label" color="onHeroVariant">
            {t('gateUnits.pairingCode')}
          </Text>
          <Text variant="display" color="onHero" isTabular>
            {pairingCode.replace(/\d{3}(?=\d)/g, '$& ')}
          </Text>
          <Text variant="caption" color="onHeroVariant">
            {t('gateUnits.validUntil', { time: formatClockTime(expiresAt) })}
          </Text>
        </Column>
      </HeroCard>
      <RowGroup>
        <ListRow
          icon="numeric-1-circle-outline"
          title={t('gateUnits.openPage')}
          subtitle={pageUrl}
        />
        <ListRow
          icon="numeric-2-circle-outline"
          title={t('gateUnits.enterCode')}
          subtitle={t('gateUnits.waiting')}
          trailing={<Spinner />}
        />
      </RowGroup>
    </>
  );
}

interface PairingProgressProps {
  pairing: PairingCode;
  onRestart: () => void;
}

export function PairingProgress({ pairing, onRestart }: PairingProgressProps): ReactElement {
  const { t } = useTranslation();
  const isPaired = useGateUnits().data?.some(({ id }) => id === pairing.gateUnitId);
  const isExpired = useCurrentTime() >= Date.parse(pairing.expiresAt);

  if (isPaired) {
    return (
      <StateView
        icon="check-circle-outline"
        title={t('gateUnits.paired.title')}
        message={t('gateUnits.paired.message')}
      />
    );
  }
  if (isExpired) {
    return (
      <StateView
        icon="timer-off-outline"
        tone="warning"
        title={t('gateUnits.expired.title')}
        message={t('gateUnits.expired.message')}
      >
        <Button tone="primary" label={t('gateUnits.expired.action')} onPress={onRestart} />
      </StateView>
    );
  }
  return <PairingSteps {...pairing} />;
}
