import { isEventFull } from '@homeward/contracts/posts';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import {
  deleteAttendee,
  deleteExpiredAttendees,
  findAttendee,
  insertAttendee,
} from './attendee-repository';
import { lockPublishedPost } from './repository';
import { getEvent, type PostEvent } from './rules';

type AttendanceContext = Context<'database' | 'clock' | 'realtimeBus'>;

async function lockOpenEvent(
  { database, clock }: AttendanceContext,
  resident: Actor,
  postId: string,
): Promise<PostEvent> {
  const post = await lockPublishedPost(database, resident, postId);
  const event = post && getEvent(post, clock.now());
  if (!event) throw new ApiError('notFound', `No event has postId ${postId}`);
  if (event.hasEnded) throw new ApiError('eventEnded', `Event ${postId} has ended`);
  return event;
}

async function publishAttendanceChanged(
  transaction: AttendanceContext,
  { compoundId, userId }: Actor,
): Promise<void> {
  const staffUserIds = await listStaffUserIds(transaction.database, compoundId, [
    'customerService',
  ]);
  publishDataChanged(transaction, [userId, ...staffUserIds], ['posts']);
}

/** Does nothing for a resident who has already joined, even when the event is full. */
export function joinEvent(
  context: AttendanceContext,
  resident: Actor,
  postId: string,
): Promise<void> {
  const { userId, bindingId } = resident;
  return runTransaction(context, async (transaction) => {
    const event = await lockOpenEvent(transaction, resident, postId);
    // `event.hasJoined` was read before the lock was granted, so it can miss a concurrent join.
    if (await findAttendee(transaction.database, { postId, userId })) return;
    if (isEventFull(event))
      throw new ApiError('eventFull', `Event ${postId} has reached capacity ${event.capacity}`);

    await insertAttendee(transaction.database, { postId, userId, bindingId });
    await publishAttendanceChanged(transaction, resident);
  });
}

/** Frees the capacity that tenants hold in upcoming events after their lease has ended. */
export function removeExpiredAttendees({ database, clock }: AttendanceContext): Promise<void> {
  return deleteExpiredAttendees(database, clock.now());
}

export function leaveEvent(
  context: AttendanceContext,
  resident: Actor,
  postId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockOpenEvent(transaction, resident, postId);
    await deleteAttendee(transaction.database, { postId, userId: resident.userId });
    await publishAttendanceChanged(transaction, resident);
  });
}
