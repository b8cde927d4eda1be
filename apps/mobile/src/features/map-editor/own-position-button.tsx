import type { Coordinates, Position } from '@homeward/contracts/maps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../services/use-permission';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { EnableLocationButton } from '../maps/enable-location-button';

interface OwnPositionButtonProps {
  label: string;
  ownPosition: Position | null;
  onPress: (coordinates: Coordinates) => void;
}

/** Without the location permission, a press explains it and asks for it. */
export function OwnPositionButton({
  label,
  ownPosition,
  onPress,
}: OwnPositionButtonProps): ReactElement {
  const { t } = useTranslation();
  const isGranted = usePermission('location').status === 'granted';
  const [isAsking, setIsAsking] = useState(false);
  const isLocating = isGranted && !ownPosition;

  function handlePress(): void {
    if (ownPosition) onPress({ latitude: ownPosition.latitude, longitude: ownPosition.longitude });
    else setIsAsking(true);
  }

  return (
    <>
      <Button
        isCompact
        tone="primary"
        icon="walk"
        label={isLocating ? t('maps.locating') : label}
        isDisabled={isLocating}
        onPress={handlePress}
      />
      <Sheet
        isVisible={isAsking && !isGranted}
        onClose={() => setIsAsking(false)}
        icon="map-marker-outline"
        title={t('common.permissions.location.undetermined')}
        message={t('mapEditor.permissionReason')}
      >
        <EnableLocationButton />
        <Button tone="neutral" label={t('maps.notNow')} onPress={() => setIsAsking(false)} />
      </Sheet>
    </>
  );
}
