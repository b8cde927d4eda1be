import type { Camera } from '@homeward/contracts/cameras';
import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenVisible } from '../../services/use-is-screen-visible';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { QueryGate } from '../../ui/query-content';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { createStyles } from '../../ui/theme';
import { useHasStaffRole } from '../bindings/binding-selection';
import { LiveStream } from './live-stream';
import { useCamera } from './queries';

const VIDEO_ASPECT_RATIO = 16 / 9;

function FullScreenView({ camera }: { camera: Camera }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const [areaHeight, setAreaHeight] = useState(0);
  const isVisible = useIsScreenVisible();
  const isAdmin = useHasStaffRole('admin');
  // The app is locked to portrait, so the picture turns instead of the screen.
  const [isRotated, setIsRotated] = useState(false);
  const pictureStyle = isRotated
    ? { width: Math.min(areaHeight, width * VIDEO_ASPECT_RATIO), transform: [{ rotate: '90deg' }] }
    : { width };

  return (
    <Column fill style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <Row gap={2} style={styles.header}>
        <IconButton
          icon="chevron-left"
          color="onHero"
          label={t('common.back')}
          onPress={navigateBack}
        />
        <Column fill>
          <Text role="heading" variant="title" color="onHero">
            {camera.name}
          </Text>
          <Text variant="caption" color="onHeroVariant">
            {t('cameras.auditNotice')}
          </Text>
        </Column>
        <IconButton
          icon="screen-rotation"
          color="onHero"
          label={t('cameras.rotate')}
          onPress={() => setIsRotated(!isRotated)}
        />
        {isAdmin && (
          <IconButton
            icon="pencil-outline"
            color="onHero"
            label={t('cameras.edit')}
            onPress={() => router.push(`/cameras/${camera.id}/edit`)}
          />
        )}
      </Row>
      <Column
        fill
        align="center"
        justify="center"
        onLayout={({ nativeEvent }) => setAreaHeight(nativeEvent.layout.height)}
      >
        <View style={[{ aspectRatio: VIDEO_ASPECT_RATIO }, pictureStyle]}>
          {isVisible && <StatusBar style="light" />}
          {isVisible && <LiveStream cameraId={camera.id} contentFit="contain" />}
        </View>
      </Column>
    </Column>
  );
}

export function CameraScreen(): ReactElement {
  const { t } = useTranslation();
  const cameraQuery = useCamera(useLocalSearchParams<{ cameraId: string }>().cameraId);
  return (
    <QueryGate title={t('cameras.title')} query={cameraQuery}>
      {(camera) => <FullScreenView camera={camera} />}
    </QueryGate>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { backgroundColor: colors.scrim, overflow: 'hidden' },
  header: { paddingHorizontal: 6, paddingBottom: 6 },
}));
