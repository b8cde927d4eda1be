import type { Coordinates, Position } from '@homeward/contracts/maps';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePermission } from '../../services/use-permission';
import { Button } from '../../ui/button';
import { LocationPermissionSheet } from '../maps/location-permission-sheet';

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
      <LocationPermissionSheet
        isVisible={isAsking && !isGranted}
        reason={t('mapEditor.permissionReason')}
        onClose={() => setIsAsking(false)}
      />
    </>
  );
}
