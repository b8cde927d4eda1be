import { z } from 'zod';
import { createLineSchema, idSchema, reportAs } from '../common';
import { coordinatesSchema, mapTilesSchema } from '../maps';
import { findFenceProblem } from './fence';

const MAX_LANDMARK_COUNT = 1_000;
const MAX_URL_LENGTH = 500;
const MAX_ATTRIBUTION_LENGTH = 100;
const TILE_PLACEHOLDERS = ['{z}', '{x}', '{y}'];

/** Leaflet throws on any placeholder but these and the subdomain `{s}`. */
function isTileUrlTemplate(text: string): boolean {
  return (
    TILE_PLACEHOLDERS.every((placeholder) => text.includes(placeholder)) &&
    /^https:\/\/[!-z|~]+$/.test(text.replace(/\{[sxyz]\}/g, '0'))
  );
}

export const tileSettingsSchema = mapTilesSchema.extend({
  urlTemplate: z
    .string()
    .trim()
    .max(MAX_URL_LENGTH, reportAs('tooLong'))
    .refine(isTileUrlTemplate, reportAs('invalidTileUrl')),
  attribution: createLineSchema(MAX_ATTRIBUTION_LENGTH),
});

const fenceSchema = z.array(coordinatesSchema).superRefine((vertices, context) => {
  const problem = findFenceProblem(vertices);
  if (problem) context.addIssue(problem);
});

const placementsSchema = z
  .array(z.object({ id: idSchema, coordinates: coordinatesSchema }))
  .max(MAX_LANDMARK_COUNT);

/** Replaces the whole map. A building or door that is not listed leaves it. */
export const mapUpdateSchema = z.object({
  fence: fenceSchema.nullable(),
  buildings: placementsSchema,
  gates: placementsSchema,
  tiles: tileSettingsSchema.nullable(),
});
export type MapUpdate = z.infer<typeof mapUpdateSchema>;
