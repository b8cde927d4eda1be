import { z } from 'zod';
import { personNameSchema, phoneNumberSchema } from '../accounts';
import { bindingRoleSchema, bindingStatusSchema, memberPermissionsSchema } from '../bindings';
import { calendarDateSchema, idSchema } from '../common';
import { addressSchema } from '../compounds';
import { doorIdsSchema } from '../doors';

export const memberParamsSchema = z.object({ bindingId: idSchema, memberId: idSchema });

/** A binding of the caller's residence. */
export const householdMemberSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  role: bindingRoleSchema,
  status: bindingStatusSchema,
  endDate: calendarDateSchema.nullable(),
  canManage: z.boolean(),
});
export type HouseholdMember = z.input<typeof householdMemberSchema>;

/** Visible to the member, and to the owners who manage the member. */
export const householdMemberDetailSchema = householdMemberSchema.extend({
  ...memberPermissionsSchema.shape,
  phoneNumber: z.string(),
  address: addressSchema,
  livesInResidence: z.boolean(),
  doors: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type HouseholdMemberDetail = z.input<typeof householdMemberDetailSchema>;

export const memberUpdateSchema = memberPermissionsSchema.extend({
  displayName: personNameSchema,
  doorIds: doorIdsSchema,
  /** Required for a tenant, and ignored for a family member. */
  endDate: calendarDateSchema.optional(),
});
export type MemberUpdate = z.output<typeof memberUpdateSchema>;

export const newMemberSchema = memberUpdateSchema.extend({
  phoneNumber: phoneNumberSchema,
  role: bindingRoleSchema.extract(['family', 'tenant']),
  ownerLivesInResidence: z.boolean().optional(),
});
export type NewMember = z.output<typeof newMemberSchema>;
