import type { GateUnit } from '@homeward/contracts/gate-units';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmedButton } from '../../ui/confirmation';
import { ListRow } from '../../ui/list-row';
import { QueryContent } from '../../ui/query-content';
import { Screen } from '../../ui/screen';
import { SkeletonRows } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { useGateUnits, useRevokeGateUnit } from './queries';

function GateUnitRow({
  gateUnit: { id, doorName, online, lastSeenAt },
}: {
  gateUnit: GateUnit;
}): ReactElement {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  const revokeGateUnit = useRevokeGateUnit(id);

  return (
    <ListRow
      icon="doorbell-video"
      tone={online ? 'primary' : 'warning'}
      title={doorName}
      subtitle={
        online ? t('doors.online') : t('doors.offlineSince', { time: formatShortTime(lastSeenAt) })
      }
      trailing={
        <ConfirmedButton
          isCompact
          label={t('gateUnits.revoke.action')}
          accessibilityLabel={t('gateUnits.revoke.label', { doorName })}
          onConfirm={revokeGateUnit.mutateAsync}
          successMessage={t('gateUnits.revoke.done')}
          confirmation={{
            title: t('gateUnits.revoke.title'),
            message: t('gateUnits.revoke.message'),
            confirmLabel: t('gateUnits.revoke.action'),
          }}
        />
      }
    />
  );
}

export function GateUnitListScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('gateUnits.title')}
      footer={
        <Button
          icon="plus"
          label={t('gateUnits.add')}
          onPress={() => router.push('/gate-units/new')}
        />
      }
    >
      <QueryContent query={useGateUnits()} skeleton={<SkeletonRows />}>
        {(gateUnits) =>
          gateUnits.length === 0 ? (
            <StateView
              icon="doorbell-video"
              title={t('gateUnits.empty.title')}
              message={t('gateUnits.empty.message')}
            />
          ) : (
            <RowGroup>
              {gateUnits.map((gateUnit) => (
                <GateUnitRow key={gateUnit.id} gateUnit={gateUnit} />
              ))}
            </RowGroup>
          )
        }
      </QueryContent>
    </Screen>
  );
}
