import { z } from 'zod';
import { phoneNumberSchema } from '../accounts';
import { createLineSchema, idSchema, languageSchema, timestampSchema } from '../common';
import { verificationCodeSchema } from '../verification-codes';

const MAX_DEVICE_NAME_LENGTH = 200;

export const signInCodeRequestSchema = z.object({
  phoneNumber: phoneNumberSchema,
  /** `default` prefers the account's verified email; `phone` always uses the carrier's address. */
  channel: z.enum(['default', 'phone']).default('default'),
  language: languageSchema.default('zh'),
});

export const signInRequestSchema = z.object({
  phoneNumber: phoneNumberSchema,
  signInCode: verificationCodeSchema,
  deviceName: createLineSchema(MAX_DEVICE_NAME_LENGTH).nullish(),
  language: languageSchema.optional(),
});

export const signInResponseSchema = z.object({ sessionToken: z.string() });

export const sessionSchema = z.object({
  id: idSchema,
  deviceName: z.string().nullable(),
  isCurrent: z.boolean(),
  createdAt: timestampSchema,
  lastUsedAt: timestampSchema,
});
export type Session = z.input<typeof sessionSchema>;
