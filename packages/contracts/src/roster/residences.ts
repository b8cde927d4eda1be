import { z } from 'zod';
import { personNameSchema, phoneNumberSchema } from '../accounts';
import { bindingRoleSchema } from '../bindings';
import {
  calendarDateSchema,
  idSchema,
  pageQuerySchema,
  reportAs,
  searchTextSchema,
  selectedIdSchema,
} from '../common';
import { addressSchema, compoundParamsSchema, roomNumberSchema } from '../compounds';
import { residentSchema } from '../residents';
import { floorAreaSchema } from './floor-area';

export const MAX_OWNER_COUNT = 10;
const MAX_LEAVING_MEMBER_COUNT = 100;

export const residenceParamsSchema = compoundParamsSchema.extend({ residenceId: idSchema });
export type ResidenceKey = z.infer<typeof residenceParamsSchema>;

export const residenceQuerySchema = pageQuerySchema.extend({
  buildingId: idSchema.optional(),
  /** An address, a room number, or a registered owner's name or phone number. */
  search: searchTextSchema.optional(),
});
export type ResidenceQuery = z.output<typeof residenceQuerySchema>;

/** The property's record of an owner, who may not use the app. */
const rosterOwnerSchema = z.object({ name: z.string(), phoneNumber: z.string().nullable() });
export type RosterOwner = z.infer<typeof rosterOwnerSchema>;

export const residenceSchema = z.object({
  id: idSchema,
  buildingId: idSchema,
  unitId: idSchema,
  address: addressSchema,
  floorAreaHundredths: z.int().nullable(),
  owners: z.array(rosterOwnerSchema),
  memberCount: z.int(),
});
export type Residence = z.infer<typeof residenceSchema>;

export const residenceDetailSchema = residenceSchema.extend({ members: z.array(residentSchema) });
export type ResidenceDetail = z.infer<typeof residenceDetailSchema>;

const ownersSchema = z
  .array(z.object({ name: personNameSchema, phoneNumber: phoneNumberSchema.nullable() }))
  .max(MAX_OWNER_COUNT);

export const residenceContentSchema = z.object({
  unitId: selectedIdSchema,
  roomNumber: roomNumberSchema,
  floorAreaHundredths: floorAreaSchema.nullable(),
  owners: ownersSchema,
});
export type ResidenceContent = z.output<typeof residenceContentSchema>;

export const newResidentSchema = z.object({
  displayName: personNameSchema,
  phoneNumber: phoneNumberSchema,
  role: bindingRoleSchema.exclude(['staff']),
  /** Required for a tenant. */
  endDate: calendarDateSchema.optional(),
});
export type NewResident = z.output<typeof newResidentSchema>;

export const moveOutSchema = z.object({
  bindingIds: z.array(idSchema).min(1, reportAs('selectionRequired')).max(MAX_LEAVING_MEMBER_COUNT),
});

export const saleSchema = z.object({ newOwners: ownersSchema });
