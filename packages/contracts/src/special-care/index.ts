import { z } from 'zod';
import { createParagraphSchema, idSchema, timestampSchema } from '../common';
import { compoundParamsSchema } from '../compounds';
import { residentSchema } from '../residents';

export const MAX_CARE_NOTE_LENGTH = 200;
export const DEFAULT_CHECK_PERIOD_HOURS = 24;
const MIN_CHECK_PERIOD_HOURS = 12;
const MAX_CHECK_PERIOD_HOURS = 7 * 24;
const MAX_PAUSE_DAY_COUNT = 90;

/** A flag has an effect only while it is `active`, which takes the resident's consent. */
const careStatusSchema = z.enum(['requested', 'active', 'declined']);
export type CareStatus = z.infer<typeof careStatusSchema>;

export const careFlagRequestSchema = z.object({
  note: createParagraphSchema(MAX_CARE_NOTE_LENGTH),
  checkPeriodHours: z
    .int()
    .min(MIN_CHECK_PERIOD_HOURS)
    .max(MAX_CHECK_PERIOD_HOURS)
    .default(DEFAULT_CHECK_PERIOD_HOURS),
});
export type CareFlagRequest = z.output<typeof careFlagRequestSchema>;

export const careConsentSchema = z.object({ isGranted: z.boolean() });

/** A `dayCount` of 0 ends the pause. */
export const carePauseSchema = z.object({ dayCount: z.int().min(0).max(MAX_PAUSE_DAY_COUNT) });

const personSchema = residentSchema.pick({
  displayName: true,
  phoneNumber: true,
  address: true,
  role: true,
});

/** `id` is the ID of the resident's binding. */
export const careFlagSchema = personSchema.extend({
  id: idSchema,
  status: careStatusSchema,
  note: z.string(),
  checkPeriodHours: z.int(),
  lastCheckInAt: timestampSchema.nullable(),
  /** Null unless the checks are paused now. */
  pausedUntil: timestampSchema.nullable(),
});
export type CareFlag = z.input<typeof careFlagSchema>;

export const careStateSchema = z.object({ careFlag: careFlagSchema.nullable() });
export type CareState = z.input<typeof careStateSchema>;

export const welfareCheckParamsSchema = compoundParamsSchema.extend({ welfareCheckId: idSchema });

export const welfareCheckClosureSchema = careFlagRequestSchema.pick({ note: true });

export const welfareCheckSchema = personSchema.extend({
  id: idSchema,
  careNote: z.string().nullable(),
  /** The latest check-in or door use. It can be later than `createdAt`. */
  lastActivityAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  closedAt: timestampSchema.nullable(),
  closedByName: z.string().nullable(),
  closingNote: z.string().nullable(),
});
export type WelfareCheck = z.input<typeof welfareCheckSchema>;
