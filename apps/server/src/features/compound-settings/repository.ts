import type { CompoundSettingsDetail, SetupStatus } from '@homeward/contracts/compound-settings';
import { type Insertable, sql, type Updateable } from 'kysely';
import type { Database } from '../../database/database';
import type { Compounds } from '../../database/schema.generated';

type CompoundSummary = Pick<CompoundSettingsDetail, 'name' | 'streetAddress' | 'deviceSubnets'> & {
  id: string;
};

const SUMMARY_COLUMNS = ['id', 'name', 'streetAddress', 'deviceSubnets'] as const;

export function listCompounds(database: Database): Promise<CompoundSummary[]> {
  return database.selectFrom('compounds').select(SUMMARY_COLUMNS).orderBy('id').execute();
}

export function insertCompound(
  database: Database,
  compound: Insertable<Compounds>,
): Promise<{ id: string }> {
  return database
    .insertInto('compounds')
    .values(compound)
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function updateCompound(
  database: Database,
  compoundId: string,
  changes: Updateable<Compounds>,
): Promise<CompoundSummary | undefined> {
  return database
    .updateTable('compounds')
    .set(changes)
    .where('id', '=', compoundId)
    .returning(SUMMARY_COLUMNS)
    .executeTakeFirst();
}

export function getSettings(
  database: Database,
  compoundId: string,
): Promise<CompoundSettingsDetail> {
  return database
    .selectFrom('compounds')
    .select(['name', 'streetAddress', 'timeZone', 'propertyPhoneNumber'])
    .select(['bankAccount', 'requiresFace', 'usesHealthCodes', 'deviceSubnets'])
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
}

export async function hasTimeZone(database: Database, timeZone: string): Promise<boolean> {
  const { rows } = await sql`select name from pg_timezone_names where name = ${timeZone}`.execute(
    database,
  );
  return rows.length > 0;
}

export function getSetupStatus(database: Database, compoundId: string): Promise<SetupStatus> {
  return database
    .selectFrom('compounds')
    .select([
      sql<boolean>`exists (select from residences where compound_id = compounds.id)`.as('roster'),
      sql<boolean>`exists (select from doors where compound_id = compounds.id and removed_at is null)`.as(
        'doors',
      ),
      sql<boolean>`(
        select coalesce(every(exists (select from unit_default_doors where unit_id = units.id)), false)
        from units where compound_id = compounds.id
      )`.as('defaultDoors'),
      sql<boolean>`fence is not null`.as('map'),
      sql<boolean>`(
        select count(*) > 1 from bindings
        where compound_id = compounds.id and role = 'staff' and status <> 'removed'
      )`.as('staff'),
      sql<boolean>`bank_account is not null`.as('bankAccount'),
      sql<boolean>`exists (select from gate_units where compound_id = compounds.id)`.as(
        'gateUnits',
      ),
    ])
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
}
