import type { CompoundMap } from '@homeward/contracts/maps';
import { router } from 'expo-router';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { FixedContent } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { useAppTheme } from '../../ui/theme';
import { useHasStaffRole } from '../bindings/binding-selection';
import { type MapContentProps, MapPage } from './map-page';
import { useCompoundMap } from './queries';

export function isMapEmpty({ fence, buildings, gates }: CompoundMap): boolean {
  return !fence && buildings.length === 0 && gates.length === 0;
}

function EmptyMapBanner(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasStaffRole('admin');
  const drawAction = { label: t('maps.draw'), onPress: () => router.push('/map-editor') };
  return (
    <Banner
      tone="info"
      icon="map-outline"
      title={t('maps.notDrawn')}
      message={t('maps.listInstead')}
      action={isAdmin ? drawAction : undefined}
    />
  );
}

function MapErrorBanner({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="map-outline"
      title={t('maps.loadFailed')}
      message={t('maps.listInstead')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface CompoundMapViewProps extends MapContentProps {
  style: StyleProp<ViewStyle>;
  /** Replaces the banner that appears when there is no map to show. */
  fallback?: ReactNode;
}

/** The map of the current binding's compound. `children` float above it. */
export function CompoundMapView({
  style,
  fallback,
  children,
  ...contentProps
}: PropsWithChildren<CompoundMapViewProps>): ReactNode {
  const { colors } = useAppTheme();
  const { data: compoundMap, isLoadingError, refetch } = useCompoundMap();
  const [hasPageFailed, setHasPageFailed] = useState(false);
  const isEmpty = compoundMap !== undefined && isMapEmpty(compoundMap);

  function reloadMap(): void {
    setHasPageFailed(false);
    void refetch();
  }

  if (isEmpty || isLoadingError || hasPageFailed) {
    if (fallback !== undefined) return fallback;
    return (
      <FixedContent>
        {isEmpty ? <EmptyMapBanner /> : <MapErrorBanner onRetry={reloadMap} />}
      </FixedContent>
    );
  }
  return (
    <Column justify="center" style={[{ backgroundColor: colors.surfaceVariant }, style]}>
      {compoundMap ? (
        <MapPage
          {...contentProps}
          compoundMap={compoundMap}
          onError={() => setHasPageFailed(true)}
        />
      ) : (
        <Spinner />
      )}
      {children}
    </Column>
  );
}
