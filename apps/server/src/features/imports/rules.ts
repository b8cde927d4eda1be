import {
  type ImportReport,
  MAX_REPORTED_PROBLEM_COUNT,
  rowOutcomeSchema,
} from '@homeward/contracts/imports';
import type { ImportResult } from './importer';

const PREVIEWED_ROW_COUNT = 20;

/** Combines the problems that the reader found with the importer's result. */
export function summarizeImport(
  table: Pick<ImportReport, 'problems' | 'problemCount'>,
  { rows, problems }: ImportResult,
): Omit<ImportReport, 'isApplied'> {
  const outcomes = rowOutcomeSchema.options.map((outcome) => {
    const matchingRows = rows.filter((row) => row.outcome === outcome);
    const totalMinor = matchingRows.reduce((total, row) => total + (row.amountMinor ?? 0), 0);
    return { outcome, rowCount: matchingRows.length, totalMinor };
  });

  return {
    problemCount: table.problemCount + problems.length,
    problems: [...table.problems, ...problems]
      .sort((first, second) => (first.rowNumber ?? 0) - (second.rowNumber ?? 0))
      .slice(0, MAX_REPORTED_PROBLEM_COUNT),
    outcomes: outcomes.filter(({ rowCount }) => rowCount > 0),
    // Rows that overwrite stored values come first, so that the preview shows them.
    firstRows: [
      ...rows.filter(({ outcome }) => outcome === 'updated'),
      ...rows.filter(({ outcome }) => outcome !== 'updated'),
    ].slice(0, PREVIEWED_ROW_COUNT),
  };
}
