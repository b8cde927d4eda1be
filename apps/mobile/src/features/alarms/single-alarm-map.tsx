import type { Alarm } from '@homeward/contracts/alarms';
import { type ComponentProps, type ReactNode, useMemo } from 'react';
import { CompoundMapView } from '../maps/compound-map-view';
import { useMapMarkers } from './use-map-markers';

interface SingleAlarmMapProps extends Omit<
  ComponentProps<typeof CompoundMapView>,
  'markers' | 'view'
> {
  alarm: Alarm;
  topInset?: number;
}

/** Centers on the alarm's position, or on the sender's building when there is none. */
export function SingleAlarmMap({
  alarm,
  topInset = 0,
  fallback = null,
  ...mapProps
}: SingleAlarmMapProps): ReactNode {
  const center = alarm.position ?? alarm.buildingCoordinates;
  const markers = useMapMarkers([{ ...alarm, coordinates: center }]);
  const view = useMemo(() => ({ center, topInset }), [center, topInset]);

  if (!center) return fallback;
  return <CompoundMapView {...mapProps} markers={markers} view={view} fallback={fallback} />;
}
