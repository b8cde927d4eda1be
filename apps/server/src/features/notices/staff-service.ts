import { isDeepStrictEqual } from 'node:util';
import type {
  newNoticeSchema,
  NoticeEdit,
  staffNoticeDetailSchema,
} from '@homeward/contracts/notices';
import type { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged, publishToCompound } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import { type Audience, countAudience, listAudienceUserIds } from '../bindings/audience-repository';
import { deleteOtherRecipients, replaceNotificationContent } from '../notifications/repository';
import { notifyUsers, retractNotifications } from '../notifications/service';
import { createOnce } from '../submissions/service';
import { buildNoticePublished, getNoticePath, type PublishedNotice } from './messages';
import {
  countBuildings,
  deleteNoticeReads,
  findStaffNotice,
  insertNotice,
  lockPublishedNotice,
  type NoticeKey,
  updateNotice,
} from './staff-repository';

type NoticeContext = Context<'database' | 'clock' | 'realtimeBus'>;

async function requireOwnBuildings(
  { database }: NoticeContext,
  { compoundId, buildingIds }: PublishedNotice,
): Promise<void> {
  if ((await countBuildings(database, compoundId, buildingIds)) !== buildingIds.length) {
    throw new ApiError(
      'invalidRequest',
      `buildingIds must be distinct buildings of compound ${compoundId}`,
    );
  }
}

async function notifyAudience(transaction: NoticeContext, notice: PublishedNotice): Promise<void> {
  const userIds = await listAudienceUserIds(transaction.database, notice, transaction.clock.now());
  await notifyUsers(transaction, userIds, buildNoticePublished(notice));
}

/** Retracts the notification from removed buildings, and notifies the residents of added ones. */
async function updateAudience(
  transaction: NoticeContext,
  notice: PublishedNotice,
  formerAudience: Audience,
): Promise<void> {
  if (isDeepStrictEqual(notice.buildingIds, formerAudience.buildingIds)) return;
  const { database, clock } = transaction;
  const notification = buildNoticePublished(notice);
  const formerUserIds = new Set(await listAudienceUserIds(database, formerAudience, clock.now()));
  const userIds = await listAudienceUserIds(database, notice, clock.now());
  const addedUserIds = userIds.filter((userId) => !formerUserIds.has(userId));

  await deleteOtherRecipients(database, notification.path, userIds);
  await notifyUsers(transaction, addedUserIds, notification);
}

export async function getStaffNotice(
  { database, clock }: NoticeContext,
  key: NoticeKey,
): Promise<z.output<typeof staffNoticeDetailSchema>> {
  const notice = requireFound(await findStaffNotice(database, key), key);
  const audience = { compoundId: key.compoundId, buildingIds: notice.buildingIds };
  return { ...notice, audienceCount: await countAudience(database, audience, clock.now()) };
}

export function publishNotice(
  context: NoticeContext,
  staff: Actor,
  newNotice: z.output<typeof newNoticeSchema>,
): Promise<{ id: string }> {
  const { requestId, ...content } = newNotice;
  const { compoundId } = staff;

  return createOnce(context, staff, newNotice, async (transaction, id) => {
    const { database, clock } = transaction;
    const notice = { ...content, id, compoundId };
    await requireOwnBuildings(transaction, notice);
    await insertNotice(database, { ...notice, publishedAt: clock.now() });
    await notifyAudience(transaction, notice);
    const staffUserIds = await listStaffUserIds(database, compoundId, ['customerService']);
    publishDataChanged(transaction, staffUserIds, ['notices']);
  });
}

export function editNotice(
  context: NoticeContext,
  key: NoticeKey,
  { shouldNotifyAgain, ...content }: NoticeEdit,
): Promise<void> {
  const { compoundId, noticeId } = key;
  const notice = { ...content, id: noticeId, compoundId };

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const formerAudience = requireFound(await lockPublishedNotice(database, key), key);
    await requireOwnBuildings(transaction, notice);
    await updateNotice(database, noticeId, content);

    if (shouldNotifyAgain) {
      await deleteNoticeReads(database, noticeId);
      await updateNotice(database, noticeId, { readCount: 0, publishedAt: clock.now() });
      await retractNotifications(transaction, getNoticePath(noticeId));
      await notifyAudience(transaction, notice);
    } else {
      await replaceNotificationContent(database, buildNoticePublished(notice));
      await updateAudience(transaction, notice, formerAudience);
    }
    publishToCompound(transaction, compoundId, 'notices');
  });
}

export function withdrawNotice(context: NoticeContext, key: NoticeKey): Promise<void> {
  return runTransaction(context, async (transaction) => {
    requireFound(await lockPublishedNotice(transaction.database, key), key);
    await updateNotice(transaction.database, key.noticeId, { isWithdrawn: true, isPinned: false });
    await retractNotifications(transaction, getNoticePath(key.noticeId));
    publishToCompound(transaction, key.compoundId, 'notices', 'notifications');
  });
}
