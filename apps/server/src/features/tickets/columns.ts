import { type RawBuilder, sql } from 'kysely';
import type { Actor } from '../../http/authorization';

// Columns and conditions for any query that has the table `tickets` in scope.

export const TICKET_COLUMNS = [
  'tickets.id',
  'kind',
  'category',
  'text',
  'status',
  'isAnonymous',
  'preferredAt',
  'rating',
  'createdAt',
] as const;

/** The statuses are literals, so that a prepared statement can use the partial indexes. */
export const STATUS_CONDITIONS = {
  unfinished: sql<boolean>`tickets.status in ('open', 'assigned', 'inProgress')`,
  unassigned: sql<boolean>`tickets.status = 'open'`,
  finished: sql<boolean>`tickets.status in ('done', 'closed')`,
};

export const GROUP_CONDITIONS = {
  repairs: sql<boolean>`tickets.kind = 'repair'`,
  complaints: sql<boolean>`tickets.kind <> 'repair'`,
};

/** Staff see the compound's tickets. A resident sees their own, from any of their homes in it. */
export function isVisibleTo({ role, compoundId, userId }: Actor): RawBuilder<boolean> {
  const isInCompound = sql<boolean>`tickets.compound_id = ${compoundId}`;
  if (role === 'staff') return isInCompound;
  return sql`${isInCompound} and tickets.binding_id in (select id from bindings where user_id = ${userId})`;
}
