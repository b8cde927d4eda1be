import { type RawBuilder, sql } from 'kysely';

/** As an `integer`, because pg returns a `bigint` as a string. */
export const ROW_COUNT = sql<number>`count(*)::integer`;

/** The right side of `id = any(...)`. Unlike `in (...)`, its SQL text is the same for any count. */
export function anyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

/** Returns a LIKE pattern in which every character of `text` is literal. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
