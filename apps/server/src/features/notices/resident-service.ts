import type { noticeDetailSchema } from '@homeward/contracts/notices';
import type { z } from 'zod';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { readNotifications } from '../notifications/service';
import { getNoticePath } from './messages';
import { findNotice, insertNoticeRead, type Reader } from './resident-repository';

export async function getNotice(
  { database }: Context<'database'>,
  reader: Reader,
  noticeId: string,
): Promise<z.output<typeof noticeDetailSchema>> {
  return requireFound(await findNotice(database, reader, noticeId), { noticeId });
}

export async function markNoticeRead(
  context: Context<'database' | 'realtimeBus'>,
  reader: Reader,
  noticeId: string,
): Promise<void> {
  const { userId } = reader;
  await getNotice(context, reader, noticeId);
  await insertNoticeRead(context.database, { noticeId, userId });
  await readNotifications(context, userId, getNoticePath(noticeId));
  publishDataChanged(context, [userId], ['notices']);
}
