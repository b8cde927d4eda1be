import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { EnableLocationButton } from './enable-location-button';

interface LocationPermissionSheetProps {
  isVisible: boolean;
  /** Shown before the system prompt. */
  reason: string;
  onClose: () => void;
}

export function LocationPermissionSheet({
  isVisible,
  reason,
  onClose,
}: LocationPermissionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      icon="map-marker-outline"
      title={t('common.permissions.location.undetermined')}
      message={reason}
    >
      <EnableLocationButton />
      <Button tone="neutral" label={t('maps.notNow')} onPress={onClose} />
    </Sheet>
  );
}
