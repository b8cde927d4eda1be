import type { Address } from '@homeward/contracts/compounds';
import { sql } from 'kysely';

// Computed columns for any query that has the table `bindings` in scope.

/** Null for a staff binding, so select it only for residents, or widen its type. */
export const BINDING_ADDRESS = sql<Address>`(
  select json_build_object(
    'buildingName', buildings.name, 'unitName', units.name, 'roomNumber', bindings.room_number
  )
  from units join buildings on buildings.id = units.building_id
  where units.id = bindings.unit_id
)`;

export const BINDING_HAS_FACE_PHOTO = sql<boolean>`exists (
  select from face_photos where face_photos.binding_id = bindings.id
)`;
