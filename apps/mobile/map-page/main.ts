import 'leaflet/dist/leaflet.css';
import { layOutCaptions } from './captions';
import './styles.css';
import { control, DomUtil, latLngBounds, type Layer, layerGroup, map as createMap } from 'leaflet';
import type { MapScene, MapView } from '../src/features/maps/map-protocol';
import { sendEvent, subscribeToCommands } from './bridge';
import {
  createCompoundLayers,
  createMarkerLayers,
  createOwnPositionLayers,
  createTileLayers,
  createVertexLayers,
  toCoordinates,
  toLatLng,
} from './layers';

const CENTERED_ZOOM = 17.3;
const MAX_FITTED_ZOOM = 18;
const FIT_PADDING_PIXELS = 36;
/** Keeps draggable vertices clear of the app's floating buttons. */
const EDITOR_RIGHT_PADDING_PIXELS = 92;
const SCALE_SAMPLE_PIXELS = 100;

const map = createMap('map', {
  zoomControl: false,
  attributionControl: false,
  zoomSnap: 0,
  minZoom: 12,
  maxZoom: 20,
});
// Leaflet's own attribution control parses its text as HTML.
const attribution = DomUtil.create('small', 'attribution', map.getContainer());
// Without tiles, the editor has no other reference for distances.
const scaleBar = control.scale({ position: 'topright', imperial: false, maxWidth: 64 });
let scene: MapScene | undefined;
let view: MapView = { center: null, topInset: 0 };
/** After a tap or a drag, a resize keeps the user's viewport. */
let hasUserInteracted = false;

/** Returns a function that redraws one group of layers only when its `inputs` have changed. */
function createGroupRenderer(
  createLayers: (scene: MapScene) => Layer[],
): (scene: MapScene, inputs: unknown[]) => void {
  const group = layerGroup().addTo(map);
  let renderedJson = '';
  return (newScene, inputs) => {
    if (JSON.stringify(inputs) === renderedJson) return;
    renderedJson = JSON.stringify(inputs);
    group.clearLayers();
    for (const layer of createLayers(newScene)) group.addLayer(layer);
  };
}

const renderTiles = createGroupRenderer(createTileLayers);
const renderVertices = createGroupRenderer(createVertexLayers);
const renderCompound = createGroupRenderer(createCompoundLayers);
const renderMarkers = createGroupRenderer(createMarkerLayers);
const renderOwnPosition = createGroupRenderer(createOwnPositionLayers);

function setStyleVariable(name: string, value: string): void {
  document.documentElement.style.setProperty(`--${name}`, value);
}

function applyView(): void {
  if (!scene) return;
  const { fence, buildings, gates, tiles } = scene;
  const outline = fence ?? [...buildings, ...gates].map(({ coordinates }) => coordinates);
  const points = view.center ? [view.center] : outline;
  if (points.length === 0) return;

  const rightPadding =
    scene.fenceStyle === 'plain' ? FIT_PADDING_PIXELS : EDITOR_RIGHT_PADDING_PIXELS;
  map.fitBounds(latLngBounds(points.map((point) => toLatLng(point, tiles))), {
    paddingTopLeft: [FIT_PADDING_PIXELS, Math.max(view.topInset, FIT_PADDING_PIXELS)],
    paddingBottomRight: [rightPadding, FIT_PADDING_PIXELS],
    maxZoom: view.center ? CENTERED_ZOOM : MAX_FITTED_ZOOM,
    animate: false,
  });
  // The first view adds the markers after its `moveend` event.
  layOutCaptions(map.getContainer());
}

function drawScene(newScene: MapScene): void {
  const { fence, fenceStyle, buildings, gates, tiles, markers, ownPosition, styleVariables } =
    newScene;
  scene = newScene;
  attribution.textContent = tiles?.attribution ?? '';
  for (const [name, value] of Object.entries(styleVariables)) setStyleVariable(name, value);
  if (fenceStyle !== 'plain' && !scaleBar.getContainer()) scaleBar.addTo(map);
  renderTiles(scene, [tiles]);
  renderCompound(scene, [tiles, fence, fenceStyle, buildings, gates]);
  renderVertices(scene, [tiles, fence, fenceStyle]);
  renderMarkers(scene, [tiles, markers, buildings]);
  renderOwnPosition(scene, [tiles, ownPosition]);
  layOutCaptions(map.getContainer());
}

map.on('zoom viewreset', () => {
  const sampleMeters = map.distance(
    map.containerPointToLatLng([0, 0]),
    map.containerPointToLatLng([SCALE_SAMPLE_PIXELS, 0]),
  );
  setStyleVariable('meter', `${SCALE_SAMPLE_PIXELS / sampleMeters}px`);
});
map.on('moveend', () => layOutCaptions(map.getContainer()));
map.on('click dragstart', () => {
  hasUserInteracted = true;
});
map.on('resize', () => {
  if (!hasUserInteracted) applyView();
});
map.on('click', ({ latlng, originalEvent: { target } }) => {
  // A tap on a marker, or the end of its drag, also reaches the map.
  if (target instanceof Element && target.closest('.leaflet-marker-pane')) return;
  if (scene) sendEvent({ type: 'mapPressed', coordinates: toCoordinates(latlng, scene.tiles) });
});

subscribeToCommands((command) => {
  if (command.type === 'drawScene') return drawScene(command.scene);
  view = command.view;
  hasUserInteracted = false;
  applyView();
});
window.addEventListener('error', () => sendEvent({ type: 'failed' }));
sendEvent({ type: 'ready' });
