import type { ResidenceContent } from '@homeward/contracts/roster';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { RESIDENCE_OWNERS } from './owner-repository';

type Room = Pick<ResidenceContent, 'unitId' | 'roomNumber'>;
type StoredResidence = ResidenceContent & { id: string };

export function getRoomKey({ unitId, roomNumber }: Room): string {
  return `${unitId}/${roomNumber}`;
}

function toImportedTable(residences: ResidenceContent[]): RawBuilder<unknown> {
  const rows = residences.map(({ unitId, roomNumber, floorAreaHundredths, owners }) => ({
    unit_id: unitId,
    room_number: roomNumber,
    floor_area_hundredths: floorAreaHundredths,
    owners,
  }));
  return sql`json_to_recordset(${JSON.stringify(rows)})
    as imported (unit_id uuid, room_number text, floor_area_hundredths integer, owners json)`;
}

/** Returns those of `residences` that exist, by `getRoomKey`. */
export async function lookUpResidences(
  database: Database,
  residences: ResidenceContent[],
): Promise<Map<string, StoredResidence>> {
  // `limit` forces one index lookup per row. The planner's statistics lack this import's own rows.
  const { rows } = await sql<StoredResidence>`
    select stored.* from ${toImportedTable(residences)}, lateral (
      select id, unit_id, room_number, floor_area_hundredths, ${RESIDENCE_OWNERS} as owners
      from residences where unit_id = imported.unit_id and room_number = imported.room_number limit 1
    ) as stored
  `.execute(database);
  return new Map(rows.map((row) => [getRoomKey(row), row]));
}

/** Inserts each residence or updates its floor area. Returns its ID beside its `owners`. */
export async function upsertResidences(
  database: Database,
  compoundId: string,
  residences: ResidenceContent[],
): Promise<Pick<StoredResidence, 'id' | 'owners'>[]> {
  const { rows } = await sql<Pick<StoredResidence, 'id' | 'owners'>>`
    with imported as (select * from ${toImportedTable(residences)}),
    saved as (
      insert into residences (compound_id, unit_id, room_number, floor_area_hundredths)
      select ${compoundId}, unit_id, room_number, floor_area_hundredths from imported
      on conflict (unit_id, room_number)
        do update set floor_area_hundredths = excluded.floor_area_hundredths
      returning id, unit_id, room_number
    )
    select id, owners from saved join imported using (unit_id, room_number)
  `.execute(database);
  return rows;
}
