import type { RosterOwner } from '@homeward/contracts/roster';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

/** For a query that has the table `residences` in scope. */
export const RESIDENCE_OWNERS = sql<RosterOwner[]>`(
  select coalesce(json_agg(json_build_object('name', name, 'phoneNumber', phone_number) order by id), '[]')
  from roster_owners where residence_id = residences.id
)`;

interface OwnedResidence {
  id: string;
  owners: RosterOwner[];
}

export async function insertOwners(
  database: Database,
  residences: OwnedResidence[],
): Promise<void> {
  const rows = residences.flatMap(({ id, owners }) => owners.map((owner) => ({ id, ...owner })));
  await sql`
    insert into roster_owners (residence_id, name, phone_number)
    select * from json_to_recordset(${JSON.stringify(rows)}) as owner (id uuid, name text, "phoneNumber" text)
    on conflict do nothing
  `.execute(database);
}

export async function replaceOwners(
  database: Database,
  residences: OwnedResidence[],
): Promise<void> {
  if (residences.length === 0) return;
  const residenceIds = residences.map(({ id }) => id);
  await database
    .deleteFrom('rosterOwners')
    .where('residenceId', '=', anyId(residenceIds))
    .execute();
  await insertOwners(database, residences);
}
