import type { Context } from '../../context';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import type { LockedTicket } from './repository';

/** The user IDs to notify on each side of a ticket. */
export interface Recipients {
  author: string[];
  /** The assignee, or all ticket staff while no current staff member is assigned. */
  staff: string[];
}

/** Refreshes the open apps of the author and the ticket staff, and returns whom to notify. */
export async function publishTicketChanged(
  transaction: Context<'database' | 'realtimeBus'>,
  {
    compoundId,
    authorUserId,
    assigneeUserId,
  }: Pick<LockedTicket, 'compoundId' | 'authorUserId' | 'assigneeUserId'>,
): Promise<Recipients> {
  const author = authorUserId ? [authorUserId] : [];
  const allStaff = await listStaffUserIds(transaction.database, compoundId, ['customerService']);
  publishDataChanged(transaction, [...author, ...allStaff], ['tickets']);

  const assignee = allStaff.filter((userId) => userId === assigneeUserId);
  return { author, staff: assignee.length > 0 ? assignee : allStaff };
}
