import type { alarmSchema } from '@homeward/contracts/alarms';
import {
  type Insertable,
  type Nullable,
  type SelectQueryBuilder,
  sql,
  type Updateable,
} from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import type { Alarms, DB } from '../../database/schema.generated';
import { BINDING_ADDRESS } from '../bindings/columns';
import { BINDING_CARE_NOTE } from '../special-care/columns';

export interface AlarmRow extends Omit<z.output<typeof alarmSchema>, 'isOwn' | 'canHandle'> {
  bindingId: string | null;
  senderUserId: string | null;
  acceptedByUserId: string | null;
}

interface JoinedTables {
  bindings: Nullable<DB['bindings']>;
  sender: Nullable<DB['users']>;
  acceptor: Nullable<DB['users']>;
  units: Nullable<DB['units']>;
  buildings: Nullable<DB['buildings']>;
}

export type AlarmQuery<Row> = SelectQueryBuilder<
  Omit<DB, keyof JoinedTables> & JoinedTables,
  'alarms' | keyof JoinedTables,
  Row
>;

export function selectAlarms(database: Database): AlarmQuery<AlarmRow> {
  return database
    .selectFrom('alarms')
    .leftJoin('bindings', 'bindings.id', 'alarms.bindingId')
    .leftJoin('users as sender', 'sender.id', 'bindings.userId')
    .leftJoin('users as acceptor', 'acceptor.id', 'alarms.acceptedByUserId')
    .leftJoin('units', 'units.id', 'bindings.unitId')
    .leftJoin('buildings', (join) =>
      join.on(sql<boolean>`buildings.id = coalesce(nearest_building_id, units.building_id)`),
    )
    .select([
      'alarms.id',
      'alarms.compoundId',
      'alarms.bindingId',
      'alarms.type',
      'alarms.status',
      'alarms.address',
      'alarms.position',
      'alarms.insideFence',
      'alarms.notifiedStaffCount',
      'alarms.notifiedContactCount',
      'alarms.createdAt',
      'alarms.escalatedAt',
      'alarms.mistakeReportedAt',
      'alarms.acceptedAt',
      'alarms.acceptedByUserId',
      'alarms.closedAt',
      'alarms.outcome',
      'alarms.closingNote',
      'sender.id as senderUserId',
      'sender.displayName as senderName',
      'sender.phoneNumber as senderPhoneNumber',
      'acceptor.displayName as acceptedByName',
      'buildings.name as buildingName',
      'buildings.coordinates as buildingCoordinates',
      BINDING_CARE_NOTE.as('careNote'),
    ]);
}

export function getAlarmRow(database: Database, alarmId: string): Promise<AlarmRow> {
  return selectAlarms(database).where('alarms.id', '=', alarmId).executeTakeFirstOrThrow();
}

/** Stores the binding's address with the alarm. Returns undefined for a repeated `requestId`. */
export function insertAlarm(
  database: Database,
  alarm: Insertable<Alarms> & { bindingId: string },
): Promise<{ id: string } | undefined> {
  const address = database
    .selectFrom('bindings')
    .select(sql<Alarms['address']>`${BINDING_ADDRESS}::jsonb`.as('address'))
    .where('id', '=', alarm.bindingId);
  return database
    .insertInto('alarms')
    .values({ ...alarm, address })
    .onConflict((conflict) => conflict.columns(['bindingId', 'requestId']).doNothing())
    .returning('id')
    .executeTakeFirst();
}

export function getAlarmOfRequest(
  database: Database,
  key: { bindingId: string; requestId: string },
): Promise<{ id: string }> {
  return database
    .selectFrom('alarms')
    .select('id')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
}

/** Locks the alarm until the transaction ends, so that its status changes one step at a time. */
export async function lockAlarm(database: Database, alarmId: string): Promise<void> {
  await database
    .selectFrom('alarms')
    .select('id')
    .where('id', '=', alarmId)
    .forNoKeyUpdate()
    .execute();
}

export async function updateAlarm(
  database: Database,
  alarmId: string,
  changes: Updateable<Alarms>,
): Promise<void> {
  await database.updateTable('alarms').set(changes).where('id', '=', alarmId).execute();
}

/** Returns each alarm once. */
export function claimUnacceptedAlarms(
  database: Database,
  { now, createdBefore }: { now: Date; createdBefore: Date },
): Promise<{ id: string }[]> {
  return database
    .updateTable('alarms')
    .set({ escalatedAt: now })
    .where('status', '=', sql.lit('raised'))
    .where('escalatedAt', 'is', null)
    .where('createdAt', '<=', createdBefore)
    .returning('id')
    .execute();
}

/** Also clears the closing note, which is free text about the sender. */
export function clearAlarmSender(
  database: Database,
  userId: string,
): Promise<{ id: string; createdAt: Date; closedAt: Date | null }[]> {
  return database
    .updateTable('alarms')
    .set({ bindingId: null, address: null, position: null, insideFence: null, closingNote: null })
    .where(
      'bindingId',
      'in',
      database.selectFrom('bindings').select('id').where('userId', '=', userId),
    )
    .returning(['id', 'createdAt', 'closedAt'])
    .execute();
}
