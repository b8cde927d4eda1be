import type { DoorKind, GrantedDoor } from '@homeward/contracts/doors';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/use-format';
import type { Option } from '../../ui/chip';
import type { IconName } from '../../ui/icon';

export const DOOR_ICONS: Record<DoorKind, IconName> = {
  door: 'door-open',
  gate: 'gate',
  vehicleGate: 'boom-gate-outline',
};

export function toDoorOptions(doors: { id: string; name: string }[]): Option<string>[] {
  return doors.map(({ id, name }) => ({ value: id, label: name }));
}

export function useDoorStatusText(door: GrantedDoor): string {
  const { t } = useTranslation();
  const { formatShortTime } = useFormat();
  if (!door.online) return t('doors.offlineSince', { time: formatShortTime(door.onlineChangedAt) });
  if (door.lastOpenedAt) return t('doors.lastOpened', { time: formatShortTime(door.lastOpenedAt) });
  return t('doors.online');
}
