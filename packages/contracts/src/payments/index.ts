import { z } from 'zod';
import { type Localized, timestampSchema } from '../common';

/** A processing payment expires, and an unpaid order is cancelled, after this many days. */
export const PAYMENT_TIMEOUT_DAYS = 7;

const bankAccountSchema = z.object({
  accountName: z.string(),
  bankName: z.string(),
  accountNumber: z.string(),
});
export type BankAccount = z.infer<typeof bankAccountSchema>;

export const TRANSFER_FIELD_NAMES = {
  accountName: { zh: '收款户名', en: 'Payee' },
  accountNumber: { zh: '收款账号', en: 'Account' },
  bankName: { zh: '开户银行', en: 'Bank' },
  amount: { zh: '转账金额', en: 'Amount' },
  paymentRef: { zh: '缴费编号', en: 'Reference' },
} satisfies Record<string, Localized>;

export const processingPaymentSchema = z.object({
  paymentRef: z.string(),
  /** The checkout page, on the server's origin. */
  checkoutPath: z.string(),
  /** Null unless the payment accepts a bank transfer. */
  bankAccount: bankAccountSchema.nullable(),
  createdAt: timestampSchema,
});
export type ProcessingPayment = z.input<typeof processingPaymentSchema>;
