import type {
  openEventQuerySchema,
  openEventSchema,
  staffOpenEventSchema,
} from '@homeward/contracts/access';
import type { Page, PageQuery } from '@homeward/contracts/common';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { BINDING_ADDRESS } from '../bindings/columns';
import type { RequestKey } from './open-event-repository';

type OpenEventRow = z.output<typeof openEventSchema>;
type StaffOpenEventRow = z.output<typeof staffOpenEventSchema>;

function selectEvents(
  database: Database,
): SelectQueryBuilder<DB, 'openEvents' | 'doors', OpenEventRow> {
  return database
    .selectFrom('openEvents')
    .innerJoin('doors', 'doors.id', 'openEvents.doorId')
    .select([
      'openEvents.id',
      'doors.name as doorName',
      'doors.kind as doorKind',
      'method',
      'result',
      'denialReason',
      'occurredAt',
      sql<string | null>`(select visitor_name from visitor_passes where id = pass_id)`.as(
        'visitorName',
      ),
    ]);
}

function selectStaffEvents(
  database: Database,
): SelectQueryBuilder<Pick<DB, 'openEvents'>, 'openEvents', StaffOpenEventRow> {
  const events = selectEvents(database)
    .leftJoin('bindings', (join) =>
      join.on('bindings.id', '=', sql<string>`coalesce(binding_id, host_binding_id)`),
    )
    .leftJoin('users', 'users.id', 'bindings.userId')
    .leftJoin('personEntries', 'personEntries.id', 'personEntryId')
    .select((eb) => [
      eb.fn.coalesce('displayName', 'memberName', 'personEntries.name').as('personName'),
      eb.fn.coalesce('users.phoneNumber', 'personEntries.phoneNumber').as('phoneNumber'),
      BINDING_ADDRESS.as('address'),
      sql<boolean>`person_entry_id is not null`.as('isAllowListed'),
    ]);
  return events;
}

/** Includes the events of the binding's visitor passes. */
export function listBindingOpenEvents(
  database: Database,
  bindingId: string,
  pageQuery: PageQuery,
): Promise<Page<OpenEventRow>> {
  return fetchPage(
    selectEvents(database).where(sql`coalesce(binding_id, host_binding_id)`, '=', bindingId),
    'openEvents.id',
    pageQuery,
  );
}

export function listCompoundOpenEvents(
  database: Database,
  compoundId: string,
  {
    cursor,
    limit,
    occurredBefore,
    ...filter
  }: Omit<z.output<typeof openEventQuerySchema>, 'untilDate'> & { occurredBefore?: Date },
): Promise<Page<StaffOpenEventRow>> {
  const query = selectStaffEvents(database)
    .where((eb) => eb.and({ ...filter, 'openEvents.compoundId': compoundId }))
    // IDs sort by time, so this condition uses the list's index.
    .$if(occurredBefore !== undefined, (events) =>
      events.where('openEvents.id', '<', sql<string>`(select generate_id(${occurredBefore}))`),
    );
  return fetchPage(query, 'openEvents.id', { cursor, limit });
}

export function getStaffEventOfRequest(
  database: Database,
  key: RequestKey,
): Promise<StaffOpenEventRow> {
  return selectStaffEvents(database)
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
}
