import { type RawBuilder, sql } from 'kysely';
import { isBindingActive } from '../bindings/active-condition';
import { selectIsBindingBlocked } from '../person-lists/columns';

/**
 * For a query that has the table `bindings` in scope. It selects the faces that terminals hold.
 * `evaluateAccess` still decides each entry.
 */
export function selectMayUseFaceEntry(now: Date): RawBuilder<boolean> {
  return sql`(${isBindingActive('bindings', now)} and not ${selectIsBindingBlocked(now)})`;
}
