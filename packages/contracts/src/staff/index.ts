import { z } from 'zod';
import { personNameSchema, phoneNumberSchema } from '../accounts';
import { staffRoleSchema } from '../bindings';
import { idSchema, reportAs } from '../common';
import { doorIdsSchema } from '../doors';

/** `id` is the staff binding's ID. */
export const staffMemberSchema = z.object({
  id: idSchema,
  name: z.string().nullable(),
  phoneNumber: z.string(),
  staffRoles: z.array(staffRoleSchema),
  doorIds: z.array(idSchema),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const staffUpdateSchema = z.object({
  name: personNameSchema,
  staffRoles: z
    .array(staffRoleSchema)
    .min(1, reportAs('selectionRequired'))
    .max(staffRoleSchema.options.length),
  doorIds: doorIdsSchema,
});
export type StaffUpdate = z.infer<typeof staffUpdateSchema>;

export const newStaffMemberSchema = staffUpdateSchema.extend({ phoneNumber: phoneNumberSchema });
export type NewStaffMember = z.infer<typeof newStaffMemberSchema>;
