import { z } from 'zod';
import { bindingParamsSchema, bindingRoleSchema } from '../bindings';
import {
  createParagraphSchema,
  idSchema,
  pageQuerySchema,
  reportAs,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { rankedPageQuerySchema } from '../common/ranked-pagination';
import { selectedTimeSchema } from '../common/selected-time';
import { addressSchema, compoundParamsSchema } from '../compounds';
import { ticketActionSchema, ticketStatusSchema } from './statuses';

export const MAX_TICKET_TEXT_LENGTH = 500;
export const MAX_TICKET_PHOTO_COUNT = 6;
export const MAX_RATING = 5;

const ticketKindSchema = z.enum(['repair', 'complaint', 'suggestion']);
export type TicketKind = z.infer<typeof ticketKindSchema>;

/** `complaints` includes suggestions. */
const ticketGroupSchema = z.enum(['repairs', 'complaints']);
export type TicketGroup = z.infer<typeof ticketGroupSchema>;

const ticketCategorySchema = z.enum(
  ['plumbing', 'electric', 'publicArea', 'noise', 'cleanliness', 'parking', 'service', 'other'],
  reportAs('selectionRequired'),
);
export type TicketCategory = z.infer<typeof ticketCategorySchema>;

export const ownTicketParamsSchema = bindingParamsSchema.extend({ ticketId: idSchema });
export const staffTicketParamsSchema = compoundParamsSchema.extend({ ticketId: idSchema });

export const ownTicketQuerySchema = pageQuerySchema.extend({
  group: ticketGroupSchema.optional(),
  filter: z.enum(['unfinished', 'finished']).optional(),
});
export type OwnTicketQuery = z.output<typeof ownTicketQuerySchema>;

export const ticketQueueQuerySchema = rankedPageQuerySchema.extend({
  group: ticketGroupSchema.optional(),
  filter: z.enum(['unfinished', 'unassigned', 'assignedToMe', 'finished']).default('unfinished'),
});
export type TicketQueueQuery = z.output<typeof ticketQueueQuerySchema>;

export const ticketReplySchema = z.object({
  requestId: requestIdSchema,
  text: createParagraphSchema(MAX_TICKET_TEXT_LENGTH),
  photoIds: z.array(idSchema).max(MAX_TICKET_PHOTO_COUNT, reportAs('tooManyPhotos')).default([]),
});
export type TicketReply = z.output<typeof ticketReplySchema>;

export const newTicketSchema = ticketReplySchema
  .extend({
    kind: ticketKindSchema,
    category: ticketCategorySchema,
    preferredAt: selectedTimeSchema.nullable().default(null),
    isAnonymous: z.boolean().default(false),
  })
  .refine(
    ({ kind, isAnonymous }) => kind !== 'repair' || !isAnonymous,
    'isAnonymous must be false for kind repair',
  );
export type NewTicket = z.output<typeof newTicketSchema>;

export const ticketAssignmentSchema = z.object({ assigneeBindingId: idSchema });
export const staffTicketActionSchema = z.object({ action: ticketActionSchema });
export const ownTicketActionSchema = z.object({
  action: ticketActionSchema.extract(['close', 'reopen']),
});
export const ticketRatingSchema = z.object({ rating: z.int().min(1).max(MAX_RATING) });

export const ticketSchema = z.object({
  id: idSchema,
  kind: ticketKindSchema,
  category: ticketCategorySchema,
  text: z.string(),
  status: ticketStatusSchema,
  isAnonymous: z.boolean(),
  preferredAt: timestampSchema.nullable(),
  rating: z.int().nullable(),
  createdAt: timestampSchema,
});
export type Ticket = z.input<typeof ticketSchema>;

/** One entry of the timeline. It never names the resident. */
const ticketUpdateSchema = z.object({
  id: idSchema,
  type: z.enum([...ticketActionSchema.options, 'assign', 'reply']),
  isByStaff: z.boolean(),
  /** The assignee for `assign`, and otherwise the staff member who acted. */
  staffName: z.string().nullable(),
  text: z.string().nullable(),
  photoIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type TicketUpdate = z.input<typeof ticketUpdateSchema>;

const ticketHistoryShape = { photoIds: z.array(idSchema), updates: z.array(ticketUpdateSchema) };

export const ticketDetailSchema = ticketSchema.extend(ticketHistoryShape);
export type TicketDetail = z.input<typeof ticketDetailSchema>;

/** `id` is the staff binding's ID. */
export const ticketAssigneeSchema = z.object({ id: idSchema, displayName: z.string().nullable() });
export type TicketAssignee = z.input<typeof ticketAssigneeSchema>;

export const staffTicketSchema = ticketSchema.extend({
  /** Null for an anonymous ticket, and after the author's account is deleted. */
  author: z
    .object({
      displayName: z.string().nullable(),
      phoneNumber: z.string(),
      address: addressSchema,
      role: bindingRoleSchema,
    })
    .nullable(),
  /** Null unless the author is under special care and the ticket is not anonymous. */
  careNote: z.string().nullable(),
  assignee: ticketAssigneeSchema.nullable(),
});
export type StaffTicket = z.input<typeof staffTicketSchema>;

export const staffTicketDetailSchema = staffTicketSchema.extend(ticketHistoryShape);
export type StaffTicketDetail = z.input<typeof staffTicketDetailSchema>;
