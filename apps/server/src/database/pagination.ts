import type { Page, PageQuery } from '@homeward/contracts/common';
import { type SelectQueryBuilder, sql, type StringReference } from 'kysely';

/**
 * Runs one page of a keyset-paginated query. IDs are UUIDv7, which sort by creation time, so the
 * cursor is the last item's ID.
 */
export async function fetchPage<Schema, Table extends keyof Schema, Row extends { id: string }>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: StringReference<Schema, Table>,
  { cursor, limit }: PageQuery,
  order: 'newestFirst' | 'oldestFirst' = 'newestFirst',
): Promise<Page<Row>> {
  const id = sql.ref(idColumn);
  const isDescending = order === 'newestFirst';
  const remainingRows = cursor ? query.where(id, isDescending ? '<' : '>', cursor) : query;
  const rows = await remainingRows
    .orderBy(id, isDescending ? 'desc' : 'asc')
    // With the limit as a parameter, PostgreSQL would plan the statement again on each call.
    .limit(sql.lit(limit + 1))
    .execute();

  const items = rows.slice(0, limit);
  return { items, nextCursor: rows.length > limit ? (items.at(-1)?.id ?? null) : null };
}

export function mapPage<Row, Item>(page: Page<Row>, mapRow: (row: Row) => Item): Page<Item> {
  return { items: page.items.map(mapRow), nextCursor: page.nextCursor };
}

/** For a list whose length the product bounds, such as a binding's doors. */
export function toSinglePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}
