import { z } from 'zod';
import { idSchema, reportAs, timestampSchema } from '../common';
import { addressSchema } from '../compounds';

const CHECK_CHARACTERS = '10X98765432';
const ID_CARD_PATTERN = /^\d{6}(18|19|20)\d\d(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])\d{3}[\dX]$/;

function normalizeCardNumber(text: string): string {
  return text.normalize('NFKC').replace(/[\s-]/g, '').toUpperCase();
}

/** GB 11643: the last character is the ISO 7064 MOD 11-2 checksum of the first 17 digits. */
function isValidIdCardNumber(cardNumber: string): boolean {
  const remainder = Array.from(cardNumber.slice(0, -1)).reduce(
    (sum, digit) => ((sum + Number(digit)) * 2) % 11,
    0,
  );
  return ID_CARD_PATTERN.test(cardNumber) && cardNumber.at(-1) === CHECK_CHARACTERS[remainder];
}

export const idCardNumberSchema = z
  .string()
  .overwrite(normalizeCardNumber)
  .refine(isValidIdCardNumber, reportAs('invalidIdCardNumber'));

/** What a card reader types: an ID card's number or a key fob's serial number. */
export const cardNumberSchema = z
  .string()
  .overwrite(normalizeCardNumber)
  .regex(/^[0-9A-FX]{6,32}$/, reportAs('invalidCardNumber'));

export const cardSchema = z.object({
  id: idSchema,
  kind: z.enum(['idCard', 'fob']),
  lastFourCharacters: z.string(),
  isVerified: z.boolean(),
  /** The holder's own switch. */
  isAllowed: z.boolean(),
});
export type AccessCard = z.input<typeof cardSchema>;

/** An ID card that waits for staff. */
export const cardVerificationSchema = cardSchema
  .pick({ id: true, lastFourCharacters: true })
  .extend({
    displayName: z.string().nullable(),
    address: addressSchema,
    createdAt: timestampSchema,
  });
export type CardVerification = z.input<typeof cardVerificationSchema>;

export const cardDecisionSchema = z.object({ decision: z.enum(['approve', 'reject']) });
export type CardDecision = z.infer<typeof cardDecisionSchema>['decision'];
