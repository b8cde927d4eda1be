import { z } from 'zod';
import { idSchema, reportAs, timestampSchema } from '../common';

const MAX_DOOR_COUNT = 1000;

export const doorReferenceSchema = z.object({ doorId: idSchema });

export const doorIdsSchema = z.array(idSchema).max(MAX_DOOR_COUNT);
export const requiredDoorIdsSchema = doorIdsSchema.min(1, reportAs('doorRequired'));

/** `door` is a building's door, `gate` a pedestrian gate and `vehicleGate` a barrier. */
export const doorKindSchema = z.enum(['door', 'gate', 'vehicleGate']);
export type DoorKind = z.infer<typeof doorKindSchema>;

export const doorSchema = z.object({
  id: idSchema,
  name: z.string(),
  kind: doorKindSchema,
  online: z.boolean(),
  onlineChangedAt: timestampSchema,
});
export type Door = z.input<typeof doorSchema>;

export const grantedDoorSchema = doorSchema.extend({
  /** The binding's own most recent successful open. */
  lastOpenedAt: timestampSchema.nullable(),
});
export type GrantedDoor = z.input<typeof grantedDoorSchema>;
