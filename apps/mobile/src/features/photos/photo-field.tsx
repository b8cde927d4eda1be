import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services';
import { ErrorBanner } from '../../ui/banner';
import { FieldFrame, type FieldFrameProps } from '../../ui/form/field-frame';
import type { Field } from '../../ui/form/use-form';
import { Icon } from '../../ui/icon';
import { ProgressMeter } from '../../ui/progress-meter';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { EditablePhoto } from './editable-photo';
import { getPhotoKey, type PhotoSource } from './photo-source';
import { PhotoSourceSheet } from './photo-source-sheet';
import { PhotoTiles } from './photo-tiles';
import type { PhotoUploads } from './use-photo-uploads';

interface PhotoFieldProps extends FieldFrameProps {
  field: Field<PhotoSource[]>;
  uploads: PhotoUploads;
  maxCount: number;
}

export function PhotoField({
  field,
  uploads,
  maxCount,
  label,
  hint,
}: PhotoFieldProps): ReactElement {
  const { t } = useTranslation();
  const { localFiles } = useServices();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const photos = field.value;
  const remainingCount = maxCount - photos.length;
  const uploadStates = photos.map((photo) => uploads.statesByUri[getPhotoKey(photo)]);
  const uploadedCount = uploadStates.filter((state) => !state?.isPending && !state?.error).length;
  const limitHint = t(remainingCount > 0 ? 'photos.limit' : 'photos.limitReached', { maxCount });

  function addPhotos(uris: string[]): void {
    const acceptedUris = uris.slice(0, remainingCount);
    for (const uri of uris.slice(remainingCount)) localFiles.deleteFile(uri);
    for (const uri of acceptedUris) uploads.startUpload(uri);
    field.onChange([...photos, ...acceptedUris.map((uri) => ({ uri }))]);
  }

  return (
    <FieldFrame label={label} hint={hint ?? limitHint} error={field.error}>
      <PhotoTiles>
        {photos.map((photo, index) => (
          <EditablePhoto
            key={getPhotoKey(photo)}
            photo={photo}
            number={index + 1}
            uploadState={uploadStates[index]}
            onRetry={() => uploads.startUpload(getPhotoKey(photo))}
            onRemove={() => field.onChange(photos.filter((otherPhoto) => otherPhoto !== photo))}
          />
        ))}
        {remainingCount > 0 && (
          <Touchable
            aria-label={t('photos.add')}
            onPress={() => setIsSheetVisible(true)}
            style={styles.addButton}
          >
            <Icon name="camera-plus-outline" color="primary" size={28} />
            <Text
              variant="captionStrong"
              color="primary"
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {t('photos.add')}
            </Text>
          </Touchable>
        )}
      </PhotoTiles>
      {uploadStates.some((state) => state?.isPending) && (
        <ProgressMeter
          label={t('photos.progress', { uploadedCount, photoCount: photos.length })}
          value={uploadStates.reduce((sum, state) => sum + (state?.sentFraction ?? 1), 0)}
          max={photos.length}
        />
      )}
      <ErrorBanner error={uploadStates.find((state) => state?.error)?.error} />
      <PhotoSourceSheet
        isVisible={isSheetVisible}
        maxCount={remainingCount}
        onPick={addPhotos}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldFrame>
  );
}

const useStyles = createStyles(({ colors }) => ({
  addButton: {
    flex: 1,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
}));
