import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { RADII, type Tone, TONES, useAppTheme } from '../../ui/theme';
import { Photo } from './photo';
import type { PhotoSource } from './photo-source';

interface CoverImageProps {
  photo: PhotoSource | undefined;
  /** `full` spans the top of a card, and `thumbnail` leads a row. */
  size: 'full' | 'thumbnail';
  /** Shown in `tone` when there is no photo. */
  icon: IconName;
  tone: Tone;
}

/** Decorative: the title beside it describes the content. */
export function CoverImage({ photo, size, icon, tone }: CoverImageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles[size], { backgroundColor: colors[background] }]}
    >
      {photo ? (
        <Photo photo={photo} size={size} label={t('photos.cover')} />
      ) : (
        <Icon name={icon} color={foreground} size={size === 'full' ? 64 : 30} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  full: { width: '100%', aspectRatio: 16 / 9 },
  thumbnail: { width: 72, height: 72, borderRadius: RADII.field, overflow: 'hidden' },
});
