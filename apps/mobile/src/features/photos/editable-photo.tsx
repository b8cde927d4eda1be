import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../ui/icon';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { createStyles, RADII } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { Photo } from './photo';
import type { PhotoSource } from './photo-source';
import type { UploadState } from './use-photo-uploads';

interface EditablePhotoProps {
  photo: PhotoSource;
  /** Counts from 1. */
  number: number;
  uploadState: UploadState | undefined;
  onRetry: () => void;
  onRemove: () => void;
}

export function EditablePhoto({
  photo,
  number,
  uploadState,
  onRetry,
  onRemove,
}: EditablePhotoProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <>
      <Photo photo={photo} size="thumbnail" label={t('photos.numbered', { number })} />
      {uploadState?.isPending && (
        <View style={styles.overlay}>
          <Spinner color="onHero" />
          <Text
            variant="captionStrong"
            color="onHero"
            isTabular
          >{`${Math.floor(100 * uploadState.sentFraction)}%`}</Text>
        </View>
      )}
      {Boolean(uploadState?.error) && (
        <Touchable
          aria-label={t('photos.retry', { number })}
          onPress={onRetry}
          style={styles.overlay}
        >
          <Icon name="refresh" color="onHero" />
          <Text variant="captionStrong" color="onHero">
            {t('common.retry')}
          </Text>
        </Touchable>
      )}
      <Touchable
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" color="onHero" size={16} />
        </View>
      </Touchable>
    </>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 6,
    alignItems: 'flex-end',
  },
  removeIcon: { padding: 4, borderRadius: RADII.pill, backgroundColor: colors.backdrop },
}));
