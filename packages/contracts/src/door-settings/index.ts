import { z } from 'zod';
import { createLineSchema, idSchema, reportAs } from '../common';
import { compoundParamsSchema } from '../compounds';
import { doorConnectionSchema, doorIdsSchema, doorKindSchema, doorSchema } from '../doors';

const MAX_DOOR_NAME_LENGTH = 30;
const MAX_UNIT_COUNT = 5_000;
const LITERAL_PASSWORD_PATTERN = /(password|passwd|pwd)=(?!\{password\})/i;

export const doorParamsSchema = compoundParamsSchema.extend({ doorId: idSchema });

const unitIdsSchema = z.array(idSchema).max(MAX_UNIT_COUNT);

const connectionInputSchema = z.object({
  /** A path is returned to admins, so it must not hold a password. */
  connection: doorConnectionSchema.refine(
    (connection) =>
      connection.driver !== 'httpRelay' || !LITERAL_PASSWORD_PATTERN.test(connection.pathTemplate),
    { ...reportAs('passwordInPath'), path: ['pathTemplate'] },
  ),
  /** Uses the door's stored password instead of the one in `connection`. */
  keepsPassword: z.boolean().optional(),
});
export type ConnectionInput = z.infer<typeof connectionInputSchema>;

export const connectionTestSchema = connectionInputSchema.extend({ doorId: idSchema.optional() });
export type ConnectionTest = z.infer<typeof connectionTestSchema>;

export const connectionTestResultSchema = z.object({
  health: z.enum([
    'accepted',
    'reachable',
    'rejected',
    'unsupported',
    'authenticationFailed',
    'unreachable',
    'timeout',
  ]),
});

export const doorRemovalSchema = z.object({
  /** Proceeds even if the faces on the door's previous terminal cannot be deleted. */
  mayAbandonFaces: z.boolean().optional(),
});
export type DoorRemoval = z.infer<typeof doorRemovalSchema>;

export const doorUpdateSchema = connectionInputSchema.extend({
  ...doorRemovalSchema.shape,
  name: createLineSchema(MAX_DOOR_NAME_LENGTH),
  kind: doorKindSchema,
  /** The units that have the door by default. */
  unitIds: unitIdsSchema,
});
export type DoorUpdate = z.infer<typeof doorUpdateSchema>;

export const newDoorSchema = doorUpdateSchema
  .omit({ keepsPassword: true, mayAbandonFaces: true })
  .extend({ isGrantedToStaff: z.boolean() });
export type NewDoor = z.infer<typeof newDoorSchema>;

export const doorSettingsSchema = doorSchema.extend({
  /** Its password is always empty. */
  connection: doorConnectionSchema,
  hasRejectedCredentials: z.boolean(),
  unitIds: z.array(idSchema),
});
export type DoorSettings = z.input<typeof doorSettingsSchema>;

/** `id` is the unit's ID. */
export const unitDoorsSchema = z.object({
  id: idSchema,
  buildingName: z.string(),
  unitName: z.string(),
  doors: z.array(doorSchema.pick({ id: true, name: true })),
});
export type UnitDoors = z.infer<typeof unitDoorsSchema>;

/** A difference, so that two admins do not overwrite each other's changes. */
export const defaultDoorChangeSchema = z.object({
  unitIds: unitIdsSchema.min(1, reportAs('selectionRequired')),
  addedDoorIds: doorIdsSchema,
  removedDoorIds: doorIdsSchema,
});
export type DefaultDoorChange = z.infer<typeof defaultDoorChangeSchema>;
