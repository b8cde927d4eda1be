import { z } from 'zod';
import { personNameSchema, phoneNumberSchema } from '../accounts';
import { cardNumberSchema } from '../cards';
import {
  calendarDateSchema,
  createParagraphSchema,
  dateOrderCheck,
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
  photoId: idSchema.nullable(),
  startDate: calendarDateSchema.nullable(),
  doors: z.array(z.object({ id: idSchema, name: z.string() })),
  /** The page with the QR code of an allowed person who has no card. */
  passUrl: z.string().nullable(),
  authorName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type PersonEntryDetail = z.input<typeof personEntryDetailSchema>;

/** The block-list entry whose photo a face resembles. */
export const blockListMatchSchema = z.object({
  entryId: idSchema,
  photoId: idSchema,
  name: z.string(),
  note: z.string(),
});
export type BlockListMatch = z.infer<typeof blockListMatchSchema>;

export const personFieldsSchema = z.object({
  name: personNameSchema,
  note: createParagraphSchema(MAX_PERSON_NOTE_LENGTH),
  phoneNumber: phoneNumberSchema.optional(),
  cardNumber: cardNumberSchema.optional(),
  /** A photo neither opens nor locks a door. On the block list, a match alerts staff. */
  photoId: idSchema.optional(),
});

/** A name alone matches nobody. A form holds its photo differently, so it supplies `hasPhoto`. */
export function createIdentifierCheck<Entry extends { phoneNumber?: string; cardNumber?: string }>(
  hasPhoto: (entry: Entry) => boolean,
): z.core.$ZodCheck<Entry> {
  return z.refine<Entry>(
    (entry) => entry.phoneNumber !== undefined || entry.cardNumber !== undefined || hasPhoto(entry),
    { ...reportAs('identifierRequired'), path: ['phoneNumber'] },
  );
}

export const blockEntrySchema = personFieldsSchema
  .extend({ endDate: calendarDateSchema.optional() })
  .check(createIdentifierCheck(({ photoId }) => photoId !== undefined));
export type BlockEntry = z.output<typeof blockEntrySchema>;

export const allowanceSchema = z.object({
  startDate: calendarDateSchema,
  endDate: calendarDateSchema,
  doorIds: requiredDoorIdsSchema,
});

/** In an update, an absent `cardNumber` keeps the card, and an absent `photoId` deletes the photo. */
export const allowEntrySchema = personFieldsSchema
  .extend(allowanceSchema.shape)
  .check(dateOrderCheck);
export type AllowEntry = z.output<typeof allowEntrySchema>;
