import { z } from 'zod';
import { bindingParamsSchema } from '../bindings';
import {
  calendarDateSchema,
  idSchema,
  type Localized,
  pageQuerySchema,
  searchTextSchema,
  timestampSchema,
} from '../common';
import { addressSchema, compoundParamsSchema } from '../compounds';
import { receiptSchema, voidRecordSchema } from '../ledger';
import { monthlyTotalSchema } from '../money';
import { processingPaymentSchema } from '../payments';

const billStatusSchema = z.enum(['unpaid', 'processing', 'failed', 'paid', 'void']);
export type BillStatus = z.infer<typeof billStatusSchema>;

export const BILL_STATUS_NAMES: Record<BillStatus, Localized> = {
  unpaid: { zh: '待缴', en: 'Unpaid' },
  processing: { zh: '等待到账', en: 'Processing' },
  failed: { zh: '支付失败', en: 'Payment failed' },
  paid: { zh: '已缴清', en: 'Paid' },
  void: { zh: '已作废', en: 'Void' },
};

/** Shared by the app, the receipt page and the spreadsheets. */
export const BILL_FIELD_NAMES = {
  address: { zh: '房屋', en: 'Home' },
  item: { zh: '收费项目', en: 'Item' },
  period: { zh: '账期', en: 'Period' },
  amount: { zh: '金额', en: 'Amount' },
  dueDate: { zh: '缴费截止日', en: 'Due date' },
  receiptNumber: { zh: '收据编号', en: 'Receipt no.' },
  method: { zh: '付款方式', en: 'Paid by' },
  confirmedAt: { zh: '入账时间', en: 'Confirmed' },
} satisfies Record<string, Localized>;

export const ownBillParamsSchema = bindingParamsSchema.extend({ billId: idSchema });
export const staffBillParamsSchema = compoundParamsSchema.extend({ billId: idSchema });

const billFilterSchema = z.enum(['unpaid', 'overdue', 'paid', 'all']);
export type BillFilter = z.infer<typeof billFilterSchema>;

export const ownBillQuerySchema = pageQuerySchema.extend({
  filter: billFilterSchema.default('unpaid'),
});

export const staffBillQuerySchema = ownBillQuerySchema.extend({
  buildingId: idSchema.optional(),
  residenceId: idSchema.optional(),
  /** An address, a room number, a payment reference or part of an item. */
  search: searchTextSchema.optional(),
});
export type BillQuery = z.output<typeof staffBillQuerySchema>;

export const billSchema = z.object({
  id: idSchema,
  item: z.string(),
  /** Null for a shop order's bill. */
  period: z.string().nullable(),
  amountMinor: z.int(),
  /** What remains to be paid. It is 0 for a paid or void bill. */
  dueMinor: z.int(),
  currency: z.string(),
  dueDate: calendarDateSchema,
  overdueDayCount: z.int(),
  status: billStatusSchema,
  /** When the bill was paid in full or voided. */
  closedAt: timestampSchema.nullable(),
});
export type Bill = z.input<typeof billSchema>;

/** `address` is null for an order whose buyer has deleted the account. */
export const addressedBillSchema = billSchema.extend({ address: addressSchema.nullable() });
export type AddressedBill = z.input<typeof addressedBillSchema>;

export const billDetailSchema = addressedBillSchema.extend({
  issuedAt: timestampSchema,
  orderId: idSchema.nullable(),
  hasBankAccount: z.boolean(),
  payment: processingPaymentSchema.nullable(),
  receipts: z.array(receiptSchema),
  voidRecord: voidRecordSchema.nullable(),
});
export type BillDetail = z.input<typeof billDetailSchema>;

export const staffBillDetailSchema = billDetailSchema.extend({
  /** The other bills that `includesBatch` would void. */
  voidableSiblingCount: z.int(),
  owners: z.array(z.object({ name: z.string(), phoneNumber: z.string().nullable() })),
});
export type StaffBillDetail = z.input<typeof staffBillDetailSchema>;

export const billSummarySchema = z.object({
  dueMinor: z.int(),
  billCount: z.int(),
  overdueCount: z.int(),
  earliestDueDate: calendarDateSchema.nullable(),
  paidByMonth: z.array(monthlyTotalSchema),
});
export type BillSummary = z.infer<typeof billSummarySchema>;

/** One unpaid bill, or else the overdue bills of a building or of the compound. */
export const reminderScopeSchema = z.object({ billId: idSchema, buildingId: idSchema }).partial();
export type ReminderScope = z.infer<typeof reminderScopeSchema>;

/** Both count residences. In an unreachable one, no user of the app can pay. */
export const reminderResultSchema = z.object({ remindedCount: z.int(), unreachableCount: z.int() });
export type ReminderResult = z.infer<typeof reminderResultSchema>;
