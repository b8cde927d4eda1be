// The messages between the app and the map page in `apps/mobile/map-page`.
import type { AlarmType } from '@homeward/contracts/alarms';
import {
  type CompoundMap,
  type Coordinates,
  coordinatesSchema,
  type Position,
} from '@homeward/contracts/maps';
import { z } from 'zod';

export interface MapMarker {
  id: string;
  symbol: AlarmType;
  label: string;
  coordinates: Coordinates;
  /** An urgent marker pulses. */
  isUrgent: boolean;
}

/** In the editor, the fence shows its numbered vertices, and turns red while it is `invalid`. */
export type FenceStyle = 'plain' | 'editable' | 'invalid';

/** Everything that the page draws. */
export interface MapScene extends CompoundMap {
  fenceStyle: FenceStyle;
  markers: MapMarker[];
  ownPosition: (Position & { label: string }) | null;
  /** The page's CSS custom properties, by name without the leading hyphens. */
  styleVariables: Record<string, string>;
}

export interface MapView {
  /** Null shows the whole compound. */
  center: Coordinates | null;
  /** The height that the status bar covers, in pixels. */
  topInset: number;
}

export type MapCommand =
  { type: 'drawScene'; scene: MapScene } | { type: 'setView'; view: MapView };

export const mapEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('failed') }),
  z.object({ type: z.literal('markerPressed'), markerId: z.string() }),
  z.object({ type: z.literal('mapPressed'), coordinates: coordinatesSchema }),
  z.object({ type: z.literal('vertexMoved'), index: z.int(), coordinates: coordinatesSchema }),
]);
export type MapEvent = z.infer<typeof mapEventSchema>;
