import { z } from 'zod';
import {
  calendarDateSchema,
  createLineSchema,
  idSchema,
  reportAs,
  requestIdSchema,
  selectedIdSchema,
} from '../common';
import { roomNumberSchema } from '../compounds';
import { amountMinorSchema } from '../money';
import { normalizePeriod } from './periods';

export const MAX_MONTH_COUNT = 24;
const MAX_LABEL_LENGTH = 40;
const MAX_RATE_MINOR = 100_000;

export const billItemSchema = createLineSchema(MAX_LABEL_LENGTH).normalize('NFKC');
export const billPeriodSchema = billItemSchema.overwrite(normalizePeriod);

const billTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('compound') }),
  z.object({
    kind: z.literal('buildings'),
    buildingIds: z.array(idSchema).min(1, reportAs('selectionRequired')),
  }),
  z.object({
    kind: z.literal('residence'),
    unitId: selectedIdSchema,
    roomNumber: roomNumberSchema,
  }),
]);
export type BillTarget = z.output<typeof billTargetSchema>;

const billPricingSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('fixed'), amountMinor: amountMinorSchema }),
  z.object({
    kind: z.literal('area'),
    /** Fen per square meter per month. */
    rateMinor: amountMinorSchema.max(MAX_RATE_MINOR, reportAs('amountTooLarge')),
    monthCount: z.int().min(1).max(MAX_MONTH_COUNT),
  }),
]);
export type BillPricing = z.output<typeof billPricingSchema>;

export const billBatchSchema = z.object({
  item: billItemSchema,
  period: billPeriodSchema,
  dueDate: calendarDateSchema,
  target: billTargetSchema,
  pricing: billPricingSchema,
});
export type BillBatch = z.output<typeof billBatchSchema>;

export const newBillBatchSchema = billBatchSchema.extend({ requestId: requestIdSchema });

export const billBatchPreviewSchema = z.object({
  billCount: z.int(),
  totalMinor: z.int(),
  /** Residences that are skipped because they have a bill for the item and period. */
  alreadyBilledCount: z.int(),
  /** Residences that are skipped because pricing by area needs their floor area. */
  missingAreaCount: z.int(),
});
export type BillBatchPreview = z.infer<typeof billBatchPreviewSchema>;
