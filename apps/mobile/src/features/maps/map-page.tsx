import { parseJson } from '@homeward/contracts/common';
import type { CompoundMap, Coordinates, Position } from '@homeward/contracts/maps';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WebViewHandle } from '../../ports/web-view';
import { useServices } from '../../services/services';
import { useTimeout } from '../../services/use-timeout';
import pageSource from './map-page.generated.json';
import {
  type FenceStyle,
  type MapCommand,
  mapEventSchema,
  type MapMarker,
  type MapView,
} from './map-protocol';
import { useMapScene } from './use-map-scene';

const LOAD_TIMEOUT_MS = 10_000;

export interface MapContentProps {
  markers: MapMarker[];
  ownPosition?: Position | null;
  /** The map moves whenever this object's identity changes. */
  view: MapView;
  onMarkerPress?: (markerId: string) => void;
}

interface MapPageProps extends MapContentProps {
  compoundMap: CompoundMap;
  fenceStyle?: FenceStyle;
  onMapPress?: (coordinates: Coordinates) => void;
  onVertexMove?: (index: number, coordinates: Coordinates) => void;
  onError: () => void;
}

/** Hosts the bundled Leaflet page, and keeps it in step with the props. */
export function MapPage({
  compoundMap,
  markers,
  ownPosition = null,
  view,
  fenceStyle = 'plain',
  onMarkerPress,
  onMapPress,
  onVertexMove,
  onError,
}: MapPageProps): ReactElement {
  const { t } = useTranslation();
  const { WebView } = useServices();
  const pageRef = useRef<WebViewHandle>(null);
  // A count, because a page that reloads needs its scene again.
  const [loadCount, setLoadCount] = useState(0);
  const scene = useMapScene(compoundMap, markers, ownPosition, fenceStyle);

  useTimeout(loadCount === 0 ? LOAD_TIMEOUT_MS : null, onError);

  useEffect(() => {
    if (loadCount > 0)
      pageRef.current?.postMessage({ type: 'drawScene', scene } satisfies MapCommand);
  }, [loadCount, scene]);

  useEffect(() => {
    if (loadCount > 0) pageRef.current?.postMessage({ type: 'setView', view } satisfies MapCommand);
  }, [loadCount, view]);

  function handleMessage(json: string): void {
    const event = parseJson(mapEventSchema, json);
    if (event?.type === 'ready') setLoadCount((count) => count + 1);
    if (event?.type === 'failed') onError();
    if (event?.type === 'markerPressed') onMarkerPress?.(event.markerId);
    if (event?.type === 'mapPressed') onMapPress?.(event.coordinates);
    if (event?.type === 'vertexMoved') onVertexMove?.(event.index, event.coordinates);
  }

  return (
    <WebView
      ref={pageRef}
      source={pageSource}
      label={t('maps.title')}
      onMessage={handleMessage}
      onError={onError}
    />
  );
}
