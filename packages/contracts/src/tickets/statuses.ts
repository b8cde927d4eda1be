import { z } from 'zod';

export const ticketStatusSchema = z.enum(['open', 'assigned', 'inProgress', 'done', 'closed']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const ticketActionSchema = z.enum(['start', 'finish', 'close', 'reopen']);
export type TicketAction = z.infer<typeof ticketActionSchema>;

export type TicketOperation = TicketAction | 'assign' | 'reply' | 'rate';

/** Only a rating closes a ticket that is `done`, so staff cannot prevent the rating. */
const STATUS_TRANSITIONS: Record<TicketOperation, Partial<Record<TicketStatus, TicketStatus>>> = {
  assign: { open: 'assigned', assigned: 'assigned', inProgress: 'inProgress' },
  start: { open: 'inProgress', assigned: 'inProgress' },
  finish: { open: 'done', assigned: 'done', inProgress: 'done' },
  close: { open: 'closed', assigned: 'closed', inProgress: 'closed' },
  reopen: { done: 'inProgress' },
  rate: { done: 'closed' },
  reply: { open: 'open', assigned: 'assigned', inProgress: 'inProgress', done: 'done' },
};

/** Returns undefined when `status` does not allow `operation`. */
export function getNextTicketStatus(
  status: TicketStatus,
  operation: TicketOperation,
): TicketStatus | undefined {
  return STATUS_TRANSITIONS[operation][status];
}

export function isOperationAllowed(status: TicketStatus, operation: TicketOperation): boolean {
  return getNextTicketStatus(status, operation) !== undefined;
}
