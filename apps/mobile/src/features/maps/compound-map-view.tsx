import type { CompoundMap } from '@homeward/contracts/maps';
import { type PropsWithChildren, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Banner } from '../../ui/banner';
import { Column } from '../../ui/layout';
import { FixedContent } from '../../ui/screen';
import { Spinner } from '../../ui/spinner';
import { useAppTheme } from '../../ui/theme';
import { type MapContentProps, MapPage } from './map-page';
import { useCompoundMap } from './queries';

export function isMapEmpty({ fence, buildings, gates }: CompoundMap): boolean {
  return !fence && buildings.length === 0 && gates.length === 0;
}

function MapNotice({ isEmpty, onRetry }: { isEmpty: boolean; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <FixedContent>
      <Banner
        tone={isEmpty ? 'info' : 'warning'}
        icon="map-outline"
        title={isEmpty ? t('maps.notDrawn') : t('maps.loadFailed')}
        message={t('maps.listInstead')}
        action={isEmpty ? undefined : { label: t('common.retry'), onPress: onRetry }}
      />
    </FixedContent>
  );
}

interface CompoundMapViewProps extends MapContentProps {
  style: StyleProp<ViewStyle>;
  /** Replaces the notice that appears when there is no map to show. */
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
    return fallback === undefined ? <MapNotice isEmpty={isEmpty} onRetry={reloadMap} /> : fallback;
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
