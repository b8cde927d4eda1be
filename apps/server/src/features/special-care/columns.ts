import { type RawBuilder, sql } from 'kysely';
import { BINDING_ADDRESS } from '../bindings/columns';

/** Null unless the resident has consented to special care. */
export function selectCareNote(bindingId: RawBuilder<unknown>): RawBuilder<string | null> {
  return sql`(
    select note from care_flags where care_flags.binding_id = ${bindingId} and care_flags.status = 'active'
  )`;
}

export function selectIsUnderCare(bindingId: RawBuilder<unknown>): RawBuilder<boolean> {
  return sql`(${bindingId} in (select binding_id from care_flags where status = 'active') is true)`;
}

// Computed columns for any query that has the table `bindings` in scope.

export const BINDING_CARE_NOTE = selectCareNote(sql.ref('bindings.id'));

/** The latest check-in or door use. */
export const BINDING_LAST_ACTIVITY_AT = sql<Date | null>`greatest(
  (select last_check_in_at from care_flags where care_flags.binding_id = bindings.id),
  (
    select max(occurred_at) from open_events
    where open_events.binding_id = bindings.id and result = 'ok'
  )
)`;

/** Also needs the table `users` in scope. */
export const PERSON_COLUMNS = [
  'users.displayName',
  'users.phoneNumber',
  'bindings.role',
  BINDING_ADDRESS.as('address'),
] as const;
