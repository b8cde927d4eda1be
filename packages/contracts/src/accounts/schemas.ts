import { z } from 'zod';
import { createLineSchema, idSchema, languageSchema, reportAs } from '../common';
import { verificationCodeSchema } from '../verification-codes';

const MAX_PERSON_NAME_LENGTH = 40;
const MAX_EMAIL_LENGTH = 254;

export const personNameSchema = createLineSchema(MAX_PERSON_NAME_LENGTH);

const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .pipe(z.email(reportAs('invalidEmail')).max(MAX_EMAIL_LENGTH, reportAs('tooLong')));

export const accountSchema = z.object({
  id: idSchema,
  phoneNumber: z.string(),
  displayName: z.string().nullable(),
  email: z.string().nullable(),
  language: languageSchema,
});
export type Account = z.input<typeof accountSchema>;

export const accountUpdateSchema = z
  .object({ displayName: personNameSchema.optional(), language: languageSchema.optional() })
  .refine((update) => Object.keys(update).length > 0, 'displayName or language is required');

export const emailCodeRequestSchema = z.object({ email: emailSchema });

export const emailConfirmationSchema = z.object({
  email: emailSchema,
  verificationCode: verificationCodeSchema,
});
