import {
  bankAccountUpdateSchema,
  type CompoundSettings,
  compoundSettingsSchema,
} from '@homeward/contracts/compound-settings';
import type { BankAccount } from '@homeward/contracts/payments';
import { z } from 'zod';

export type SettingsFormValues = Omit<CompoundSettings, 'bankAccount'> &
  BankAccount & { acceptsTransfers: boolean };

const EMPTY_BANK_ACCOUNT: BankAccount = { accountName: '', bankName: '', accountNumber: '' };

const commonFieldsSchema = compoundSettingsSchema
  .omit({ bankAccount: true })
  .extend({ accountName: z.string(), bankName: z.string(), accountNumber: z.string() });

/** Validates the bank account only while `acceptsTransfers` is on. */
export const settingsFormSchema: z.ZodType<CompoundSettings, SettingsFormValues> = z
  .discriminatedUnion('acceptsTransfers', [
    commonFieldsSchema.extend({ acceptsTransfers: z.literal(false) }),
    commonFieldsSchema.extend({
      acceptsTransfers: z.literal(true),
      ...bankAccountUpdateSchema.shape,
    }),
  ])
  .transform(({ acceptsTransfers, accountName, bankName, accountNumber, ...settings }) => ({
    ...settings,
    bankAccount: acceptsTransfers ? { accountName, bankName, accountNumber } : null,
  }));

export function toSettingsFormValues({
  bankAccount,
  ...settings
}: CompoundSettings): SettingsFormValues {
  return {
    ...settings,
    ...EMPTY_BANK_ACCOUNT,
    ...bankAccount,
    acceptsTransfers: bankAccount !== null,
  };
}
