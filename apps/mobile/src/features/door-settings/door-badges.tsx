import type { DoorSettings } from '@homeward/contracts/door-settings';
import { isFaceTerminal } from '@homeward/contracts/doors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, BadgeRow } from '../../ui/badge';

function StatusBadge({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  if (door.hasRejectedCredentials)
    return <Badge tone="error" label={t('doorSettings.wrongPassword')} />;
  if (!door.online) return <Badge tone="error" label={t('doors.offline')} />;
  return <Badge tone="primary" label={t('doors.online')} />;
}

export function DoorBadges({ door }: { door: DoorSettings }): ReactElement {
  const { t } = useTranslation();
  const { connection, unitIds } = door;

  return (
    <BadgeRow>
      <StatusBadge door={door} />
      {unitIds.length === 0 ? (
        <Badge tone="warning" label={t('doorSettings.noUnits')} />
      ) : (
        <Badge tone="neutral" label={t('roster.units.count', { count: unitIds.length })} />
      )}
      {isFaceTerminal(connection) && (
        <Badge tone="info" label={t('doorSettings.deviceKinds.faceTerminal')} />
      )}
    </BadgeRow>
  );
}
