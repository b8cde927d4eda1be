import {
  postContentSchema,
  type PostDetail,
  type PostKind,
  postKindSchema,
} from '@homeward/contracts/posts';
import { z } from 'zod';
import { createPhotosSchema, type PhotoSource } from '../photos/photo-source';
import type { ArticleContent } from './post-article';

/** Returns null for no limit, and NaN for text that is not a number. */
function parseCapacity(text: string): number | null {
  return text.trim() === '' ? null : Number(text.normalize('NFKC'));
}

/** Holds the fields of every kind. `postContentSchema` validates and keeps those of `kind`. */
export const postFormSchema = z
  .object({
    kind: postKindSchema,
    title: z.string(),
    body: z.string(),
    phoneNumber: z.string(),
    startsAt: z.string(),
    endsAt: z.string(),
    venue: z.string(),
    capacity: z.string(),
  })
  .transform((values): z.input<typeof postContentSchema> => ({
    ...values,
    capacity: parseCapacity(values.capacity),
  }))
  .pipe(postContentSchema)
  .and(z.object({ covers: createPhotosSchema(1) }));

export type PostFormValues = z.input<typeof postFormSchema>;

export function getInitialValues(
  kind: PostKind,
  post?: PostDetail,
  cover?: PhotoSource,
): PostFormValues {
  return {
    kind,
    title: post?.title ?? '',
    body: post?.body ?? '',
    covers: cover ? [cover] : [],
    phoneNumber: post?.phoneNumber ?? '',
    startsAt: post?.event?.startsAt ?? '',
    endsAt: post?.event?.endsAt ?? '',
    venue: post?.event?.venue ?? '',
    capacity: String(post?.event?.capacity ?? ''),
  };
}

export function toPreview(values: PostFormValues, attendeeCount = 0): ArticleContent {
  const { kind, title, body, phoneNumber, startsAt, endsAt, venue } = values;
  const capacity = parseCapacity(values.capacity) || null;
  const event = {
    startsAt,
    endsAt,
    venue,
    capacity,
    attendeeCount,
    hasJoined: false,
    hasEnded: false,
  };
  return {
    kind,
    title,
    body,
    phoneNumber: phoneNumber || null,
    event: startsAt && endsAt ? event : null,
  };
}
