import { z } from 'zod';
import { createLineSchema, idSchema, reportAs, requestIdSchema } from '../common';
import { compoundParamsSchema } from '../compounds';

const MAX_LABEL_LENGTH = 40;

/** Any number that a phone can dial: a mobile, a landline, or a hotline such as 95598. */
export const dialableNumberSchema = z
  .string()
  .normalize('NFKC')
  // Numbers pasted from a phone's contacts contain invisible direction marks.
  .overwrite((text) => text.replace(/\p{Cf}/gu, '').trim())
  .regex(/^[+(]?\d([ (),-]{0,2}\d){2,23}$/, reportAs('invalidDialableNumber'));

/** In the order of the directory. */
export const phoneCategorySchema = z.enum(['property', 'utilities', 'community', 'services']);
export type PhoneCategory = z.infer<typeof phoneCategorySchema>;

export const phoneEntryParamsSchema = compoundParamsSchema.extend({ entryId: idSchema });

export const phoneEntryContentSchema = z.object({
  category: phoneCategorySchema,
  label: createLineSchema(MAX_LABEL_LENGTH),
  phoneNumber: dialableNumberSchema,
});
export type PhoneEntryContent = z.output<typeof phoneEntryContentSchema>;

export const newPhoneEntrySchema = phoneEntryContentSchema.extend({ requestId: requestIdSchema });

export const phoneEntrySchema = z.object({
  id: idSchema,
  category: phoneCategorySchema,
  label: z.string(),
  phoneNumber: z.string(),
});
export type PhoneEntry = z.input<typeof phoneEntrySchema>;
