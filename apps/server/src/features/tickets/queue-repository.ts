import { getSufficientRoles } from '@homeward/contracts/bindings';
import type { Page } from '@homeward/contracts/common';
import type {
  StaffTicket,
  staffTicketSchema,
  TicketAssignee,
  TicketQueueQuery,
} from '@homeward/contracts/tickets';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchRankedPage } from '../../database/ranked-pagination';
import type { DB } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { BINDING_ADDRESS } from '../bindings/columns';
import { selectCareNote, selectIsUnderCare } from '../special-care/columns';
import { GROUP_CONDITIONS, isVisibleTo, STATUS_CONDITIONS, TICKET_COLUMNS } from './columns';

type StaffTicketRow = z.output<typeof staffTicketSchema>;

export type Assignee = TicketAssignee & { userId: string };

/** Null for an anonymous ticket. Staff queries reach the author only through this expression. */
const DISCLOSED_BINDING_ID = sql`case when not tickets.is_anonymous then tickets.binding_id end`;

const AUTHOR = sql<StaffTicket['author']>`(
  select json_build_object(
    'displayName', users.display_name, 'phoneNumber', users.phone_number,
    'role', bindings.role, 'address', ${BINDING_ADDRESS}
  )
  from bindings join users on users.id = bindings.user_id
  where bindings.id = ${DISCLOSED_BINDING_ID}
)`;

const CARE_NOTE = selectCareNote(DISCLOSED_BINDING_ID);

const ASSIGNEE = sql<TicketAssignee | null>`(
  select json_build_object('id', bindings.id, 'displayName', users.display_name)
  from bindings join users on users.id = bindings.user_id
  where bindings.id = tickets.assignee_binding_id
)`;

/** Special care first, then the longest wait. */
const WAITING_ORDER = {
  rank: sql<number>`(not ${selectIsUnderCare(DISCLOSED_BINDING_ID)})::integer`,
  idColumn: 'tickets.id',
  direction: 'asc',
} as const;

const NEWEST_FIRST_ORDER = {
  rank: sql<number>`0::integer`,
  idColumn: 'tickets.id',
  direction: 'desc',
} as const;

function selectStaffTickets(
  database: Database,
  staff: Actor,
): SelectQueryBuilder<DB, 'tickets', StaffTicketRow> {
  return database
    .selectFrom('tickets')
    .select([
      ...TICKET_COLUMNS,
      AUTHOR.as('author'),
      CARE_NOTE.as('careNote'),
      ASSIGNEE.as('assignee'),
    ])
    .where(isVisibleTo(staff));
}

function buildFilterCondition(
  staff: Actor,
  filter: TicketQueueQuery['filter'],
): RawBuilder<boolean> {
  if (filter !== 'assignedToMe') return STATUS_CONDITIONS[filter];
  return sql`${STATUS_CONDITIONS.unfinished} and tickets.assignee_binding_id = ${staff.bindingId}`;
}

export function listTicketQueue(
  database: Database,
  staff: Actor,
  { group, filter, ...pageQuery }: TicketQueueQuery,
): Promise<Page<StaffTicketRow>> {
  const order = filter === 'finished' ? NEWEST_FIRST_ORDER : WAITING_ORDER;
  let query = selectStaffTickets(database, staff)
    .select(order.rank.as('rank'))
    .where(buildFilterCondition(staff, filter));
  if (group) query = query.where(GROUP_CONDITIONS[group]);
  return fetchRankedPage(query, order, pageQuery);
}

export function findStaffTicket(
  database: Database,
  staff: Actor,
  ticketId: string,
): Promise<StaffTicketRow | undefined> {
  return selectStaffTickets(database, staff).where('id', '=', ticketId).executeTakeFirst();
}

export function countUnfinishedTickets(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('tickets')
    .select(ROW_COUNT.as('count'))
    .where('compoundId', '=', compoundId)
    .where(STATUS_CONDITIONS.unfinished)
    .executeTakeFirstOrThrow();
}

/** Returns the staff who can open a ticket. */
export function listAssignees(database: Database, compoundId: string): Promise<Assignee[]> {
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select(['bindings.id', 'userId', 'displayName'])
    .where('compoundId', '=', compoundId)
    .where(sql<boolean>`role = 'staff' and status = 'active'`)
    .where('staffRoles', '&&', sql.val(getSufficientRoles('customerService')))
    .orderBy('bindings.id')
    .execute();
}
