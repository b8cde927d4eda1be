import type { DenialReason, OpenResult } from '@homeward/contracts/access';
import { type InsertObject, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { DB, OpenEvents } from '../../database/schema.generated';

export interface RequestKey {
  requesterId: string;
  requestId: string;
}

type NewOpenEvent = InsertObject<DB, 'openEvents'>;

/** Returns undefined when the requester has already used `requestId`. */
export function insertOpenEvent(
  database: Database,
  event: NewOpenEvent,
): Promise<{ id: string } | undefined> {
  return database
    .insertInto('openEvents')
    .values(event)
    .onConflict((conflict) => conflict.columns(['requesterId', 'requestId']).doNothing())
    .returning('id')
    .executeTakeFirst();
}

/** Lists sort by ID, so an event that is reported late gets the ID of its own time. */
export async function insertPastOpenEvent(database: Database, event: NewOpenEvent): Promise<void> {
  await insertOpenEvent(database, { ...event, id: sql`generate_id(${event.occurredAt})` });
}

export async function updateOpenResult(
  database: Database,
  eventId: string,
  outcome: { result: OpenResult; denialReason?: DenialReason },
): Promise<void> {
  await database.updateTable('openEvents').set(outcome).where('id', '=', eventId).execute();
}

export function getEventOfRequest(
  database: Database,
  { requesterId, requestId }: RequestKey,
): Promise<Pick<Selectable<OpenEvents>, 'doorId' | 'result' | 'denialReason'>> {
  return database
    .selectFrom('openEvents')
    .select(['doorId', 'result', 'denialReason'])
    .where((eb) => eb.and({ requesterId, requestId }))
    .executeTakeFirstOrThrow();
}

export async function timeOutPendingEvents(
  database: Database,
  occurredBefore: Date,
): Promise<void> {
  await database
    .updateTable('openEvents')
    .set({ result: 'timeout' })
    .where('result', '=', sql.lit('pending'))
    .where('occurredAt', '<', occurredBefore)
    .execute();
}
