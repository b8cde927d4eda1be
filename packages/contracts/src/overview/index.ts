import { z } from 'zod';
import { calendarDateSchema, idSchema } from '../common';

export const OVERVIEW_DAY_COUNT = 7;
export const ALARM_RESPONSE_DAY_COUNT = 30;

export const overviewSchema = z.object({
  doors: z.object({ totalCount: z.int(), onlineCount: z.int() }),
  /** Oldest first, ending with today in the compound's time zone. */
  days: z.array(
    z.object({
      date: calendarDateSchema,
      entryCount: z.int(),
      /** The fraction of door time spent online. Null for a day without doors. */
      availability: z.number().nullable(),
    }),
  ),
  /** The doors that were offline longest during `days`. */
  outages: z.array(z.object({ id: idSchema, name: z.string(), offlineSeconds: z.int() })),
  alarms: z.object({
    medianResponseSeconds: z.int().nullable(),
    counts: z.object({
      within30Seconds: z.int(),
      within60Seconds: z.int(),
      later: z.int(),
      unanswered: z.int(),
    }),
  }),
  /** Unfinished tickets by age. */
  ticketCounts: z.object({
    within1Day: z.int(),
    within3Days: z.int(),
    within7Days: z.int(),
    older: z.int(),
  }),
});
export type Overview = z.infer<typeof overviewSchema>;
