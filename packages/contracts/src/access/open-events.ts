import { z } from 'zod';
import { calendarDateSchema, idSchema, pageQuerySchema, timestampSchema } from '../common';
import { addressSchema } from '../compounds';
import { doorKindSchema } from '../doors';

export const openMethodSchema = z.enum([
  'tap',
  'password',
  'qr',
  'healthCode',
  'idCard',
  'video',
  'face',
]);
export type OpenMethod = z.infer<typeof openMethodSchema>;

/** The reasons that concern a person, or the door. Each is also an error code. */
export const personalDenialReasonSchema = z.enum([
  'unknownCredential',
  'personBlocked',
  'bindingNotApproved',
  'bindingSuspended',
  'bindingExpired',
  'doorNotGranted',
  'doorOffline',
]);

export const denialReasonSchema = z.enum([
  ...personalDenialReasonSchema.options,
  'passRevoked',
  'passNotStarted',
  'passExpired',
  'passLimitReached',
  'passwordSuspended',
  'healthCodeRed',
  'healthCodeUnconfirmed',
  'cardNotVerified',
  'methodDisabled',
]);
export type DenialReason = z.infer<typeof denialReasonSchema>;

/** After `failed` the door did not open. After `timeout` it may have. */
export const openResultSchema = z.enum(['pending', 'ok', 'denied', 'failed', 'timeout']);
export type OpenResult = z.infer<typeof openResultSchema>;

export const openEventSchema = z.object({
  id: idSchema,
  doorName: z.string(),
  doorKind: doorKindSchema,
  method: openMethodSchema,
  result: openResultSchema,
  denialReason: denialReasonSchema.nullable(),
  /** Set when the credential was a visitor pass. */
  visitorName: z.string().nullable(),
  occurredAt: timestampSchema,
});
export type OpenEvent = z.input<typeof openEventSchema>;

/** An open event as staff see it. For a visitor pass, the person is the host. */
export const staffOpenEventSchema = openEventSchema.extend({
  personName: z.string().nullable(),
  phoneNumber: z.string().nullable(),
  address: addressSchema.nullable(),
  isAllowListed: z.boolean(),
});
export type StaffOpenEvent = z.input<typeof staffOpenEventSchema>;

export const openEventFilterSchema = z
  .object({
    doorId: idSchema,
    method: openMethodSchema,
    result: openResultSchema,
    untilDate: calendarDateSchema,
  })
  .partial();
export type OpenEventFilter = z.infer<typeof openEventFilterSchema>;

export const openEventQuerySchema = pageQuerySchema.extend(openEventFilterSchema.shape);
