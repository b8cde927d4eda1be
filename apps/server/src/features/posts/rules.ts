import type { PostContent, postSchema } from '@homeward/contracts/posts';
import { isEqual } from 'date-fns';
import type { z } from 'zod';
import { ApiError } from '../../http/api-error';
import type { PostRow } from './repository';

export type PostEvent = NonNullable<z.output<typeof postSchema>['event']>;

/** Returns null for a post that is not an event. */
export function getEvent(post: PostRow, now: Date): PostEvent | null {
  const { startsAt, endsAt, venue, capacity, attendeeCount, hasJoined } = post;
  if (!startsAt || !endsAt || !venue) return null;
  return { startsAt, endsAt, venue, capacity, attendeeCount, hasJoined, hasEnded: now >= endsAt };
}

export function requireValidEdit(post: PostRow, content: PostContent): void {
  if (content.kind !== post.kind) {
    throw new ApiError('invalidRequest', `kind must remain ${post.kind}, received ${content.kind}`);
  }
  if (
    content.kind === 'event' &&
    content.capacity !== null &&
    content.capacity < post.attendeeCount
  ) {
    throw new ApiError(
      'capacityBelowAttendeeCount',
      `capacity must be at least ${post.attendeeCount}, received ${content.capacity}`,
    );
  }
}

export function hasScheduleChanged(event: PostEvent | null, content: PostContent): boolean {
  if (!event || content.kind !== 'event') return false;
  return (
    event.venue !== content.venue ||
    !isEqual(event.startsAt, content.startsAt) ||
    !isEqual(event.endsAt, content.endsAt)
  );
}
