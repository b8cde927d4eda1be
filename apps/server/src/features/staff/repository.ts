import type { StaffMember } from '@homeward/contracts/staff';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { DB } from '../../database/schema.generated';
import { BINDING_HOUSEHOLD_NAME } from '../bindings/columns';

function selectStaff(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'bindings' | 'users', StaffMember> {
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'bindings.id',
      // The name that the admin entered, so that adding a number reveals nothing about its account.
      BINDING_HOUSEHOLD_NAME.as('name'),
      'phoneNumber',
      'staffRoles',
      sql<string[]>`array(select door_id from binding_doors where binding_id = bindings.id)`.as(
        'doorIds',
      ),
    ])
    .where('compoundId', '=', compoundId)
    .where('role', '=', sql.lit('staff'))
    .where('status', '=', sql.lit('active'));
}

export function listStaff(database: Database, compoundId: string): Promise<StaffMember[]> {
  return selectStaff(database, compoundId).orderBy('bindings.id').execute();
}

export function findStaffMember(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<(StaffMember & { userId: string }) | undefined> {
  return selectStaff(database, compoundId)
    .select('userId')
    .where('bindings.id', '=', bindingId)
    .executeTakeFirst();
}
