import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/database';
import { type GetParameter, precompileQuery } from '../../database/precompiled-query';
import type { GateUnits } from '../../database/schema.generated';
import type { AuthenticatedGateUnit } from '../../http/authorization';
import { CONTROLLED_DOOR_COLUMNS } from '../doors/controller-repository';

export function insertGateUnit(
  database: Database,
  gateUnit: Insertable<GateUnits>,
): Promise<{ id: string }> {
  return database
    .insertInto('gateUnits')
    .values(gateUnit)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function deleteExpiredPairingCodes(database: Database, now: Date): Promise<void> {
  await database
    .deleteFrom('gateUnits')
    .where('pairingCodeHash', 'is not', null)
    .where('pairingExpiresAt', '<=', now)
    .execute();
}

/** Replaces the code with the key in one statement, so a code works once. */
export function redeemPairingCode(
  database: Database,
  { pairingCodeHash, keyHash, now }: { pairingCodeHash: Buffer; keyHash: Buffer; now: Date },
): Promise<{ compoundId: string } | undefined> {
  return database
    .updateTable('gateUnits')
    .set({ pairingCodeHash: null, keyHash, lastSeenAt: now })
    .where('pairingCodeHash', '=', pairingCodeHash)
    .where('pairingExpiresAt', '>', now)
    .returning('compoundId')
    .executeTakeFirst();
}

const findKeyHashRow = precompileQuery(
  (database, getParameter: GetParameter<{ keyHash: Buffer }>) =>
    database
      .selectFrom('gateUnits')
      .innerJoin('doors', 'doors.id', 'gateUnits.doorId')
      .select(['gateUnits.id as gateUnitId', ...CONTROLLED_DOOR_COLUMNS])
      .where('keyHash', '=', getParameter('keyHash'))
      .where('doors.removedAt', 'is', null),
);

export async function findGateUnitByKeyHash(
  database: Database,
  keyHash: Buffer,
): Promise<AuthenticatedGateUnit | undefined> {
  const row = await findKeyHashRow(database, { keyHash });
  if (!row) return undefined;
  const { gateUnitId, ...door } = row;
  return { id: gateUnitId, compoundId: door.compoundId, doorId: door.id, door };
}

export function listPairedGateUnits(
  database: Database,
  compoundId: string,
): Promise<{ id: string; doorName: string; lastSeenAt: Date }[]> {
  return database
    .selectFrom('gateUnits')
    .innerJoin('doors', 'doors.id', 'gateUnits.doorId')
    .select(['gateUnits.id', 'doors.name as doorName', 'lastSeenAt'])
    .where('gateUnits.compoundId', '=', compoundId)
    .where('keyHash', 'is not', null)
    .orderBy('gateUnits.id')
    .execute();
}

export async function updateLastSeenAt(
  database: Database,
  gateUnitId: string,
  lastSeenAt: Date,
): Promise<void> {
  await database
    .updateTable('gateUnits')
    .set({ lastSeenAt })
    .where('id', '=', gateUnitId)
    .execute();
}

export function deleteGateUnit(
  database: Database,
  filter: { id: string; compoundId: string },
): Promise<{ doorId: string } | undefined> {
  return database
    .deleteFrom('gateUnits')
    .where((eb) => eb.and(filter))
    .returning('doorId')
    .executeTakeFirst();
}

export async function listExtraRoomCharacters(
  database: Database,
  compoundId: string,
): Promise<string[]> {
  const { rows } = await sql<{ symbol: string }>`
    select distinct symbol from residences, regexp_split_to_table(room_number, '') as symbol
    where compound_id = ${compoundId} and room_number ~ '[^0-9]' and symbol ~ '[^0-9]'
    order by symbol
  `.execute(database);
  return rows.map((row) => row.symbol);
}

export async function listUnitIdsOfDoor(database: Database, doorId: string): Promise<string[]> {
  const units = await database
    .selectFrom('unitDefaultDoors')
    .select('unitId')
    .where('doorId', '=', doorId)
    .execute();
  return units.map((unit) => unit.unitId);
}

export async function listDoorGateUnitIds(database: Database, doorId: string): Promise<string[]> {
  const gateUnits = await database
    .selectFrom('gateUnits')
    .select('id')
    .where('doorId', '=', doorId)
    .execute();
  return gateUnits.map((gateUnit) => gateUnit.id);
}
