import { z } from 'zod';
import { idSchema, reportAs } from '../common';
import { compoundParamsSchema, normalizeBuildingName, normalizeUnitName } from '../compounds';

export const MAX_INITIAL_UNIT_COUNT = 20;

const NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{N}·()-]{0,19}$/u;

export const buildingParamsSchema = compoundParamsSchema.extend({ buildingId: idSchema });

export const unitParamsSchema = compoundParamsSchema.extend({ unitId: idSchema });

export const buildingUpdateSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeBuildingName)
    .refine((name) => NAME_PATTERN.test(name), reportAs('invalidAddressName')),
});

export const newBuildingSchema = buildingUpdateSchema.extend({
  /** The units are numbered from 1. */
  unitCount: z.int().min(1).max(MAX_INITIAL_UNIT_COUNT),
});
export type NewBuilding = z.infer<typeof newBuildingSchema>;

export const unitUpdateSchema = z.object({
  name: z
    .string()
    .overwrite(normalizeUnitName)
    .refine((name) => NAME_PATTERN.test(name), reportAs('invalidAddressName')),
});

const rosterUnitSchema = z.object({ id: idSchema, name: z.string(), residenceCount: z.int() });
export type RosterUnit = z.infer<typeof rosterUnitSchema>;

export const rosterBuildingSchema = z.object({
  id: idSchema,
  name: z.string(),
  units: z.array(rosterUnitSchema),
});
export type RosterBuilding = z.infer<typeof rosterBuildingSchema>;
