import { z } from 'zod';
import { bindingParamsSchema } from '../bindings';
import {
  createLineSchema,
  createParagraphSchema,
  idSchema,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { compoundParamsSchema } from '../compounds';

export { rankedPageQuerySchema as noticeQuerySchema } from '../common/ranked-pagination';

export const MAX_NOTICE_TITLE_LENGTH = 60;
export const MAX_NOTICE_BODY_LENGTH = 3000;
const MAX_BUILDING_COUNT = 500;

export const noticeCategorySchema = z.enum(['general', 'water', 'power', 'elevator', 'safety']);
export type NoticeCategory = z.infer<typeof noticeCategorySchema>;

export const ownNoticeParamsSchema = bindingParamsSchema.extend({ noticeId: idSchema });
export const staffNoticeParamsSchema = compoundParamsSchema.extend({ noticeId: idSchema });

export const noticeContentSchema = z.object({
  category: noticeCategorySchema,
  title: createLineSchema(MAX_NOTICE_TITLE_LENGTH),
  body: createParagraphSchema(MAX_NOTICE_BODY_LENGTH),
  isPinned: z.boolean(),
  /** Empty for the whole compound. */
  buildingIds: z.array(idSchema).max(MAX_BUILDING_COUNT),
});
export type NoticeContent = z.output<typeof noticeContentSchema>;

export const newNoticeSchema = noticeContentSchema.extend({ requestId: requestIdSchema });

export const noticeEditSchema = noticeContentSchema.extend({
  /** Notifies the whole audience, and makes the notice unread again. */
  shouldNotifyAgain: z.boolean(),
});
export type NoticeEdit = z.output<typeof noticeEditSchema>;

const noticeSummarySchema = z.object({
  id: idSchema,
  category: noticeCategorySchema,
  title: z.string(),
  isPinned: z.boolean(),
  /** Empty for the whole compound. */
  buildingNames: z.array(z.string()),
  publishedAt: timestampSchema,
});
export type NoticeSummary = z.input<typeof noticeSummarySchema>;

export const noticeSchema = noticeSummarySchema.extend({ isUnread: z.boolean() });
export type Notice = z.input<typeof noticeSchema>;

export const noticeDetailSchema = noticeSchema.extend({ body: z.string() });
export type NoticeDetail = z.input<typeof noticeDetailSchema>;

export const staffNoticeSchema = noticeSummarySchema.extend({
  isWithdrawn: z.boolean(),
  readCount: z.int(),
});
export type StaffNotice = z.input<typeof staffNoticeSchema>;

export const staffNoticeDetailSchema = staffNoticeSchema.extend({
  body: z.string(),
  buildingIds: z.array(idSchema),
  /** The number of active residents to whom the notice is addressed now. */
  audienceCount: z.int(),
});
export type StaffNoticeDetail = z.input<typeof staffNoticeDetailSchema>;
