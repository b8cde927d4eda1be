import { z } from 'zod';
import { personNameSchema } from '../accounts';
import { idSchema, reportAs, requestIdSchema, timestampSchema } from '../common';
import { requiredDoorIdsSchema } from '../doors';

export const MAX_PASS_USE_COUNT = 10;
const MAX_PASS_DURATION_MS = 48 * 60 * 60 * 1000;

const passStatusSchema = z.enum(['active', 'used', 'revoked', 'expired']);
export type PassStatus = z.infer<typeof passStatusSchema>;

export const passParamsSchema = z.object({ bindingId: idSchema, passId: idSchema });

function getDurationMs({ startsAt, endsAt }: { startsAt: Date; endsAt: Date }): number {
  return Number(endsAt) - Number(startsAt);
}

export const passRequestSchema = z
  .object({
    requestId: requestIdSchema,
    visitorName: personNameSchema,
    /** Each opened door uses one. */
    maxUseCount: z.int().min(1).max(MAX_PASS_USE_COUNT),
    startsAt: timestampSchema,
    endsAt: timestampSchema,
    doorIds: requiredDoorIdsSchema,
  })
  .refine((pass) => getDurationMs(pass) > 0, { ...reportAs('endBeforeStart'), path: ['endsAt'] })
  .refine((pass) => getDurationMs(pass) <= MAX_PASS_DURATION_MS, {
    ...reportAs('passTooLong'),
    path: ['endsAt'],
  });

export const visitorPassSchema = z.object({
  id: idSchema,
  visitorName: z.string(),
  status: passStatusSchema,
  usedCount: z.int(),
  maxUseCount: z.int(),
  startsAt: timestampSchema,
  endsAt: timestampSchema,
});
export type VisitorPass = z.input<typeof visitorPassSchema>;

export const visitorPassDetailSchema = visitorPassSchema.extend({
  /** The chosen doors that the host still has. */
  doorNames: z.array(z.string()),
  /** Null unless the pass is active. */
  credentials: z.object({ qrToken: z.string(), password: z.string(), url: z.string() }).nullable(),
  entries: z.array(
    z.object({
      id: idSchema,
      doorName: z.string(),
      isConfirmed: z.boolean(),
      occurredAt: timestampSchema,
    }),
  ),
});
export type VisitorPassDetail = z.input<typeof visitorPassDetailSchema>;
