import { type ImportProblem, PROBLEM_DESCRIPTIONS } from '@homeward/contracts/imports';

export function printJson(value: object): void {
  console.log(JSON.stringify(value, null, 2));
}

function describeProblem({ cause, rowNumber, columnName, value }: ImportProblem): string {
  const location = [
    rowNumber ? `Row ${rowNumber}` : 'File',
    columnName && `column "${columnName}"`,
    value && `value "${value}"`,
  ];
  return `${location.filter(Boolean).join(', ')}: ${PROBLEM_DESCRIPTIONS[cause].en}`;
}

/** Throws an error with one line per problem. */
export function requireNoProblems(problems: ImportProblem[]): void {
  if (problems.length > 0) throw new Error(problems.map(describeProblem).join('\n'));
}

/** Joins the messages of an error and its causes. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error.cause];
  return [error.message, ...causes.filter(Boolean).map(describeError)].filter(Boolean).join(': ');
}
