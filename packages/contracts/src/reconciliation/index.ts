import { z } from 'zod';
import { addressedBillSchema } from '../bills';
import { calendarDateSchema, idSchema, pageQuerySchema } from '../common';
import { compoundParamsSchema } from '../compounds';
import { paymentMethodSchema, reasonSchema } from '../ledger';
import { amountMinorSchema } from '../money';

const identifierSchema = z.string().regex(/^[\w.:-]{1,64}$/);

export const confirmationSchema = z.object({
  compoundId: idSchema,
  paymentRef: identifierSchema,
  /** The terminal's own ID for the charge. A retry repeats it. */
  transactionId: identifierSchema,
  status: z.enum(['paid', 'failed']),
  amountMinor: amountMinorSchema,
});
export type Confirmation = z.output<typeof confirmationSchema>;

export const confirmationResponseSchema = z.object({
  result: z.enum(['settled', 'review', 'failed', 'unchanged']),
});
export type ConfirmationResult = z.infer<typeof confirmationResponseSchema>['result'];

export const creditParamsSchema = compoundParamsSchema.extend({ creditId: idSchema });

export const creditQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['waiting', 'archived']).default('waiting'),
});
export type CreditQuery = z.output<typeof creditQuerySchema>;

const reviewReasonSchema = z.enum(['unreferenced', 'partial', 'excess', 'duplicate', 'billVoid']);
export type ReviewReason = z.infer<typeof reviewReasonSchema>;

export const creditSchema = z.object({
  id: idSchema,
  method: paymentMethodSchema,
  amountMinor: z.int(),
  /** The part that is neither applied to a bill nor refunded. */
  unappliedMinor: z.int(),
  receivedDate: calendarDateSchema,
  payerName: z.string(),
  memo: z.string(),
  isArchived: z.boolean(),
  reviewReason: reviewReasonSchema,
});
export type Credit = z.infer<typeof creditSchema>;

/** From the strongest evidence to the weakest. */
export const matchKindSchema = z.enum(['reference', 'residence', 'address', 'payerName', 'amount']);
export type MatchKind = z.infer<typeof matchKindSchema>;

export const creditDetailSchema = creditSchema.extend({
  suggestions: z.array(addressedBillSchema.extend({ matchKind: matchKindSchema })),
});
export type CreditDetail = z.input<typeof creditDetailSchema>;

export const creditApplicationSchema = z.object({ billId: idSchema });

export const creditArchivalSchema = z.object({ isArchived: z.boolean() });

/** `amountMinor` must equal `unappliedMinor`, so that staff refund exactly what they saw. */
export const creditRefundSchema = z.object({
  reason: reasonSchema,
  amountMinor: amountMinorSchema,
});
export type CreditRefund = z.output<typeof creditRefundSchema>;
