import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { usePermission } from '../../services/use-permission';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';

interface PhotoSourceSheetProps {
  isVisible: boolean;
  maxCount: number;
  onPick: (uris: string[]) => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  maxCount,
  onPick,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { photoPicker, permissions } = useServices();
  const cameraPermission = usePermission('camera');
  const isCameraDenied = cameraPermission.status === 'denied';

  async function takePhoto(): Promise<string[]> {
    if (cameraPermission.status !== 'granted') await cameraPermission.requestAccess();
    return (await permissions.camera.getStatus()) === 'granted' ? photoPicker.takePhoto() : [];
  }

  const picking = useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      source === 'camera' ? takePhoto() : photoPicker.pickFromLibrary(maxCount),
    onSuccess(uris) {
      if (uris.length === 0) return;
      onPick(uris);
      sheetProps.onClose();
    },
  });

  function pickFrom(source: 'camera' | 'library'): void {
    // The sheet stays open while the picked photos are resized.
    if (!picking.isPending) picking.mutate(source);
  }

  return (
    <Sheet title={t('photos.add')} {...sheetProps}>
      {picking.isError && (
        <Banner
          isAlert
          tone="error"
          icon="alert-circle-outline"
          message={t('photos.pickerFailed')}
        />
      )}
      {isCameraDenied && (
        <Banner
          tone="warning"
          icon="camera-off-outline"
          title={t('common.permissions.camera.denied')}
          message={t('photos.cameraDenied')}
          action={{
            label: t('common.permissions.openSettings'),
            onPress: () => void permissions.openSettings(),
          }}
        />
      )}
      <RowGroup>
        {!isCameraDenied && (
          <ListRow
            icon="camera-outline"
            title={t('photos.camera')}
            subtitle={t('photos.cameraReason')}
            onPress={() => pickFrom('camera')}
          />
        )}
        <ListRow
          icon="image-multiple-outline"
          tone="info"
          title={t('photos.library')}
          subtitle={t('photos.libraryHint')}
          onPress={() => pickFrom('library')}
        />
      </RowGroup>
      <Button
        tone="neutral"
        label={t('common.cancel')}
        isLoading={picking.isPending}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
