import { z } from 'zod';
import {
  calendarDateSchema,
  dateOrderCheck,
  idSchema,
  languageSchema,
  type Localized,
} from '../common';
import { monthlyTotalSchema } from '../money';

const collectionTotalsSchema = z.object({
  billedMinor: z.int(),
  paidMinor: z.int(),
  overdueMinor: z.int(),
  overdueResidenceCount: z.int(),
});
export type CollectionTotals = z.infer<typeof collectionTotalsSchema>;

export const collectionReportSchema = z.object({
  hasBankAccount: z.boolean(),
  totals: collectionTotalsSchema,
  buildings: z.array(collectionTotalsSchema.extend({ id: idSchema, name: z.string() })),
  paidByMonth: z.array(monthlyTotalSchema),
});
export type CollectionReport = z.infer<typeof collectionReportSchema>;

/** Rounds down, so that `100%` means that nothing is due. */
export function formatCollectionRate({ billedMinor, paidMinor }: CollectionTotals): string {
  return billedMinor === 0 ? '–' : `${Math.floor((paidMinor * 1000) / billedMinor) / 10}%`;
}

export const exportKindSchema = z.enum(['bills', 'arrears', 'receipts', 'credits']);
export type ExportKind = z.infer<typeof exportKindSchema>;

export const EXPORT_NAMES: Record<ExportKind, Localized> = {
  bills: { zh: '账单明细', en: 'Bills' },
  arrears: { zh: '欠费清单', en: 'Arrears' },
  receipts: { zh: '收据台账', en: 'Receipts' },
  credits: { zh: '到账流水', en: 'Money received' },
};

export const exportSelectionSchema = z
  .object({ kind: exportKindSchema, startDate: calendarDateSchema, endDate: calendarDateSchema })
  .check(dateOrderCheck);
export type ExportSelection = z.output<typeof exportSelectionSchema>;

export const exportQuerySchema = exportSelectionSchema.safeExtend({
  language: languageSchema.default('zh'),
});
