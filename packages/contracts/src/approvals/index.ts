import { z } from 'zod';
import { bindingRoleSchema, memberPermissionsSchema } from '../bindings';
import { calendarDateSchema, createParagraphSchema, idSchema, timestampSchema } from '../common';
import { addressSchema } from '../compounds';
import { blockListMatchSchema } from '../person-lists';

export const MAX_REJECTION_REASON_LENGTH = 200;
export const MAX_BULK_APPROVAL_COUNT = 100;

/** A pending binding as staff see it. `id` is the binding's ID. */
export const applicationSchema = z.object({
  id: idSchema,
  role: bindingRoleSchema,
  displayName: z.string().nullable(),
  phoneNumber: z.string(),
  address: addressSchema,
  isRoomOnRoster: z.boolean(),
  isPhoneNumberOnRoster: z.boolean(),
  residenceHasOwner: z.boolean(),
  hasFacePhoto: z.boolean(),
  blockListMatch: blockListMatchSchema.nullable(),
  needsInPersonVerification: z.boolean(),
  createdAt: timestampSchema,
});
export type Application = z.input<typeof applicationSchema>;

export const approvalSchema = z.object({
  /** Required for a tenant. */
  endDate: calendarDateSchema.optional(),
  /** Accepted only for a tenant whose residence has no owner. */
  permissions: memberPermissionsSchema.optional(),
});

export const rejectionSchema = z.object({
  reason: createParagraphSchema(MAX_REJECTION_REASON_LENGTH),
});

export const bulkApprovalSchema = z.object({
  bindingIds: z.array(idSchema).min(1).max(MAX_BULK_APPROVAL_COUNT),
});
