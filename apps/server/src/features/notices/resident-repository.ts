import type { Page, PageQuery } from '@homeward/contracts/common';
import type { noticeDetailSchema, noticeSchema } from '@homeward/contracts/notices';
import { subDays } from 'date-fns';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchRankedPage } from '../../database/ranked-pagination';
import type { DB } from '../../database/schema.generated';
import { isBindingActive } from '../bindings/active-condition';
import { NOTICE_COLUMNS, NOTICE_ORDER } from './columns';

/** An older notice counts as read, so a new resident does not start with years of them. */
const UNREAD_PERIOD_DAYS = 30;

export interface Reader {
  userId: string;
  compoundId: string;
  now: Date;
}

/** A resident with several homes in the compound sees the notices of all their buildings. */
function selectVisibleNotices(
  database: Database,
  { userId, compoundId, now }: Reader,
): SelectQueryBuilder<DB, 'notices', object> {
  const ownBuildingIds = sql`array(
    select units.building_id from bindings join units on units.id = bindings.unit_id
    where bindings.user_id = ${userId} and ${isBindingActive('bindings', now)}
  )`;
  return database
    .selectFrom('notices')
    .where('compoundId', '=', compoundId)
    .where('isWithdrawn', 'is', false)
    .where(sql<boolean>`(building_ids = '{}' or building_ids && ${ownBuildingIds})`);
}

function isUnreadBy({ userId, now }: Reader): RawBuilder<boolean> {
  return sql`(notices.published_at > ${subDays(now, UNREAD_PERIOD_DAYS)} and not exists (
    select from notice_reads where user_id = ${userId} and notice_id = notices.id
  ))`;
}

export function listNotices(
  database: Database,
  reader: Reader,
  pageQuery: PageQuery,
): Promise<Page<z.output<typeof noticeSchema>>> {
  const query = selectVisibleNotices(database, reader).select([
    ...NOTICE_COLUMNS,
    isUnreadBy(reader).as('isUnread'),
  ]);
  return fetchRankedPage(query, NOTICE_ORDER, pageQuery);
}

export function findNotice(
  database: Database,
  reader: Reader,
  noticeId: string,
): Promise<z.output<typeof noticeDetailSchema> | undefined> {
  return selectVisibleNotices(database, reader)
    .select([...NOTICE_COLUMNS, 'body', isUnreadBy(reader).as('isUnread')])
    .where('id', '=', noticeId)
    .executeTakeFirst();
}

export function countUnreadNotices(database: Database, reader: Reader): Promise<{ count: number }> {
  return selectVisibleNotices(database, reader)
    .select(ROW_COUNT.as('count'))
    .where(isUnreadBy(reader))
    .executeTakeFirstOrThrow();
}

/** Increments `readCount` in the same statement, and only for the user's first read. */
export async function insertNoticeRead(
  database: Database,
  read: { noticeId: string; userId: string },
): Promise<void> {
  await database
    .with('inserted', (query) =>
      query
        .insertInto('noticeReads')
        .values(read)
        .onConflict((conflict) => conflict.doNothing())
        .returning('noticeId'),
    )
    .updateTable('notices')
    .set({ readCount: sql`read_count + 1` })
    .where('id', 'in', (eb) => eb.selectFrom('inserted').select('noticeId'))
    .execute();
}
