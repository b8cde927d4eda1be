import { z } from 'zod';
import { idSchema, requestIdSchema, timestampSchema } from '../common';
import { doorKindSchema } from '../doors';

/** The app shows a result within this time after a tap. */
export const DOOR_OPEN_TIMEOUT_MS = 5_000;

const openMethodSchema = z.enum(['tap', 'password', 'qr', 'healthCode', 'idCard', 'video', 'face']);
export type OpenMethod = z.infer<typeof openMethodSchema>;

/** Each denial reason is also an error code. */
export const denialReasonSchema = z.enum([
  'unknownCredential',
  'bindingNotApproved',
  'bindingSuspended',
  'bindingExpired',
  'doorNotGranted',
  'doorOffline',
]);
export type DenialReason = z.infer<typeof denialReasonSchema>;

/** After `failed` the door did not open. After `timeout` it may have. */
const openResultSchema = z.enum(['pending', 'ok', 'denied', 'failed', 'timeout']);
export type OpenResult = z.infer<typeof openResultSchema>;

export const openRequestSchema = z.object({ bindingId: idSchema, requestId: requestIdSchema });

export const openResponseSchema = z.object({
  result: openResultSchema.extract(['ok', 'failed', 'timeout']),
});

export const openEventSchema = z.object({
  id: idSchema,
  doorName: z.string(),
  doorKind: doorKindSchema,
  method: openMethodSchema,
  result: openResultSchema,
  denialReason: denialReasonSchema.nullable(),
  occurredAt: timestampSchema,
});
export type OpenEvent = z.input<typeof openEventSchema>;
