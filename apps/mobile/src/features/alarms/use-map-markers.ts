import type { AlarmMarker } from '@homeward/contracts/alarms';
import { useTranslation } from 'react-i18next';
import type { MapMarker } from '../maps/map-protocol';

/** Omits the alarms that have no coordinates. */
export function useMapMarkers(
  alarms: Pick<AlarmMarker, 'id' | 'type' | 'status' | 'coordinates'>[],
): MapMarker[] {
  const { t } = useTranslation();
  return alarms.flatMap(({ id, type, status, coordinates }) => {
    if (!coordinates) return [];
    const label = t(`alarms.typeTitles.${type}`);
    return { id, label, coordinates, symbol: type, isUrgent: status !== 'closed' };
  });
}
