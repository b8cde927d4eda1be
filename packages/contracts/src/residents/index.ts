import { z } from 'zod';
import { bindingRoleSchema, bindingStatusSchema, memberPermissionsSchema } from '../bindings';
import { calendarDateSchema, idSchema, pageQuerySchema, searchTextSchema } from '../common';
import { addressSchema } from '../compounds';
import { doorIdsSchema } from '../doors';

export const residentSearchQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
});

/** An approved resident binding as staff see it. `id` is the binding's ID. */
export const residentSchema = z.object({
  id: idSchema,
  role: bindingRoleSchema,
  status: bindingStatusSchema,
  displayName: z.string().nullable(),
  phoneNumber: z.string(),
  address: addressSchema,
  endDate: calendarDateSchema.nullable(),
});
export type Resident = z.input<typeof residentSchema>;

export const residentDetailSchema = residentSchema.extend({
  ...memberPermissionsSchema.shape,
  doorIds: z.array(idSchema),
  /** The doors of the linked owner, which bound `doorIds`. Null when no owner is linked. */
  ownerDoorIds: z.array(idSchema).nullable(),
});
export type ResidentDetail = z.input<typeof residentDetailSchema>;

export const residentUpdateSchema = z.object({
  doorIds: doorIdsSchema,
  /** Required for a tenant. */
  endDate: calendarDateSchema.optional(),
  /** Accepted only for a member with no linked owner. */
  permissions: memberPermissionsSchema.optional(),
});
