import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../ui/touchable';
import { Photo } from './photo';
import { PhotoTiles } from './photo-tiles';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps {
  /** The route, below /api/v1, of the record that serves its photos at `/photos/{photoId}`. */
  recordPath: string;
  photoIds: string[];
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ recordPath, photoIds }: PhotoGridProps): ReactElement | null {
  const { t } = useTranslation();
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const photos = photoIds.map((id, index) => ({
    id,
    path: `${recordPath}/photos/${id}`,
    label: t('photos.numbered', { number: index + 1 }),
  }));

  if (photos.length === 0) return null;
  return (
    <>
      <PhotoTiles>
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={photo.label}
            onPress={() => setOpenIndex(index)}
            style={StyleSheet.absoluteFill}
          >
            <Photo photo={photo} size="thumbnail" label={photo.label} />
          </Touchable>
        ))}
      </PhotoTiles>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}
