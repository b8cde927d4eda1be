import type { Page } from '@homeward/contracts/common';
import type {
  OwnTicketQuery,
  TicketKind,
  ticketSchema,
  TicketStatus,
} from '@homeward/contracts/tickets';
import { type Insertable, type RawBuilder, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { Tickets } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { GROUP_CONDITIONS, isVisibleTo, STATUS_CONDITIONS, TICKET_COLUMNS } from './columns';

type TicketRow = z.output<typeof ticketSchema>;

export interface LockedTicket {
  id: string;
  compoundId: string;
  kind: TicketKind;
  status: TicketStatus;
  authorUserId: string | null;
  assigneeUserId: string | null;
}

export async function insertTicket(database: Database, ticket: Insertable<Tickets>): Promise<void> {
  await database.insertInto('tickets').values(ticket).execute();
}

export async function updateTicket(
  database: Database,
  ticketId: string,
  changes: Updateable<Tickets>,
): Promise<void> {
  await database.updateTable('tickets').set(changes).where('id', '=', ticketId).execute();
}

export function listOwnTickets(
  database: Database,
  bindingId: string,
  { group, filter, ...pageQuery }: OwnTicketQuery,
): Promise<Page<TicketRow>> {
  let query = database
    .selectFrom('tickets')
    .select(TICKET_COLUMNS)
    .where('bindingId', '=', bindingId);
  if (group) query = query.where(GROUP_CONDITIONS[group]);
  if (filter) query = query.where(STATUS_CONDITIONS[filter]);
  return fetchPage(query, 'id', pageQuery);
}

export function findTicket(
  database: Database,
  actor: Actor,
  ticketId: string,
): Promise<TicketRow | undefined> {
  return database
    .selectFrom('tickets')
    .select(TICKET_COLUMNS)
    .where('id', '=', ticketId)
    .where(isVisibleTo(actor))
    .executeTakeFirst();
}

function selectUserId(bindingColumn: 'bindingId' | 'assigneeBindingId'): RawBuilder<string | null> {
  return sql`(
    select user_id from bindings
    where bindings.id = ${sql.ref(bindingColumn)} and bindings.status <> 'removed'
  )`;
}

/** Locks the ticket until the transaction ends, so that its status changes one step at a time. */
export function lockTicket(
  database: Database,
  actor: Actor,
  ticketId: string,
): Promise<LockedTicket | undefined> {
  return database
    .selectFrom('tickets')
    .select([
      'id',
      'compoundId',
      'kind',
      'status',
      selectUserId('bindingId').as('authorUserId'),
      selectUserId('assigneeBindingId').as('assigneeUserId'),
    ])
    .where('id', '=', ticketId)
    .where(isVisibleTo(actor))
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns the assignees' unfinished tickets to the queue. */
export async function unassignTickets(
  database: Database,
  assigneeBindingIds: string[],
): Promise<void> {
  await database
    .updateTable('tickets')
    .set({ status: 'open', assigneeBindingId: null })
    .where('assigneeBindingId', '=', anyId(assigneeBindingIds))
    .where(STATUS_CONDITIONS.unfinished)
    .execute();
}
