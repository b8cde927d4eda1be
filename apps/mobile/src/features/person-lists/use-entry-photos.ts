import { useTranslation } from 'react-i18next';
import { useCompoundPath } from '../bindings/binding-selection';
import type { GalleryPhoto } from '../faces/face-gallery';

/** Returns the entry's one photo, or none, for a `FaceGallery` or a `PhotoField`. */
export function useEntryPhotos(
  entry: { entryId: string; photoId: string | null } | null | undefined,
): (GalleryPhoto & { id: string })[] {
  const { t } = useTranslation();
  const { compoundId } = useCompoundPath();
  if (!entry?.photoId) return [];
  const path = `/compounds/${compoundId}/person-entries/${entry.entryId}/photos/${entry.photoId}`;
  return [{ id: entry.photoId, path, label: t('personLists.photo') }];
}
