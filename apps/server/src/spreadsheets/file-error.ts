import type { ImportProblem } from '@homeward/contracts/imports';

/** Problems that prevent reading any row. */
export class FileError extends Error {
  readonly problems: ImportProblem[];

  constructor(...problems: ImportProblem[]) {
    super(`The spreadsheet cannot be read: ${JSON.stringify(problems)}`);
    this.problems = problems;
  }
}
