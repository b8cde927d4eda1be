import { z } from 'zod';
import { staffRoleSchema } from '../bindings';
import { calendarDateSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { addressSchema } from '../compounds';
import { auditCategorySchema } from './categories';

const auditFilterSchema = z.object({
  category: auditCategorySchema.optional(),
  /** The staff binding of the user who acted. */
  staffBindingId: idSchema.optional(),
  /** A day in the compound's time zone. */
  date: calendarDateSchema.optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditQuerySchema = pageQuerySchema.extend(auditFilterSchema.shape);

export const auditEntrySchema = z.object({
  id: idSchema,
  /** An `AuditAction`. It is a plain string, because an installed app can be older than the server. */
  action: z.string(),
  occurredAt: timestampSchema,
  /** Null after the account's deletion. */
  actorName: z.string().nullable(),
  subjectName: z.string().nullable(),
  subjectAddress: addressSchema.nullable(),
  /** Set when the subject is a whole building or unit. */
  subjectBuildingName: z.string().nullable(),
  subjectUnitName: z.string().nullable(),
  amountMinor: z.int().nullable(),
  staffRoles: z.array(staffRoleSchema).nullable(),
});
export type AuditEntry = z.input<typeof auditEntrySchema>;
