import type { Coordinates } from '@homeward/contracts/maps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePermission } from '../../services/use-permission';
import { IconButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useToast } from '../../ui/toast';
import { LocationPermissionSheet } from './location-permission-sheet';

interface MapControlsProps {
  ownPosition: Coordinates | null;
  /** A `center` of null asks for the whole compound. */
  onCenterChange: (center: Coordinates | null) => void;
}

export function MapControls({ ownPosition, onCenterChange }: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const isGranted = usePermission('location').status === 'granted';
  const [isAsking, setIsAsking] = useState(false);

  function showOwnPosition(): void {
    if (ownPosition) onCenterChange(ownPosition);
    else if (isGranted)
      showToast({ icon: 'crosshairs-question', tone: 'info', title: t('maps.locating') });
    else setIsAsking(true);
  }

  return (
    <Column gap={8} style={styles.controls}>
      <IconButton
        icon="fit-to-screen-outline"
        background="surface"
        label={t('maps.showCompound')}
        onPress={() => onCenterChange(null)}
      />
      <IconButton
        icon="crosshairs-gps"
        color={ownPosition ? 'info' : 'onSurface'}
        background="surface"
        label={t('maps.ownPosition')}
        onPress={showOwnPosition}
      />
      <LocationPermissionSheet
        isVisible={isAsking && !isGranted}
        reason={t('maps.permissionReason')}
        onClose={() => setIsAsking(false)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { position: 'absolute', right: 12, bottom: 12 } });
