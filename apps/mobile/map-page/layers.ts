import type { Coordinates, MapTiles } from '@homeward/contracts/maps';
import {
  circle,
  latLng,
  type LatLng,
  type LatLngTuple,
  type Layer,
  marker,
  polygon,
  tileLayer,
} from 'leaflet';
import { convertToGcj02, convertToWgs84 } from '../src/features/maps/datum';
import type { MapScene } from '../src/features/maps/map-protocol';
import { sendEvent } from './bridge';
import { createIcon } from './icons';

const MAX_TILE_ZOOM = 18;
const STATIC_MARKER = { interactive: false, keyboard: false };
const Z_INDEX_OFFSETS = { gate: 1_000, ownPosition: 2_000, alarm: 3_000, vertex: 4_000 };

/** Aligns GCJ-02 `coordinates` with the datum of the tiles. */
export function toLatLng(coordinates: Coordinates, tiles: MapTiles | null): LatLngTuple {
  const { latitude, longitude } =
    tiles?.datum === 'wgs84' ? convertToWgs84(coordinates) : coordinates;
  return [latitude, longitude];
}

/** The inverse of `toLatLng`. */
export function toCoordinates(point: LatLng, tiles: MapTiles | null): Coordinates {
  const coordinates = { latitude: point.lat, longitude: point.lng };
  return tiles?.datum === 'wgs84' ? convertToGcj02(coordinates) : coordinates;
}

export function createTileLayers({ tiles }: MapScene): Layer[] {
  if (!tiles) return [];
  return [tileLayer(tiles.urlTemplate, { maxNativeZoom: MAX_TILE_ZOOM, maxZoom: Infinity })];
}

export function createVertexLayers({ fence, fenceStyle, tiles }: MapScene): Layer[] {
  if (!fence || fenceStyle === 'plain') return [];
  return fence.map((vertex, index) => {
    const layer = marker(toLatLng(vertex, tiles), {
      icon: createIcon({ className: 'vertex', caption: String(index + 1) }),
      draggable: true,
      keyboard: false,
      zIndexOffset: Z_INDEX_OFFSETS.vertex,
    });
    return layer.on('dragend', () =>
      sendEvent({
        type: 'vertexMoved',
        index,
        coordinates: toCoordinates(layer.getLatLng(), tiles),
      }),
    );
  });
}

export function createCompoundLayers({
  fence,
  fenceStyle,
  buildings,
  gates,
  tiles,
}: MapScene): Layer[] {
  const layers: Layer[] = [];
  if (fence) {
    const vertices = fence.map((vertex) => toLatLng(vertex, tiles));
    const className = `fence ${fenceStyle}`;
    layers.push(polygon(vertices, { className, fillOpacity: tiles ? 0.4 : 1, interactive: false }));
  }
  for (const { name, coordinates } of buildings) {
    const icon = createIcon({ className: 'building', caption: name });
    layers.push(marker(toLatLng(coordinates, tiles), { ...STATIC_MARKER, icon }));
  }
  for (const { name, coordinates } of gates) {
    const icon = createIcon({ className: 'pin gate', symbol: 'gate', caption: name });
    layers.push(
      marker(toLatLng(coordinates, tiles), {
        ...STATIC_MARKER,
        icon,
        zIndexOffset: Z_INDEX_OFFSETS.gate,
      }),
    );
  }
  return layers;
}

export function createMarkerLayers({ markers, buildings, tiles }: MapScene): Layer[] {
  return markers.map(({ id, symbol, label, coordinates, isUrgent }) => {
    const center = latLng(toLatLng(coordinates, tiles));
    // A marker on a building covers the building's name, so it repeats the name.
    const caption = buildings.find((building) =>
      center.equals(toLatLng(building.coordinates, tiles)),
    )?.name;
    const icon = createIcon({
      className: isUrgent ? 'pin alarm urgent' : 'pin alarm',
      symbol,
      caption,
    });
    const layer = marker(center, { icon, title: label, zIndexOffset: Z_INDEX_OFFSETS.alarm });
    return layer.on('click', () => sendEvent({ type: 'markerPressed', markerId: id }));
  });
}

export function createOwnPositionLayers({ ownPosition, tiles }: MapScene): Layer[] {
  if (!ownPosition) return [];
  const center = toLatLng(ownPosition, tiles);
  return [
    circle(center, {
      radius: ownPosition.accuracyMeters ?? 0,
      className: 'accuracy',
      interactive: false,
    }),
    marker(center, {
      ...STATIC_MARKER,
      icon: createIcon({ className: 'pin own-position' }),
      title: ownPosition.label,
      zIndexOffset: Z_INDEX_OFFSETS.ownPosition,
    }),
  ];
}
