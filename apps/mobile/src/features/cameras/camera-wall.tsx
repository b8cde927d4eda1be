import type { Camera } from '@homeward/contracts/cameras';
import { FlashList } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getLoadedItems, type PagedQuery } from '../../api/query-types';
import { useIsScreenVisible } from '../../services/use-is-screen-visible';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { loadNextPage } from '../../ui/query-list';
import { QueryErrorState, StaleDataBanner, useRefreshControl } from '../../ui/query-states';
import { ScrollContent, useContentPadding } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { StateView } from '../../ui/state-view';
import { Text } from '../../ui/text';
import { createStyles, RADII, SCREEN_MARGIN, useAppTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasStaffRole } from '../bindings/binding-selection';
import { LiveStream } from './live-stream';
import { useCameras } from './queries';

const COLUMN_COUNT = 2;
const TILE_MARGIN = 5;
/** A tile that only scrolls past starts no stream. */
const VIEWABILITY = { itemVisiblePercentThreshold: 20, minimumViewTime: 250 };

function CameraTile({ camera, isPlaying }: { camera: Camera; isPlaying: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Touchable
        aria-label={camera.name}
        onPress={() => router.push(`/cameras/${camera.id}`)}
        style={StyleSheet.absoluteFill}
      >
        {null}
      </Touchable>
      {isPlaying && <LiveStream key={camera.id} cameraId={camera.id} contentFit="cover" />}
      <LinearGradient
        aria-hidden
        colors={[colors.transparent, colors.videoScrim]}
        style={styles.caption}
      >
        <Text variant="label" color="onHero" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {camera.name}
        </Text>
      </LinearGradient>
    </View>
  );
}

function AddCameraButton(): ReactElement | null {
  const { t } = useTranslation();
  if (!useHasStaffRole('admin')) return null;
  return (
    <Button
      tone="primary"
      icon="plus"
      label={t('cameras.add')}
      onPress={() => router.push('/cameras/new')}
    />
  );
}

function WallPlaceholder({ query }: { query: PagedQuery<Camera> }): ReactElement {
  const { t } = useTranslation();
  if (query.data) {
    return (
      <StateView icon="cctv" title={t('cameras.empty.title')} message={t('cameras.empty.message')}>
        <AddCameraButton />
      </StateView>
    );
  }
  if (query.error) return <QueryErrorState query={query} />;
  return (
    <Skeleton>
      <SkeletonBlock height={224} />
      <Row wrap justify="space-between" style={{ rowGap: 2 * TILE_MARGIN }}>
        {Array.from({ length: 2 * COLUMN_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={108} width="48.5%" />
        ))}
      </Row>
    </Skeleton>
  );
}

export function CameraWall(): ReactElement {
  const styles = useStyles();
  const camerasQuery = useCameras();
  const isScreenVisible = useIsScreenVisible();
  const refreshControl = useRefreshControl();
  const contentPadding = useContentPadding();
  const [visibleIds, setVisibleIds] = useState<string[]>([]);
  const cameras = getLoadedItems(camerasQuery.data);
  if (cameras.length === 0)
    return (
      <ScrollContent>
        <WallPlaceholder query={camerasQuery} />
      </ScrollContent>
    );

  return (
    <FlashList
      data={cameras}
      keyExtractor={(camera) => camera.id}
      numColumns={COLUMN_COUNT}
      overrideItemLayout={(layout, _camera, index) => {
        layout.span = index === 0 ? COLUMN_COUNT : 1;
      }}
      renderItem={({ item }) => (
        <CameraTile camera={item} isPlaying={isScreenVisible && visibleIds.includes(item.id)} />
      )}
      viewabilityConfig={VIEWABILITY}
      onViewableItemsChanged={({ viewableItems }) =>
        setVisibleIds(viewableItems.map(({ key }) => key))
      }
      onEndReached={() => loadNextPage(camerasQuery)}
      ListHeaderComponent={<StaleDataBanner query={camerasQuery} />}
      ListFooterComponent={
        <View style={styles.footer}>
          <AddCameraButton />
        </View>
      }
      refreshControl={refreshControl}
      contentContainerStyle={{
        ...contentPadding,
        paddingTop: 0,
        paddingHorizontal: SCREEN_MARGIN - TILE_MARGIN,
      }}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    margin: TILE_MARGIN,
    aspectRatio: 16 / 10,
    borderRadius: RADII.button,
    backgroundColor: colors.onAccent,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  caption: { paddingHorizontal: 10, paddingTop: 14, paddingBottom: 6, pointerEvents: 'none' },
  footer: { margin: TILE_MARGIN },
}));
