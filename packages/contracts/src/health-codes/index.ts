import { z } from 'zod';
import { calendarDateSchema } from '../common';

export const healthCodeStatusSchema = z.enum(['green', 'yellow', 'red', 'unknown']);
export type HealthCodeStatus = z.infer<typeof healthCodeStatusSchema>;

export const healthCodeSchema = z.object({
  /** False where the compound does not use health codes. */
  isEnabled: z.boolean(),
  status: healthCodeStatusSchema,
  /** Null for the status `unknown`. */
  endDate: calendarDateSchema.nullable(),
});
export type HealthCode = z.input<typeof healthCodeSchema>;

export const healthCodeUpdateSchema = z.object({
  status: healthCodeStatusSchema.exclude(['unknown']),
  endDate: calendarDateSchema,
});
export type HealthCodeUpdate = z.infer<typeof healthCodeUpdateSchema>;
