import type { Page } from '@homeward/contracts/common';
import type {
  Residence,
  ResidenceContent,
  ResidenceKey,
  ResidenceQuery,
} from '@homeward/contracts/roster';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { toContainsPattern } from '../../database/expressions';
import type { DB } from '../../database/schema.generated';
import { parseResidentFilter } from '../residents/search-filter';
import { RESIDENCE_ADDRESS } from '../compounds/columns';
import { RESIDENCE_OWNERS } from './owner-repository';

type ResidenceColumns = Omit<ResidenceContent, 'owners'>;

const ADDRESS_ORDER = sql`buildings.name, units.name, residences.room_number collate natural_order`;

function selectResidences(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'residences' | 'units' | 'buildings', Residence> {
  return database
    .selectFrom('residences')
    .innerJoin('units', 'units.id', 'residences.unitId')
    .innerJoin('buildings', 'buildings.id', 'units.buildingId')
    .select([
      'residences.id',
      'residences.unitId',
      'residences.floorAreaHundredths',
      'units.buildingId',
      RESIDENCE_ADDRESS.as('address'),
      RESIDENCE_OWNERS.as('owners'),
      sql<number>`(
        select count(*)::integer from bindings
        where residence_id = residences.id and status in ('active', 'suspended')
      )`.as('memberCount'),
    ])
    .where('buildings.compoundId', '=', compoundId);
}

function matchesSearch(search: string): Expression<boolean> {
  const filter = parseResidentFilter(search);
  switch (filter.kind) {
    case 'phoneNumber':
      return sql`residences.id in (
        select residence_id from roster_owners where phone_number = ${filter.phoneNumber}
      )`;
    case 'address':
      return sql`buildings.name = ${filter.address.buildingName}
        and units.name = ${filter.address.unitName} and room_number = ${filter.address.roomNumber}`;
    case 'fragment':
      return sql`(room_number = ${filter.roomNumber} or exists (
        select from roster_owners as owner where residence_id = residences.id
          and (owner.name ilike ${toContainsPattern(filter.text)} or right(phone_number, 4) = ${filter.text})
      ))`;
  }
}

function followsResidence(residenceId: string): Expression<boolean> {
  return sql`(${ADDRESS_ORDER}) > (
    select ${ADDRESS_ORDER} from residences
    join units on units.id = residences.unit_id
    join buildings on buildings.id = units.building_id
    where residences.id = ${residenceId}
  )`;
}

/** Lists in the order of addresses. The cursor is the last item's ID. */
export async function listResidences(
  database: Database,
  compoundId: string,
  { buildingId, search, cursor, limit }: ResidenceQuery,
): Promise<Page<Residence>> {
  let query = selectResidences(database, compoundId);
  if (buildingId) query = query.where('buildings.id', '=', buildingId);
  if (search) query = query.where(matchesSearch(search));
  if (cursor) query = query.where(followsResidence(cursor));
  const rows = await query
    .orderBy(ADDRESS_ORDER)
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export function findResidence(
  database: Database,
  { compoundId, residenceId }: ResidenceKey,
): Promise<Residence | undefined> {
  return selectResidences(database, compoundId)
    .where('residences.id', '=', residenceId)
    .executeTakeFirst();
}

export function insertResidence(
  database: Database,
  residence: ResidenceColumns & { compoundId: string },
): Promise<{ id: string }> {
  return database
    .insertInto('residences')
    .values(residence)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export async function updateResidence(
  database: Database,
  residenceId: string,
  changes: ResidenceColumns,
): Promise<void> {
  await database.updateTable('residences').set(changes).where('id', '=', residenceId).execute();
}

export async function deleteResidence(database: Database, residenceId: string): Promise<void> {
  await database.deleteFrom('residences').where('id', '=', residenceId).execute();
}
