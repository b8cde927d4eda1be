import { Image, type ImageStyle } from 'expo-image';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';

/** Deletes the file from the phone's cache when it is retaken, and when the screen closes. */
export function usePhotoCleanup(photoUri: string): void {
  const { localFiles } = useServices();
  useEffect(
    () => (photoUri ? () => localFiles.deleteFile(photoUri) : undefined),
    [localFiles, photoUri],
  );
}

export function CapturedPhoto({ uri, style }: { uri: string; style: ImageStyle }): ReactElement {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      accessibilityLabel={t('faces.photo')}
      source={uri}
      cachePolicy="none"
      style={style}
    />
  );
}
