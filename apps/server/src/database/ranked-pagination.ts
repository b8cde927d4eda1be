import type { Page, PageQuery } from '@homeward/contracts/common';
import { type Expression, type SelectQueryBuilder, sql, type StringReference } from 'kysely';

interface RankedOrder<IdColumn> {
  /** The expression that the query selects as `rank`. It is a non-negative integer. */
  rank: Expression<number>;
  idColumn: IdColumn;
  direction: 'asc' | 'desc';
}

/**
 * Runs one page of a query that sorts by a rank and then by ID. The cursor holds both, so a change
 * of the last item's rank does not move the start of the next page.
 */
export async function fetchRankedPage<
  Schema,
  Table extends keyof Schema,
  Row extends { id: string; rank: number },
>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  { rank, idColumn, direction }: RankedOrder<StringReference<Schema, Table>>,
  { cursor, limit }: PageQuery,
): Promise<Page<Row>> {
  const id = sql.ref(idColumn);
  const [lastRank, lastId] = cursor?.split('_') ?? [];
  const remainingRows = cursor
    ? query.where(
        sql`(${rank}, ${id})`,
        direction === 'asc' ? '>' : '<',
        sql`(${lastRank}, ${lastId})`,
      )
    : query;
  const rows = await remainingRows
    .orderBy(rank, direction)
    .orderBy(id, direction)
    .limit(sql.lit(limit + 1))
    .execute();

  const lastItem = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit),
    nextCursor: lastItem ? `${lastItem.rank}_${lastItem.id}` : null,
  };
}
