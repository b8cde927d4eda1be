// Inserts records directly, for the demo seed, the test factories and the benchmarks.
import type { StaffRole } from '@homeward/contracts/bindings';
import type { Context } from '@homeward/server/context';
import type { Bindings, Compounds, Users } from '@homeward/server/database/schema.generated';
import {
  grantDefaultDoors,
  replaceGrantedDoors,
} from '@homeward/server/features/bindings/door-grant-repository';
import { getEndsAt } from '@homeward/server/features/compounds/calendar';
import { upsertResidence } from '@homeward/server/features/compounds/repository';
import { listCompoundDoors } from '@homeward/server/features/doors/repository';
import { type Insertable, sql } from 'kysely';
import { LOOPBACK_HOST } from '../simulators/listen';

type RecordContext = Context<'database' | 'clock'>;

export interface UnitKey {
  compoundId: string;
  unitId: string;
}

export type ResidentOptions = Partial<Omit<Insertable<Bindings>, 'unitId' | 'roomNumber'>> & {
  roomNumber?: string;
};

/** Lists sort by ID, so a backdated record needs a backdated ID. */
export async function generateIdAt({ database }: RecordContext, createdAt: Date): Promise<string> {
  const { id } = await database
    .selectNoFrom(sql<string>`generate_id(${createdAt})`.as('id'))
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertUser(
  { database }: RecordContext,
  user: Insertable<Users>,
): Promise<string> {
  const { id } = await database
    .insertInto('users')
    .values(user)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function insertCompound(
  { database }: RecordContext,
  compound: Omit<Insertable<Compounds>, 'deviceSubnets'>,
): Promise<string> {
  const { id } = await database
    .insertInto('compounds')
    .values({ ...compound, deviceSubnets: [`${LOOPBACK_HOST}/32`] })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

/** Also creates the building if it does not exist. */
export async function insertUnit(
  { database }: RecordContext,
  unit: { compoundId: string; buildingName: string; unitName: string },
): Promise<UnitKey> {
  const { compoundId, buildingName, unitName } = unit;
  const building = await database
    .insertInto('buildings')
    .values({ compoundId, name: buildingName })
    .onConflict((conflict) => conflict.columns(['compoundId', 'name']).doUpdateSet({ compoundId }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return database
    .insertInto('units')
    .values({ compoundId, buildingId: building.id, name: unitName })
    .returning(['compoundId', 'id as unitId'])
    .executeTakeFirstOrThrow();
}

export async function insertDefaultDoors(
  { database }: RecordContext,
  { compoundId, unitId }: UnitKey,
  doorIds: string[],
): Promise<void> {
  await database
    .insertInto('unitDefaultDoors')
    .values(doorIds.map((doorId) => ({ compoundId, unitId, doorId })))
    .execute();
}

/** Inserts an active owner unless `binding` gives another role or status. */
export async function insertResident(
  { database, clock }: RecordContext,
  binding: ResidentOptions & UnitKey & { userId: string; roomNumber: string },
): Promise<{ bindingId: string; residenceId: string | null }> {
  const { compoundId, unitId, roomNumber, role = 'owner', status = 'active', endDate } = binding;
  const isApproved = status === 'active' || status === 'suspended';
  const residenceId = isApproved
    ? await upsertResidence(database, { compoundId, unitId, roomNumber })
    : null;

  const { id } = await database
    .insertInto('bindings')
    .values({
      canPay: role === 'owner',
      canInviteVisitors: role === 'owner',
      endsAt: endDate ? getEndsAt(endDate, 'Asia/Shanghai') : null,
      createdAt: clock.now(),
      reviewedAt: status === 'pending' ? null : clock.now(),
      suspensionCause: status === 'suspended' ? 'staff' : null,
      ...binding,
      role,
      status,
      residenceId,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (isApproved) await grantDefaultDoors(database, { id, compoundId, unitId });
  return { bindingId: id, residenceId };
}

/** Inserts an active staff binding with every door of the compound. */
export async function insertStaff(
  { database, clock }: RecordContext,
  staff: { compoundId: string; userId: string; staffRoles: StaffRole[] },
): Promise<string> {
  const binding = await database
    .insertInto('bindings')
    .values({ ...staff, role: 'staff', status: 'active', createdAt: clock.now() })
    .returning(['id', 'compoundId'])
    .executeTakeFirstOrThrow();
  const doors = await listCompoundDoors(database, staff.compoundId);
  await replaceGrantedDoors(
    database,
    binding,
    doors.map((door) => door.id),
  );
  return binding.id;
}
