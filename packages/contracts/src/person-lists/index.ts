import { z } from 'zod';
import { personNameSchema, phoneNumberSchema } from '../accounts';
import { cardNumberSchema } from '../cards';
import {
  calendarDateSchema,
  createParagraphSchema,
  idSchema,
  pageQuerySchema,
  reportAs,
  timestampSchema,
} from '../common';
import { requiredDoorIdsSchema } from '../doors';

export const MAX_PERSON_NOTE_LENGTH = 200;

const personListSchema = z.enum(['allow', 'block']);
export type PersonList = z.infer<typeof personListSchema>;

export const personListQuerySchema = pageQuerySchema.extend({ list: personListSchema });

export const personEntryParamsSchema = z.object({ compoundId: idSchema, entryId: idSchema });

export const personEntrySchema = z.object({
  id: idSchema,
  list: personListSchema,
  name: z.string(),
  /** The reason for a block, or the purpose of an allowed person's visits. */
  note: z.string(),
  endDate: calendarDateSchema.nullable(),
  isExpired: z.boolean(),
});
export type PersonEntry = z.input<typeof personEntrySchema>;

export const personEntryDetailSchema = personEntrySchema.extend({
  phoneNumber: z.string().nullable(),
  cardLastFourCharacters: z.string().nullable(),
  startDate: calendarDateSchema.nullable(),
  doors: z.array(z.object({ id: idSchema, name: z.string() })),
  /** The page with the QR code of an allowed person who has no card. */
  passUrl: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type PersonEntryDetail = z.input<typeof personEntryDetailSchema>;

export const personFieldsSchema = z.object({
  name: personNameSchema,
  note: createParagraphSchema(MAX_PERSON_NOTE_LENGTH),
  phoneNumber: phoneNumberSchema.optional(),
  cardNumber: cardNumberSchema.optional(),
});

/** A name alone matches nobody. */
export const identifierCheck = z.refine<{ phoneNumber?: string; cardNumber?: string }>(
  ({ phoneNumber, cardNumber }) => phoneNumber !== undefined || cardNumber !== undefined,
  { ...reportAs('identifierRequired'), path: ['phoneNumber'] },
);

export const dateOrderCheck = z.refine<{ startDate: string; endDate: string }>(
  ({ startDate, endDate }) => startDate <= endDate,
  {
    ...reportAs('endBeforeStart'),
    path: ['endDate'],
  },
);

export const blockEntrySchema = personFieldsSchema
  .extend({ endDate: calendarDateSchema.optional() })
  .check(identifierCheck);
export type BlockEntry = z.output<typeof blockEntrySchema>;

export const allowanceSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  doorIds: requiredDoorIdsSchema,
});

/** In an update, an absent `cardNumber` keeps the current credential. */
export const allowEntrySchema = personFieldsSchema
  .extend(allowanceSchema.shape)
  .check(dateOrderCheck);
export type AllowEntry = z.output<typeof allowEntrySchema>;
