import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { IconButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';
import { FullScreenModal } from './full-screen-modal';
import { ServerPhoto } from './server-photo';

const BUTTON_COLORS = { color: 'onHero', background: 'backdrop' } as const;

interface PhotoViewerProps {
  photos: { path: string; label: string }[];
  initialIndex: number;
  onClose: () => void;
}

/** Swipe to change the photo, and pinch or double-tap to zoom. The buttons need no gesture. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const backgroundColor = useAppTheme().colors.scrim;
  const galleryRef = useRef<GalleryRefType>(null);
  const [index, setIndex] = useState(initialIndex);
  const counterText = `${index + 1} / ${photos.length}`;
  useAnnouncement(photos.length > 1 ? counterText : undefined);

  function moveIndexBy(offset: number): void {
    galleryRef.current?.setIndex((index + offset + photos.length) % photos.length);
  }

  return (
    <FullScreenModal animationType="fade" onClose={onClose}>
      <StatusBar style="light" />
      {/* On Android a modal is outside the app's root view, so it needs its own. */}
      <GestureHandlerRootView style={[styles.viewer, { backgroundColor }]}>
        <Gallery
          ref={galleryRef}
          data={photos}
          keyExtractor={(photo) => photo.path}
          initialIndex={initialIndex}
          onIndexChange={setIndex}
          renderItem={({ path, label }) => (
            <ServerPhoto
              isCached
              contentFit="contain"
              path={path}
              label={label}
              style={{ width, height, backgroundColor }}
            />
          )}
        />
        <Row style={[styles.toolbar, { top: insets.top + 4 }]}>
          <IconButton {...BUTTON_COLORS} icon="close" label={t('common.close')} onPress={onClose} />
        </Row>
        {photos.length > 1 && (
          <Row
            gap={24}
            justify="center"
            style={[styles.toolbar, { bottom: insets.bottom + SCREEN_MARGIN }]}
          >
            <IconButton
              {...BUTTON_COLORS}
              icon="chevron-left"
              label={t('photos.previous')}
              onPress={() => moveIndexBy(-1)}
            />
            <Text variant="bodyStrong" color="onHero" isTabular>
              {counterText}
            </Text>
            <IconButton
              {...BUTTON_COLORS}
              icon="chevron-right"
              label={t('photos.next')}
              onPress={() => moveIndexBy(1)}
            />
          </Row>
        )}
      </GestureHandlerRootView>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  toolbar: { position: 'absolute', left: SCREEN_MARGIN, right: SCREEN_MARGIN },
});
