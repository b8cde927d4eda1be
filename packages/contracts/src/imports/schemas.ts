import { z } from 'zod';
import { languageSchema } from '../common';
import { importProblemSchema } from './problems';

export const MAX_SPREADSHEET_BYTES = 20 * 1024 * 1024;
export const MAX_SPREADSHEET_ROW_COUNT = 50_000;
export const MAX_REPORTED_PROBLEM_COUNT = 200;
export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** Each has its routes at `/compounds/{compoundId}/imports/<kind>`. */
export type ImportKind = 'bills' | 'statement' | 'roster';

export const importQuerySchema = z.object({
  mode: z.enum(['preview', 'apply']).default('preview'),
});
export type ImportMode = z.output<typeof importQuerySchema>['mode'];

export const templateQuerySchema = z.object({ language: languageSchema.default('zh') });

export const rowOutcomeSchema = z.enum(['added', 'updated', 'settled', 'review', 'unchanged']);
export type RowOutcome = z.infer<typeof rowOutcomeSchema>;

const importedRowSchema = z.object({
  rowNumber: z.int(),
  outcome: rowOutcomeSchema,
  title: z.string(),
  description: z.string(),
  /** Absent where the rows are not about money. */
  amountMinor: z.int().optional(),
});
export type ImportedRow = z.infer<typeof importedRowSchema>;

export const importReportSchema = z.object({
  /** False for a preview, and for a file with any problem. */
  isApplied: z.boolean(),
  problemCount: z.int(),
  problems: z.array(importProblemSchema),
  outcomes: z.array(
    z.object({ outcome: rowOutcomeSchema, rowCount: z.int(), totalMinor: z.int() }),
  ),
  firstRows: z.array(importedRowSchema),
});
export type ImportReport = z.infer<typeof importReportSchema>;

/** `rowCount` is 0 until the file has been read. */
export const importProgressSchema = z.object({ processedRowCount: z.int(), rowCount: z.int() });
export type ImportProgress = z.infer<typeof importProgressSchema>;
