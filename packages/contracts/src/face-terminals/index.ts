import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

/** The result of a terminal's last synchronization. It is `connecting` until the first one ends. */
const terminalStatusSchema = z.enum([
  'connecting',
  'ready',
  'unreachable',
  'authenticationFailed',
  'remoteCheckIgnored',
  'receiverInUse',
  'syncFailed',
]);
export type TerminalStatus = z.infer<typeof terminalStatusSchema>;

/** `id` is the door's ID. */
export const terminalSummarySchema = z.object({
  id: idSchema,
  doorName: z.string(),
  status: terminalStatusSchema,
  enrolledCount: z.int(),
  /** Photos in which the terminal found no usable face. */
  refusedCount: z.int(),
  pendingAdditionCount: z.int(),
  pendingRemovalCount: z.int(),
  /** When the terminal last held exactly the expected faces. */
  syncedAt: timestampSchema.nullable(),
});
export type TerminalSummary = z.input<typeof terminalSummarySchema>;
