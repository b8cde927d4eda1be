import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { ControlledDoor } from '../../ports/door-controller';

export const CONTROLLED_DOOR_COLUMNS = [
  'doors.id',
  'doors.compoundId',
  'doors.name',
  'doors.online',
  'doors.encryptedConnection',
  'doors.authenticationFailureCount',
] as const;

export function findControlledDoor(
  database: Database,
  doorId: string,
): Promise<ControlledDoor | undefined> {
  return database
    .selectFrom('doors')
    .select(CONTROLLED_DOOR_COLUMNS)
    .where('id', '=', doorId)
    .where('removedAt', 'is', null)
    .executeTakeFirst();
}

export function listControlledDoors(database: Database): Promise<ControlledDoor[]> {
  return database
    .selectFrom('doors')
    .select(CONTROLLED_DOOR_COLUMNS)
    .where('removedAt', 'is', null)
    .execute();
}

export async function getDeviceSubnets(database: Database, compoundId: string): Promise<string[]> {
  const { deviceSubnets } = await database
    .selectFrom('compounds')
    .select('deviceSubnets')
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
  return deviceSubnets;
}

/** Also records the outage that the change ends. */
export async function setDoorOnline(
  database: Database,
  doorId: string,
  { online, now }: { online: boolean; now: Date },
): Promise<void> {
  const currentOutage = database
    .selectFrom('doors')
    .select(['id', 'onlineChangedAt', sql.val(now).as('endedAt')])
    .where((eb) => eb.and({ id: doorId, online: false }));
  await database
    .with('outage', (query) =>
      query
        .insertInto('doorOutages')
        .columns(['doorId', 'startedAt', 'endedAt'])
        .expression(currentOutage),
    )
    .updateTable('doors')
    .set({ online, onlineChangedAt: now, isOutageReported: false })
    .where('id', '=', doorId)
    .where('removedAt', 'is', null)
    .execute();
}

/** Returns each outage once, with the door names grouped by compound. */
export function claimUnreportedOutages(
  database: Database,
  offlineSince: Date,
): Promise<{ compoundId: string; doorNames: string[] }[]> {
  return database
    .with('outages', (query) =>
      query
        .updateTable('doors')
        .set({ isOutageReported: true })
        .where((eb) => eb.and({ online: false, isOutageReported: false }))
        .where('onlineChangedAt', '<=', offlineSince)
        .returning(['id', 'compoundId', 'name']),
    )
    .selectFrom('outages')
    .select(['compoundId', sql<string[]>`array_agg(name order by id)`.as('doorNames')])
    .groupBy('compoundId')
    .execute();
}

export async function recordAuthenticationResult(
  database: Database,
  doorIds: string[],
  { hasFailed }: { hasFailed: boolean },
): Promise<void> {
  await database
    .updateTable('doors')
    .set({ authenticationFailureCount: hasFailed ? sql`authentication_failure_count + 1` : 0 })
    .where('id', '=', anyId(doorIds))
    .execute();
}
