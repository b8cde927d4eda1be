import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { BindingAccess } from './rules';

/** Returns the binding only if it belongs to the door's compound. */
export function findBindingAccess(
  database: Database,
  { bindingId, doorId }: { bindingId: string; doorId: string },
): Promise<(BindingAccess & { userId: string }) | undefined> {
  return database
    .selectFrom('bindings')
    .innerJoin('doors', 'doors.compoundId', 'bindings.compoundId')
    .select([
      'bindings.id',
      'bindings.userId',
      'bindings.status',
      'bindings.endsAt',
      sql<boolean>`exists (
        select from effective_binding_doors where binding_id = bindings.id and door_id = doors.id
      )`.as('isDoorGranted'),
    ])
    .where('bindings.id', '=', bindingId)
    .where('doors.id', '=', doorId)
    .executeTakeFirst();
}
