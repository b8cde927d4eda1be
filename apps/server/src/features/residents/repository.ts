import type { MemberPermissions } from '@homeward/contracts/bindings';
import type { Page, PageQuery } from '@homeward/contracts/common';
import type { Resident } from '@homeward/contracts/residents';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { toContainsPattern } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';
import { BINDING_ADDRESS, BINDING_STAFF_NAME } from '../bindings/columns';
import type { BindingLifetime } from '../bindings/rules';
import { selectResidenceId } from '../compounds/columns';
import type { ResidentFilter } from './search-filter';

type ResidentRow = Omit<Resident, 'status'> & BindingLifetime;
type ResidentDetailRow = ResidentRow & MemberPermissions & { ownerBindingId: string | null };

function selectResidents(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'bindings' | 'users', ResidentRow> {
  return database
    .selectFrom('bindings')
    .innerJoin('users', 'users.id', 'bindings.userId')
    .select([
      'bindings.id',
      'bindings.role',
      'bindings.status',
      'bindings.endDate',
      'bindings.endsAt',
      BINDING_STAFF_NAME.as('displayName'),
      'users.phoneNumber',
      BINDING_ADDRESS.as('address'),
    ])
    .where('bindings.compoundId', '=', compoundId)
    .where(sql<boolean>`bindings.role <> 'staff' and bindings.status in ('active', 'suspended')`);
}

function buildFilterCondition(compoundId: string, filter: ResidentFilter): Expression<boolean> {
  switch (filter.kind) {
    case 'phoneNumber':
      return sql`users.phone_number = ${filter.phoneNumber}`;
    case 'address':
      return sql`bindings.residence_id = ${selectResidenceId(compoundId, filter.address)}`;
    case 'fragment':
      return sql`(bindings.room_number = ${filter.roomNumber}
        or ${BINDING_STAFF_NAME} ilike ${toContainsPattern(filter.text)}
        or right(users.phone_number, 4) = ${filter.text})`;
  }
}

export function listResidentRows(
  database: Database,
  compoundId: string,
  filter: ResidentFilter | null,
  pageQuery: PageQuery,
): Promise<Page<ResidentRow>> {
  const residents = selectResidents(database, compoundId);
  const query = filter ? residents.where(buildFilterCondition(compoundId, filter)) : residents;
  return fetchPage(query, 'bindings.id', pageQuery);
}

export function findResidentRow(
  database: Database,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<ResidentDetailRow | undefined> {
  return selectResidents(database, compoundId)
    .select(['canPay', 'canInviteVisitors', 'ownerBindingId'])
    .where('bindings.id', '=', bindingId)
    .executeTakeFirst();
}

export function listResidenceMemberRows(
  database: Database,
  compoundId: string,
  residenceId: string,
): Promise<ResidentRow[]> {
  return selectResidents(database, compoundId)
    .where('bindings.residenceId', '=', residenceId)
    .orderBy('bindings.role')
    .orderBy('bindings.id')
    .execute();
}
