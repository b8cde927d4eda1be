import type { newPostSchema, PostContent } from '@homeward/contracts/posts';
import type { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { notifyUsers } from '../notifications/service';
import { attachPhotos, deletePhotos } from '../photos/service';
import { createOnce } from '../submissions/service';
import { listAttendeeUserIds } from './attendee-repository';
import { buildEventCancelled, buildEventChanged } from './messages';
import { insertPost, lockPublishedPost, updatePost } from './repository';
import { getEvent, hasScheduleChanged, requireValidEdit } from './rules';

type PostContext = Context<'database' | 'clock' | 'realtimeBus'>;

export function publishPost(
  context: PostContext,
  staff: Actor,
  newPost: z.output<typeof newPostSchema>,
): Promise<{ id: string }> {
  const { content } = newPost;
  const { compoundId, userId } = staff;

  return createOnce(context, staff, newPost, async (transaction, id) => {
    const publishedAt = transaction.clock.now();
    if (content.coverPhotoId) await attachPhotos(transaction, userId, [content.coverPhotoId]);
    await insertPost(transaction.database, { ...content, id, compoundId, publishedAt });
    publishToCompound(transaction, compoundId, 'posts');
  });
}

/** Notifies an event's attendees when its time or venue changes. */
export function editPost(
  context: PostContext,
  staff: Actor,
  postId: string,
  content: PostContent,
): Promise<void> {
  const { compoundId, userId } = staff;

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const post = requireFound(await lockPublishedPost(database, staff, postId), { postId });
    requireValidEdit(post, content);

    const hasCoverChanged = content.coverPhotoId !== post.coverPhotoId;
    if (hasCoverChanged && content.coverPhotoId)
      await attachPhotos(transaction, userId, [content.coverPhotoId]);
    await updatePost(database, postId, content);
    if (hasCoverChanged && post.coverPhotoId) await deletePhotos(transaction, [post.coverPhotoId]);

    if (hasScheduleChanged(getEvent(post, clock.now()), content)) {
      const notification = buildEventChanged(compoundId, postId, content.title);
      await notifyUsers(transaction, await listAttendeeUserIds(database, postId), notification);
    }
    publishToCompound(transaction, compoundId, 'posts');
  });
}

/** Notifies the attendees of an event that has not ended. */
export function withdrawPost(context: PostContext, staff: Actor, postId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const post = requireFound(await lockPublishedPost(database, staff, postId), { postId });
    await updatePost(database, postId, { isWithdrawn: true });

    const event = getEvent(post, clock.now());
    if (event && !event.hasEnded) {
      const notification = buildEventCancelled(staff.compoundId, post.title);
      await notifyUsers(transaction, await listAttendeeUserIds(database, postId), notification);
    }
    publishToCompound(transaction, staff.compoundId, 'posts');
  });
}
