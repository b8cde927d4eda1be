import type { HouseholdMember, HouseholdMemberDetail } from '@homeward/contracts/household';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/database';
import type { DB } from '../../database/schema.generated';
import { BINDING_ADDRESS, BINDING_HOUSEHOLD_NAME } from '../bindings/columns';
import type { BindingLifetime } from '../bindings/rules';

type Stored<Member> = Omit<Member, 'status' | 'canManage'> &
  BindingLifetime & { ownerBindingId: string | null };

/** Excludes the suspended members of an owner who has left. */
function selectMembers(
  database: Database,
  residenceId: string,
): SelectQueryBuilder<DB, 'bindings' | 'users', Stored<HouseholdMember>> {
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'bindings.id',
      'role',
      'status',
      'endDate',
      'endsAt',
      'ownerBindingId',
      BINDING_HOUSEHOLD_NAME.as('displayName'),
    ])
    .where('residenceId', '=', residenceId)
    .where(
      sql<boolean>`(status = 'active' or (status = 'suspended' and owner_binding_id is not null))`,
    );
}

export function listMemberRows(
  database: Database,
  residenceId: string,
): Promise<Stored<HouseholdMember>[]> {
  return selectMembers(database, residenceId).orderBy('role').orderBy('bindings.id').execute();
}

export function findMemberRow(
  database: Database,
  residenceId: string,
  memberId: string,
): Promise<Stored<HouseholdMemberDetail> | undefined> {
  const doors = database
    .selectFrom('effectiveBindingDoors')
    .innerJoin('doors', 'doors.id', 'doorId')
    .select(['doors.id', 'doors.name'])
    .where('bindingId', '=', memberId)
    .orderBy('doors.id');

  return selectMembers(database, residenceId)
    .select([
      'phoneNumber',
      'canPay',
      'canInviteVisitors',
      'livesInResidence',
      BINDING_ADDRESS.as('address'),
      jsonArrayFrom(doors).as('doors'),
    ])
    .where('bindings.id', '=', memberId)
    .executeTakeFirst();
}

/** Reads the user's latest binding, even a removed one, so that leaving lifts no suspension. */
export async function isSuspendedByStaff(
  database: Database,
  member: { userId: string; residenceId: string },
): Promise<boolean> {
  const binding = await database
    .selectFrom('bindings')
    .select('suspensionCause')
    .where((eb) => eb.and(member))
    .orderBy('id', 'desc')
    .executeTakeFirst();
  return binding?.suspensionCause === 'staff';
}

export function findPendingBinding(
  database: Database,
  applicant: { userId: string; unitId: string; roomNumber: string },
): Promise<{ bindingId: string; compoundId: string } | undefined> {
  return database
    .selectFrom('bindings')
    .select(['id as bindingId', 'compoundId'])
    .where((eb) => eb.and({ ...applicant, status: 'pending' }))
    .executeTakeFirst();
}
