import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoViewer } from '../photos/photo-viewer';
import { ServerPhoto } from '../photos/server-photo';

export interface GalleryPhoto {
  /** The photo's route, below /api/v1. */
  path: string;
  label: string;
  /** A camera's whole view, which is wider than a portrait. */
  isWide?: boolean;
}

/** Shows staff one photo, or several to compare. None is cropped, because a face can be anywhere. */
export function FaceGallery({ photos }: { photos: GalleryPhoto[] }): ReactElement {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);

  return (
    <Card>
      <Row gap={10} align="flex-start" justify="center">
        {photos.map(({ path, label, isWide }, index) => (
          <Column key={path} gap={6} style={isWide ? styles.wideFigure : styles.figure}>
            <Touchable
              aria-label={t('faces.enlarge', { label })}
              onPress={() => setOpenIndex(index)}
              style={styles.button}
            >
              <ServerPhoto
                path={path}
                label={label}
                contentFit="contain"
                style={{ aspectRatio: isWide ? 4 / 3 : 3 / 4 }}
              />
            </Touchable>
            {photos.length > 1 && (
              <Text aria-hidden variant="captionStrong" align="center">
                {label}
              </Text>
            )}
          </Column>
        ))}
      </Row>
      <Text variant="caption" align="center">
        {t('approvals.photoViewNotice')}
      </Text>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // Each width is proportional to its aspect ratio, so the photos have one height.
  figure: { flex: 1, maxWidth: 170 },
  wideFigure: { flex: 16 / 9, maxWidth: 302 },
  button: { borderRadius: RADII.field },
});
