import {
  getNextTicketStatus,
  type NewTicket,
  type TicketAction,
  type TicketOperation,
  type TicketReply,
} from '@homeward/contracts/tickets';
import type { Updateable } from 'kysely';
import type { Context } from '../../context';
import type { Tickets, TicketUpdateType } from '../../database/schema.generated';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { notifyUsers } from '../notifications/service';
import { attachPhotos } from '../photos/service';
import { createOnce } from '../submissions/service';
import { insertTicketPhotos, insertTicketUpdate } from './history-repository';
import {
  buildAssignmentForAssignee,
  buildAssignmentForAuthor,
  buildResidentReply,
  buildStaffAction,
  buildStaffReply,
  buildTicketCreated,
  buildTicketUnresolved,
  buildTicketWithdrawn,
} from './messages';
import { listAssignees } from './queue-repository';
import { publishTicketChanged, type Recipients } from './recipients';
import { insertTicket, type LockedTicket, lockTicket, updateTicket } from './repository';

type TicketContext = Context<'database' | 'clock' | 'realtimeBus'>;

/** Locks the ticket, moves it to its next status and refreshes the open apps. */
async function applyOperation(
  transaction: TicketContext,
  actor: Actor,
  ticketId: string,
  operation: TicketOperation,
  otherChanges: Updateable<Tickets> = {},
): Promise<LockedTicket & { recipients: Recipients }> {
  const ticket = requireFound(await lockTicket(transaction.database, actor, ticketId), {
    ticketId,
  });
  const status = getNextTicketStatus(ticket.status, operation);
  if (!status) {
    throw new ApiError(
      'ticketStatusChanged',
      `Status ${ticket.status} does not allow operation ${operation}`,
    );
  }
  await updateTicket(transaction.database, ticketId, { ...otherChanges, status });
  return { ...ticket, recipients: await publishTicketChanged(transaction, ticket) };
}

/** A resident's update stores no binding, so the timeline cannot identify an anonymous author. */
function recordUpdate(
  { database, clock }: TicketContext,
  actor: Actor,
  update: {
    id?: string;
    ticketId: string;
    type: TicketUpdateType;
    text?: string;
    staffBindingId?: string;
  },
): Promise<void> {
  const isByStaff = actor.role === 'staff';
  const staffBindingId = isByStaff ? actor.bindingId : null;
  return insertTicketUpdate(database, {
    isByStaff,
    staffBindingId,
    createdAt: clock.now(),
    ...update,
  });
}

export function createTicket(
  context: TicketContext,
  author: Actor,
  newTicket: NewTicket,
): Promise<{ id: string }> {
  const { compoundId, bindingId, userId } = author;
  const { requestId, photoIds, ...content } = newTicket;

  return createOnce(context, author, newTicket, async (transaction, id) => {
    const ticket = { ...content, id, compoundId, bindingId, createdAt: transaction.clock.now() };
    await insertTicket(transaction.database, ticket);
    await attachPhotos(transaction, userId, photoIds);
    await insertTicketPhotos(transaction.database, { ticketId: id }, photoIds);

    const recipients = await publishTicketChanged(transaction, {
      compoundId,
      authorUserId: userId,
      assigneeUserId: null,
    });
    await notifyUsers(transaction, recipients.staff, buildTicketCreated(ticket));
  });
}

export function replyToTicket(
  context: TicketContext,
  actor: Actor,
  ticketId: string,
  reply: TicketReply,
): Promise<{ id: string }> {
  const { text, photoIds } = reply;

  return createOnce(context, actor, reply, async (transaction, updateId) => {
    const ticket = await applyOperation(transaction, actor, ticketId, 'reply');
    await recordUpdate(transaction, actor, { id: updateId, ticketId, type: 'reply', text });
    await attachPhotos(transaction, actor.userId, photoIds);
    await insertTicketPhotos(transaction.database, { ticketId, updateId }, photoIds);

    if (actor.role === 'staff') {
      // Staff often sign a reply with their name or phone number.
      const notification = { ...buildStaffReply(ticket, text), mentionedUserId: actor.userId };
      await notifyUsers(transaction, ticket.recipients.author, notification);
    } else {
      await notifyUsers(transaction, ticket.recipients.staff, buildResidentReply(ticket));
    }
  });
}

export function assignTicket(
  context: TicketContext,
  staff: Actor,
  ticketId: string,
  assigneeBindingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const assignees = await listAssignees(transaction.database, staff.compoundId);
    const assignee = requireFound(
      assignees.find(({ id }) => id === assigneeBindingId),
      { assigneeBindingId },
    );
    const ticket = await applyOperation(transaction, staff, ticketId, 'assign', {
      assigneeBindingId,
    });
    if (ticket.assigneeUserId === assignee.userId) return;

    await recordUpdate(transaction, staff, {
      ticketId,
      type: 'assign',
      staffBindingId: assigneeBindingId,
    });
    await notifyUsers(
      transaction,
      ticket.recipients.author,
      buildAssignmentForAuthor(ticket, assignee),
    );
    if (assignee.userId !== staff.userId) {
      await notifyUsers(transaction, [assignee.userId], buildAssignmentForAssignee(ticket));
    }
  });
}

export function changeTicketStatus(
  context: TicketContext,
  actor: Actor,
  ticketId: string,
  action: TicketAction,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const ticket = await applyOperation(transaction, actor, ticketId, action);
    await recordUpdate(transaction, actor, { ticketId, type: action });

    if (actor.role === 'staff') {
      await notifyUsers(transaction, ticket.recipients.author, buildStaffAction(ticket, action));
    } else {
      const buildNotification = action === 'close' ? buildTicketWithdrawn : buildTicketUnresolved;
      await notifyUsers(transaction, ticket.recipients.staff, buildNotification(ticket));
    }
  });
}

export async function rateTicket(
  context: TicketContext,
  author: Actor,
  ticketId: string,
  rating: number,
): Promise<void> {
  await runTransaction(context, (transaction) =>
    applyOperation(transaction, author, ticketId, 'rate', { rating }),
  );
}
