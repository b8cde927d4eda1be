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
