import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ServerPhoto } from '../photos/server-photo';

export interface GalleryPhoto {
  /** The photo's route, below /api/v1. */
  path: string;
  label: string;
}

/** Shows staff one photo, or several to compare. None is cropped, because a face can be anywhere. */
export function FaceGallery({ photos }: { photos: GalleryPhoto[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row wrap gap={10} align="flex-start" justify="center">
        {photos.map(({ path, label }) => (
          <Column key={path} gap={6} style={styles.figure}>
            <ServerPhoto path={path} label={label} contentFit="contain" style={styles.photo} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexBasis: '45%', maxWidth: 200 },
  photo: { aspectRatio: 3 / 4 },
});
