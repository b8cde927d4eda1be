import type { MapUpdate } from '@homeward/contracts/map-editor';
import { sql } from 'kysely';
import type { Database } from '../../database/database';

/** Clears the coordinates of the compound's rows that `placements` does not list. */
async function replacePlacements(
  database: Database,
  table: 'buildings' | 'doors',
  compoundId: string,
  placements: MapUpdate['gates'],
): Promise<void> {
  const coordinatesById = Object.fromEntries(
    placements.map(({ id, coordinates }) => [id, coordinates]),
  );
  await database
    .updateTable(table)
    .set({ coordinates: sql`${JSON.stringify(coordinatesById)}::jsonb -> id::text` })
    .where('compoundId', '=', compoundId)
    .execute();
}

export async function replaceCompoundMap(
  database: Database,
  compoundId: string,
  { fence, tiles, buildings, gates }: MapUpdate,
): Promise<void> {
  await database
    .updateTable('compounds')
    .set({ fence: fence && JSON.stringify(fence), mapTiles: tiles })
    .where('id', '=', compoundId)
    .execute();
  await replacePlacements(database, 'buildings', compoundId, buildings);
  await replacePlacements(database, 'doors', compoundId, gates);
}
