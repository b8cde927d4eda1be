import { getSufficientRoles, type StaffRole } from '@homeward/contracts/bindings';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Actor } from '../../http/authorization';
import type { BindingLifetime } from './rules';

type ActorRow = Omit<Actor, 'status'> & BindingLifetime;

const ACTOR_COLUMNS = [
  'id as bindingId',
  'userId',
  'compoundId',
  'residenceId',
  'role',
  'status',
  'endsAt',
  'staffRoles',
  'canPay',
  'canInviteVisitors',
] as const;

export function findOwnBindingRow(
  database: Database,
  userId: string,
  bindingId: string,
): Promise<ActorRow | undefined> {
  return database
    .selectFrom('bindings')
    .select(ACTOR_COLUMNS)
    .where('id', '=', bindingId)
    .where('userId', '=', userId)
    .where('status', '<>', 'removed')
    .executeTakeFirst();
}

export function findStaffBindingRow(
  database: Database,
  userId: string,
  compoundId: string,
): Promise<ActorRow | undefined> {
  return database
    .selectFrom('bindings')
    .select(ACTOR_COLUMNS)
    .where('compoundId', '=', compoundId)
    .where('userId', '=', userId)
    .where('role', '=', sql.lit('staff'))
    .where('status', '<>', sql.lit('removed'))
    .executeTakeFirst();
}

/** Returns the active staff who have one of `staffRoles`, admins included. */
export function listStaffMembers(
  database: Database,
  compoundId: string,
  staffRoles: StaffRole[],
): Promise<{ bindingId: string; userId: string }[]> {
  return database
    .selectFrom('bindings')
    .select(['id as bindingId', 'userId'])
    .where('compoundId', '=', compoundId)
    .where('role', '=', sql.lit('staff'))
    .where('status', '=', sql.lit('active'))
    .where('staffRoles', '&&', sql.val(staffRoles.flatMap(getSufficientRoles)))
    .execute();
}

export async function listStaffUserIds(
  database: Database,
  compoundId: string,
  staffRoles: StaffRole[],
): Promise<string[]> {
  const staffMembers = await listStaffMembers(database, compoundId, staffRoles);
  return staffMembers.map((staffMember) => staffMember.userId);
}
