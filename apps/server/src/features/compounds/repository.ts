import type { Page } from '@homeward/contracts/common';
import type {
  Compound,
  CompoundDetail,
  compoundSearchQuerySchema,
} from '@homeward/contracts/compounds';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { toContainsPattern } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';

const COMPOUND_COLUMNS = ['id', 'name', 'streetAddress', 'requiresFace'] as const;

export function searchCompounds(
  database: Database,
  { search = '', ...pageQuery }: z.output<typeof compoundSearchQuerySchema>,
): Promise<Page<Compound>> {
  const pattern = toContainsPattern(search);
  const query = database
    .selectFrom('compounds')
    .select(COMPOUND_COLUMNS)
    .where((eb) => eb('name', 'ilike', pattern).or('streetAddress', 'ilike', pattern));
  return fetchPage(query, 'id', pageQuery, 'oldestFirst');
}

export function findCompoundDetail(
  database: Database,
  compoundId: string,
): Promise<CompoundDetail | undefined> {
  const buildings = database
    .selectFrom('buildings')
    .select((eb) => [
      'buildings.id',
      'buildings.name',
      jsonArrayFrom(
        eb
          .selectFrom('units')
          .select(['units.id', 'units.name'])
          .whereRef('units.buildingId', '=', 'buildings.id')
          .orderBy('units.name'),
      ).as('units'),
    ])
    .where('buildings.compoundId', '=', compoundId)
    .orderBy('buildings.name');

  return database
    .selectFrom('compounds')
    .select([...COMPOUND_COLUMNS, jsonArrayFrom(buildings).as('buildings')])
    .where('id', '=', compoundId)
    .executeTakeFirst();
}

export type CompoundProfile = Record<
  'name' | 'streetAddress' | 'timeZone' | 'propertyPhoneNumber',
  string
>;

export function getCompoundProfile(
  database: Database,
  compoundId: string,
): Promise<CompoundProfile> {
  return database
    .selectFrom('compounds')
    .select(['name', 'streetAddress', 'timeZone', 'propertyPhoneNumber'])
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
}

/** Serializes transactions that check an invariant which no single constraint covers. */
export async function lockCompound(database: Database, compoundId: string): Promise<void> {
  await database
    .selectFrom('compounds')
    .select('id')
    .where('id', '=', compoundId)
    .forNoKeyUpdate()
    .execute();
}

export function findCompoundOfUnit(
  database: Database,
  unitId: string,
): Promise<Pick<Compound, 'id' | 'requiresFace'> | undefined> {
  return database
    .selectFrom('units')
    .innerJoin('compounds', 'compounds.id', 'units.compoundId')
    .select(['compounds.id', 'compounds.requiresFace'])
    .where('units.id', '=', unitId)
    .executeTakeFirst();
}

/**
 * Returns the residence's ID, and creates the residence if the roster lacks it. The row stays locked
 * until the transaction ends.
 */
export async function upsertResidence(
  database: Database,
  residence: { compoundId: string; unitId: string; roomNumber: string },
): Promise<string> {
  const { id } = await database
    .insertInto('residences')
    .values(residence)
    .onConflict((conflict) => conflict.columns(['unitId', 'roomNumber']).doUpdateSet(residence))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
