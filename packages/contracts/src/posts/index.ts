import { z } from 'zod';
import { bindingParamsSchema } from '../bindings';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  reportAs,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { rankedPageQuerySchema } from '../common/ranked-pagination';
import { selectedTimeSchema } from '../common/selected-time';
import { addressSchema, compoundParamsSchema } from '../compounds';
import { dialableNumberSchema } from '../phones';

export const MAX_POST_TITLE_LENGTH = 60;
export const MAX_POST_BODY_LENGTH = 5000;
const MAX_VENUE_LENGTH = 60;
const MAX_CAPACITY = 10_000;

export const postKindSchema = z.enum(['news', 'service', 'event']);
export type PostKind = z.infer<typeof postKindSchema>;

export const ownPostParamsSchema = bindingParamsSchema.extend({ postId: idSchema });
export const staffPostParamsSchema = compoundParamsSchema.extend({ postId: idSchema });

export const postQuerySchema = rankedPageQuerySchema.extend({ kind: postKindSchema });
export type PostQuery = z.output<typeof postQuerySchema>;

const articleSchema = z.object({
  title: createLineSchema(MAX_POST_TITLE_LENGTH),
  body: createParagraphSchema(MAX_POST_BODY_LENGTH),
  coverPhotoId: idSchema.nullable().default(null),
});

const invalidCapacity = reportAs('invalidCapacity');

export const postContentSchema = z.discriminatedUnion('kind', [
  articleSchema.extend({ kind: z.literal('news') }),
  articleSchema.extend({ kind: z.literal('service'), phoneNumber: dialableNumberSchema }),
  articleSchema
    .extend({
      kind: z.literal('event'),
      startsAt: selectedTimeSchema,
      endsAt: selectedTimeSchema,
      venue: createLineSchema(MAX_VENUE_LENGTH),
      /** Null for no limit. */
      capacity: z
        .int(invalidCapacity)
        .min(1, invalidCapacity)
        .max(MAX_CAPACITY, invalidCapacity)
        .nullable(),
    })
    .refine(({ startsAt, endsAt }) => Date.parse(endsAt) > Date.parse(startsAt), {
      ...reportAs('endBeforeStart'),
      path: ['endsAt'],
    }),
]);
export type PostContent = z.output<typeof postContentSchema>;

export const newPostSchema = z.object({ requestId: requestIdSchema, content: postContentSchema });

const eventSchema = z.object({
  startsAt: timestampSchema,
  endsAt: timestampSchema,
  venue: z.string(),
  capacity: z.int().nullable(),
  attendeeCount: z.int(),
  hasJoined: z.boolean(),
  hasEnded: z.boolean(),
});
export type PostEvent = z.input<typeof eventSchema>;

export function isEventFull({
  capacity,
  attendeeCount,
}: Pick<PostEvent, 'capacity' | 'attendeeCount'>): boolean {
  return capacity !== null && attendeeCount >= capacity;
}

export const postSchema = z.object({
  id: idSchema,
  kind: postKindSchema,
  title: z.string(),
  /** The start of the body. */
  excerpt: z.string(),
  coverPhotoId: idSchema.nullable(),
  /** Null unless `kind` is `service`. */
  phoneNumber: z.string().nullable(),
  /** Null unless `kind` is `event`. */
  event: eventSchema.nullable(),
  isWithdrawn: z.boolean(),
  publishedAt: timestampSchema,
});
export type Post = z.input<typeof postSchema>;

export const postDetailSchema = postSchema.extend({ body: z.string() });
export type PostDetail = z.input<typeof postDetailSchema>;

export const attendeeSchema = z.object({
  id: idSchema,
  displayName: z.string().nullable(),
  phoneNumber: z.string(),
  address: addressSchema,
});
export type Attendee = z.input<typeof attendeeSchema>;
