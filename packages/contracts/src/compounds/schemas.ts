import { z } from 'zod';
import { idSchema, pageQuerySchema, searchTextSchema } from '../common';

export const compoundParamsSchema = z.object({ compoundId: idSchema });

export const compoundSearchQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
});

export const compoundSchema = z.object({
  id: idSchema,
  name: z.string(),
  streetAddress: z.string(),
  requiresFace: z.boolean(),
});
export type Compound = z.input<typeof compoundSchema>;

export const buildingSchema = z.object({
  id: idSchema,
  name: z.string(),
  units: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type Building = z.input<typeof buildingSchema>;

export const compoundDetailSchema = compoundSchema.extend({ buildings: z.array(buildingSchema) });
export type CompoundDetail = z.input<typeof compoundDetailSchema>;
