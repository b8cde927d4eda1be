import { z } from 'zod';
import { calendarDateSchema, idSchema, timestampSchema } from '../common';
import { addressSchema, roomNumberSchema } from '../compounds';
import { faceVerificationSchema } from '../faces';
import { staffRoleSchema } from './staff-roles';

export const bindingRoleSchema = z.enum(['owner', 'family', 'tenant', 'staff']);
export type BindingRole = z.infer<typeof bindingRoleSchema>;

export const bindingStatusSchema = z.enum([
  'pending',
  'active',
  'rejected',
  'suspended',
  'expired',
  'removed',
]);
export type BindingStatus = z.infer<typeof bindingStatusSchema>;

export const memberPermissionsSchema = z.object({
  canPay: z.boolean(),
  canInviteVisitors: z.boolean(),
});
export type MemberPermissions = z.infer<typeof memberPermissionsSchema>;

export const bindingParamsSchema = z.object({ bindingId: idSchema });

export const compoundBindingParamsSchema = bindingParamsSchema.extend({ compoundId: idSchema });

export const statusChangeSchema = z.object({ action: z.enum(['suspend', 'resume', 'remove']) });
export type StatusChangeAction = z.infer<typeof statusChangeSchema>['action'];

export const bindingSchema = memberPermissionsSchema.extend({
  id: idSchema,
  role: bindingRoleSchema,
  status: bindingStatusSchema,
  compound: z.object({ id: idSchema, name: z.string(), propertyPhoneNumber: z.string() }),
  /** Null for a staff binding. */
  address: addressSchema.nullable(),
  staffRoles: z.array(staffRoleSchema),
  endDate: calendarDateSchema.nullable(),
  rejectionReason: z.string().nullable(),
  favoriteDoorId: idSchema.nullable(),
  hasFacePhoto: z.boolean(),
  /** True when one of the binding's doors has a face terminal. */
  hasFaceTerminal: z.boolean(),
  createdAt: timestampSchema,
  reviewedAt: timestampSchema.nullable(),
});
export type Binding = z.input<typeof bindingSchema>;

export const bindingApplicationSchema = z.object({
  unitId: idSchema,
  roomNumber: roomNumberSchema,
  role: bindingRoleSchema.extract(['owner', 'tenant']),
  /** Required where the compound has `requiresFace`, and ignored elsewhere. */
  faceVerification: faceVerificationSchema.optional(),
});
