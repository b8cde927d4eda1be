import { getSufficientRoles, type StaffRole } from '@homeward/contracts/bindings';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/schema.generated';
import type { Actor, ActorScope } from '../../http/authorization';
import type { BindingLifetime } from './rules';

export type ActorRow = Omit<Actor, 'status'> & BindingLifetime;

const ACTOR_COLUMNS = [
  'bindings.id as bindingId',
  'bindings.userId',
  'compoundId',
  'residenceId',
  'role',
  'status',
  'endsAt',
  'staffRoles',
  'canPay',
  'canInviteVisitors',
] as const;

export function selectActors(
  database: Database,
  scope: ActorScope<string | Expression<string>>,
): SelectQueryBuilder<DB, 'bindings', ActorRow> {
  const actors = database
    .selectFrom('bindings')
    .select(ACTOR_COLUMNS)
    .where('status', '<>', sql.lit('removed'));
  if ('bindingId' in scope) return actors.where('bindings.id', '=', scope.bindingId);
  return actors.where('compoundId', '=', scope.compoundId).where('role', '=', sql.lit('staff'));
}

export function findOwnBindingRow(
  database: Database,
  userId: string,
  bindingId: string,
): Promise<ActorRow | undefined> {
  return selectActors(database, { bindingId }).where('userId', '=', userId).executeTakeFirst();
}

export function findStaffRow(
  database: Database,
  compoundId: string,
  phoneNumber: string,
): Promise<ActorRow | undefined> {
  return selectActors(database, { compoundId })
    .innerJoin('users', 'users.id', 'bindings.userId')
    .where('users.phoneNumber', '=', phoneNumber)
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
