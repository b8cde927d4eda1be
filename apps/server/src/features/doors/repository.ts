import type { doorSchema, grantedDoorSchema } from '@homeward/contracts/doors';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { Doors } from '../../database/schema.generated';

const DOOR_COLUMNS = ['doors.id', 'doors.name', 'kind', 'online', 'onlineChangedAt'] as const;

export async function insertDoor(database: Database, door: Insertable<Doors>): Promise<string> {
  const { id } = await database
    .insertInto('doors')
    .values(door)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateDoor(
  database: Database,
  doorId: string,
  changes: Updateable<Doors>,
): Promise<void> {
  await database.updateTable('doors').set(changes).where('id', '=', doorId).execute();
}

export function listCompoundDoors(
  database: Database,
  compoundId: string,
): Promise<z.output<typeof doorSchema>[]> {
  return database
    .selectFrom('doors')
    .select(DOOR_COLUMNS)
    .where('compoundId', '=', compoundId)
    .where('removedAt', 'is', null)
    .orderBy('id')
    .execute();
}

export function listGrantedDoors(
  database: Database,
  bindingId: string,
): Promise<z.output<typeof grantedDoorSchema>[]> {
  return database
    .selectFrom('effectiveBindingDoors as granted')
    .innerJoin('doors', 'doors.id', 'granted.doorId')
    .select((eb) => [
      ...DOOR_COLUMNS,
      eb
        .selectFrom('openEvents')
        .select('occurredAt')
        .whereRef('openEvents.bindingId', '=', 'granted.bindingId')
        .whereRef('openEvents.doorId', '=', 'doors.id')
        .where('result', '=', sql.lit('ok'))
        .orderBy('occurredAt', 'desc')
        .limit(sql.lit(1))
        .as('lastOpenedAt'),
    ])
    .where('granted.bindingId', '=', bindingId)
    .where('doors.removedAt', 'is', null)
    .orderBy('doors.id')
    .execute();
}

/** Returns the users whose door lists show one of the doors: its residents and all staff. */
export async function listDoorUserIds(database: Database, doorIds: string[]): Promise<string[]> {
  const residents = database
    .selectFrom('bindingDoors')
    .innerJoin('bindings', 'bindings.id', 'bindingDoors.bindingId')
    .select('userId')
    .where('doorId', '=', anyId(doorIds))
    .where('status', '=', sql.lit('active'));
  const staff = database
    .selectFrom('doors')
    .innerJoin('bindings', 'bindings.compoundId', 'doors.compoundId')
    .select('userId')
    .where('doors.id', '=', anyId(doorIds))
    .where('role', '=', sql.lit('staff'))
    .where('status', '=', sql.lit('active'));

  const users = await residents.union(staff).execute();
  return users.map((user) => user.userId);
}
