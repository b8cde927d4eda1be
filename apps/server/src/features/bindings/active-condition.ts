import { type RawBuilder, sql } from 'kysely';

/** True when the binding in the table or alias `tableName` is active and has not expired at `now`. */
export function isBindingActive(tableName: string, now: Date): RawBuilder<boolean> {
  const binding = sql.table(tableName);
  return sql`(${binding}.status = 'active' and coalesce(${binding}.ends_at > ${now}, true))`;
}
