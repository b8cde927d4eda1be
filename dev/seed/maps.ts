import type { Coordinates } from '@homeward/contracts/maps';
import type { Database } from '@homeward/server/database/database';
import type { Demo } from './demo';

const ORIGIN = { latitude: 30.28, longitude: 120.1 };
const METERS_PER_DEGREE = 111_320;

/** Meters east and north of `ORIGIN`. */
type Offset = [east: number, north: number];

interface MapPlan {
  fence: Offset[];
  buildings: Record<string, Offset>;
  doors: Record<string, Offset>;
}

const LAUREL_MAP_PLAN: MapPlan = {
  fence: [
    [-140, 135],
    [20, 150],
    [135, 150],
    [135, -140],
    [-70, -150],
    [-70, -115],
    [-130, -115],
  ],
  buildings: {
    1: [-90, 90],
    2: [-5, 105],
    3: [80, 105],
    5: [-85, 10],
    6: [50, 15],
    7: [-70, -70],
    8: [65, -75],
  },
  doors: { 南门: [10, -146], 东门: [135, 55], 地库入口: [-133, -35] },
};

export function toCoordinates([east, north]: Offset): Coordinates {
  const longitudeScale = Math.cos((ORIGIN.latitude * Math.PI) / 180);
  return {
    latitude: ORIGIN.latitude + north / METERS_PER_DEGREE,
    longitude: ORIGIN.longitude + east / METERS_PER_DEGREE / longitudeScale,
  };
}

export async function applyMapPlan(
  database: Database,
  compoundId: string,
  plan: MapPlan,
): Promise<void> {
  await database
    .updateTable('compounds')
    .set({ fence: JSON.stringify(plan.fence.map(toCoordinates)) })
    .where('id', '=', compoundId)
    .execute();
  for (const table of ['buildings', 'doors'] as const) {
    for (const [name, offset] of Object.entries(plan[table])) {
      await database
        .updateTable(table)
        .set({ coordinates: toCoordinates(offset) })
        .where('compoundId', '=', compoundId)
        .where('name', '=', name)
        .execute();
    }
  }
}

/** The second compound has no map, as a new compound has none. */
export function seedMaps({ context, laurel }: Demo): Promise<void> {
  return applyMapPlan(context.database, laurel.compoundId, LAUREL_MAP_PLAN);
}
