import { z } from 'zod';
import {
  createLineSchema,
  idSchema,
  type Localized,
  requestIdSchema,
  timestampSchema,
} from '../common';
import { compoundParamsSchema } from '../compounds';
import { amountMinorSchema } from '../money';

export const MAX_REASON_LENGTH = 100;
const RECEIPT_NUMBER_LENGTH = 8;

export const reasonSchema = createLineSchema(MAX_REASON_LENGTH);

export const counterMethodSchema = z.enum(['cash', 'mobile', 'card']);
export const paymentMethodSchema = z.enum([...counterMethodSchema.options, 'transfer', 'terminal']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

export const PAYMENT_METHOD_NAMES: Record<PaymentMethod, Localized> = {
  cash: { zh: '现金', en: 'Cash' },
  mobile: { zh: '微信/支付宝', en: 'WeChat or Alipay' },
  card: { zh: '刷卡', en: 'Card' },
  transfer: { zh: '银行转账', en: 'Bank transfer' },
  terminal: { zh: '收款终端', en: 'Payment terminal' },
};

export const receiptParamsSchema = compoundParamsSchema.extend({ receiptId: idSchema });

export const receiptSchema = z.object({
  id: idSchema,
  receiptNumber: z.int(),
  amountMinor: z.int(),
  method: paymentMethodSchema,
  /** A page that anyone with the link can open. */
  url: z.string(),
  createdAt: timestampSchema,
  refundReason: z.string().nullable(),
  refundedAt: timestampSchema.nullable(),
});
export type Receipt = z.input<typeof receiptSchema>;

export function formatReceiptNumber(receiptNumber: number): string {
  return String(receiptNumber).padStart(RECEIPT_NUMBER_LENGTH, '0');
}

export const voidRecordSchema = z.object({
  cause: z.enum(['staff', 'orderCancelled', 'orderExpired']),
  /** Null unless `cause` is `staff`. */
  reason: z.string().nullable(),
});
export type VoidRecord = z.infer<typeof voidRecordSchema>;

export const counterPaymentSchema = z.object({
  requestId: requestIdSchema,
  method: counterMethodSchema,
  amountMinor: amountMinorSchema,
});
export type CounterPayment = z.output<typeof counterPaymentSchema>;

export const voidRequestSchema = z.object({
  reason: reasonSchema,
  /** Also voids the bills that were issued with this one and have received no money. */
  includesBatch: z.boolean().default(false),
});
export type VoidRequest = z.output<typeof voidRequestSchema>;

export const receiptRefundSchema = z.object({
  reason: reasonSchema,
  /** Otherwise the refunded amount is due again. */
  shouldVoidBill: z.boolean(),
});
export type ReceiptRefund = z.output<typeof receiptRefundSchema>;
