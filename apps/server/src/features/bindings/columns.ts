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

/**
 * The name that a household sees. It needs `users` in scope too. The owner's name for a member comes
 * first, so that adding a phone number does not reveal its account's name.
 */
export const BINDING_HOUSEHOLD_NAME = sql<
  string | null
>`coalesce(bindings.member_name, users.display_name)`;

/** The name that staff see. It needs `users` in scope too. */
export const BINDING_STAFF_NAME = sql<
  string | null
>`coalesce(users.display_name, bindings.member_name)`;

export const BINDING_HAS_FACE_PHOTO = sql<boolean>`exists (
  select from face_photos where face_photos.binding_id = bindings.id and photo_id is not null
)`;

export const BINDING_HAS_FACE_TERMINAL = sql<boolean>`exists (
  select from effective_binding_doors as granted join face_terminals using (door_id)
  where granted.binding_id = bindings.id
)`;
