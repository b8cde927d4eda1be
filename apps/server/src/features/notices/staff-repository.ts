import type { Page, PageQuery } from '@homeward/contracts/common';
import type { staffNoticeSchema } from '@homeward/contracts/notices';
import type { Insertable, Updateable } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { anyId, ROW_COUNT } from '../../database/expressions';
import { fetchRankedPage } from '../../database/ranked-pagination';
import type { Notices } from '../../database/schema.generated';
import { NOTICE_COLUMNS, NOTICE_ORDER } from './columns';

type StaffNoticeRow = z.output<typeof staffNoticeSchema>;

export interface NoticeKey {
  compoundId: string;
  noticeId: string;
}

const STAFF_COLUMNS = [...NOTICE_COLUMNS, 'isWithdrawn', 'readCount'] as const;

export async function insertNotice(database: Database, notice: Insertable<Notices>): Promise<void> {
  await database.insertInto('notices').values(notice).execute();
}

export async function updateNotice(
  database: Database,
  noticeId: string,
  changes: Updateable<Notices>,
): Promise<void> {
  await database.updateTable('notices').set(changes).where('id', '=', noticeId).execute();
}

export async function deleteNoticeReads(database: Database, noticeId: string): Promise<void> {
  await database.deleteFrom('noticeReads').where('noticeId', '=', noticeId).execute();
}

export function listStaffNotices(
  database: Database,
  compoundId: string,
  pageQuery: PageQuery,
): Promise<Page<StaffNoticeRow>> {
  const query = database
    .selectFrom('notices')
    .select(STAFF_COLUMNS)
    .where('compoundId', '=', compoundId);
  return fetchRankedPage(query, NOTICE_ORDER, pageQuery);
}

export function findStaffNotice(
  database: Database,
  { compoundId, noticeId }: NoticeKey,
): Promise<(StaffNoticeRow & { body: string; buildingIds: string[] }) | undefined> {
  return database
    .selectFrom('notices')
    .select([...STAFF_COLUMNS, 'body', 'buildingIds'])
    .where((eb) => eb.and({ compoundId, id: noticeId }))
    .executeTakeFirst();
}

export function lockPublishedNotice(
  database: Database,
  { compoundId, noticeId }: NoticeKey,
): Promise<{ compoundId: string; buildingIds: string[] } | undefined> {
  return database
    .selectFrom('notices')
    .select(['compoundId', 'buildingIds'])
    .where((eb) => eb.and({ compoundId, id: noticeId, isWithdrawn: false }))
    .forUpdate()
    .executeTakeFirst();
}

export async function countBuildings(
  database: Database,
  compoundId: string,
  buildingIds: string[],
): Promise<number> {
  const { count } = await database
    .selectFrom('buildings')
    .select(ROW_COUNT.as('count'))
    .where('compoundId', '=', compoundId)
    .where('id', '=', anyId(buildingIds))
    .executeTakeFirstOrThrow();
  return count;
}
