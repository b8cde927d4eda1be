import { z } from 'zod';
import { idSchema } from '../common';

/** Degrees in GCJ-02, the datum of every coordinate in the API and the database. */
export const coordinatesSchema = z.object({
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

/** Coordinates that a phone measured. */
export const positionSchema = coordinatesSchema.extend({
  accuracyMeters: z.number().nonnegative().nullable(),
});
export type Position = z.infer<typeof positionSchema>;

const landmarkSchema = z.object({ id: idSchema, name: z.string(), coordinates: coordinatesSchema });
export type Landmark = z.infer<typeof landmarkSchema>;

export const mapTilesSchema = z.object({
  /** An HTTPS URL with `{z}`, `{x}` and `{y}`. */
  urlTemplate: z.string(),
  datum: z.enum(['gcj02', 'wgs84']),
  attribution: z.string(),
});
export type MapTiles = z.infer<typeof mapTilesSchema>;

export const compoundMapSchema = z.object({
  /** The polygon's vertices, without a repeated first one. Null until it is drawn. */
  fence: z.array(coordinatesSchema).nullable(),
  buildings: z.array(landmarkSchema),
  gates: z.array(landmarkSchema),
  tiles: mapTilesSchema.nullable(),
});
export type CompoundMap = z.infer<typeof compoundMapSchema>;
