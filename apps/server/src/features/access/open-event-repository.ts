import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database';
import { type GetParameter, precompileQuery } from '../../database/precompiled-query';
import type { OpenEvents } from '../../database/schema.generated';

export interface RequestKey {
  requesterId: string;
  requestId: string;
}

type NewOpenEvent = Omit<Selectable<OpenEvents>, 'id' | 'isHostNotified'>;
type EventResult = Pick<Selectable<OpenEvents>, 'id' | 'result' | 'denialReason'>;

const REQUEST_KEY_COLUMNS = ['requesterId', 'requestId'] as const;

/** Returns undefined when the requester has already used `requestId`. */
export const insertOpenEvent = precompileQuery(
  (database, getParameter: GetParameter<NewOpenEvent>) =>
    database
      .insertInto('openEvents')
      .values({
        compoundId: getParameter('compoundId'),
        doorId: getParameter('doorId'),
        bindingId: getParameter('bindingId'),
        passId: getParameter('passId'),
        hostBindingId: getParameter('hostBindingId'),
        personEntryId: getParameter('personEntryId'),
        requesterId: getParameter('requesterId'),
        requestId: getParameter('requestId'),
        method: getParameter('method'),
        result: getParameter('result'),
        denialReason: getParameter('denialReason'),
        occurredAt: getParameter('occurredAt'),
      })
      .onConflict((conflict) => conflict.columns(REQUEST_KEY_COLUMNS).doNothing())
      .returning('id'),
);

/** Lists sort by ID, so an event that is reported late gets the ID of its own time. */
export async function insertPastOpenEvent(
  database: Database,
  event: Insertable<OpenEvents>,
): Promise<void> {
  await database
    .insertInto('openEvents')
    .values({ ...event, id: sql`generate_id(${event.occurredAt})` })
    .onConflict((conflict) => conflict.columns(REQUEST_KEY_COLUMNS).doNothing())
    .execute();
}

export const updateOpenResult = precompileQuery(
  (database, getParameter: GetParameter<EventResult>) =>
    database
      .updateTable('openEvents')
      .set({ result: getParameter('result'), denialReason: getParameter('denialReason') })
      .where('id', '=', getParameter('id')),
);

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
