import type { Coordinates } from '@homeward/contracts/maps';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Screen, ScrollContent } from '../../ui/screen';
import { RADII, SCREEN_MARGIN } from '../../ui/theme';
import { BindingHeader } from '../bindings/binding-header';
import { useBinding } from '../bindings/binding-selection';
import { CompoundMapView } from '../maps/compound-map-view';
import { MapControls } from '../maps/map-controls';
import type { MapView } from '../maps/map-protocol';
import { useOwnPosition } from '../maps/own-position';
import { AlarmMarkerList } from './alarm-marker-list';
import { useAlarmMarkers } from './queries';
import { useMapMarkers } from './use-map-markers';

/** The list is always below the map, and takes its space when the map cannot be shown. */
function AlarmMap(): ReactElement {
  const markersQuery = useAlarmMarkers();
  const alarms = markersQuery.data ?? [];
  const ownPosition = useOwnPosition();
  const [view, setView] = useState<MapView>({ center: null, topInset: 0 });

  function centerMap(center: Coordinates | null): void {
    setView({ ...view, center });
  }

  function selectAlarm(alarmId: string): void {
    const alarm = alarms.find(({ id }) => id === alarmId);
    if (alarm?.hasDetails) router.push(`/alarms/${alarmId}`);
    else centerMap(alarm?.coordinates ?? null);
  }

  return (
    <>
      <CompoundMapView
        markers={useMapMarkers(alarms)}
        ownPosition={ownPosition}
        view={view}
        onMarkerPress={selectAlarm}
        style={styles.map}
      >
        <MapControls ownPosition={ownPosition} onCenterChange={centerMap} />
      </CompoundMapView>
      <ScrollContent style={styles.list}>
        <AlarmMarkerList query={markersQuery} />
      </ScrollContent>
    </>
  );
}

export function ResidentMapScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('maps.title')}>
      <AlarmMap />
    </Screen>
  );
}

export function StaffMapScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, compound } = useBinding();
  return (
    <Screen header={<BindingHeader title={t('maps.title')} subtitle={compound.name} />}>
      <AlarmMap key={id} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: {
    flexGrow: 1,
    minHeight: '60%',
    marginHorizontal: SCREEN_MARGIN,
    marginBottom: 8,
    borderRadius: RADII.hero,
    overflow: 'hidden',
  },
  list: { flexGrow: 0 },
});
