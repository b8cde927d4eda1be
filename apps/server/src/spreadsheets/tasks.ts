// Runs in the worker thread. Rows cross the thread boundary as one JSON text per batch, so that the
// main thread never converts a whole table at once.
import { type ImportKind, MAX_REPORTED_PROBLEM_COUNT } from '@homeward/contracts/imports';
import { splitIntoBatches } from '../batches';
import { TABLE_FORMATS } from './formats';
import { readTable, type Table } from './read-table';
import { type ExportedCell, writeWorkbook } from './write-workbook';

export interface SerializedTable extends Omit<Table<unknown>, 'records'> {
  recordCount: number;
  problemCount: number;
  jsonBatches: string[];
}

export function runReadTask({
  kind,
  file,
}: {
  kind: ImportKind;
  file: Uint8Array;
}): SerializedTable {
  const { records, problems, columnNames } = readTable<unknown>(
    TABLE_FORMATS[kind],
    Buffer.from(file),
  );
  return {
    columnNames,
    recordCount: records.length,
    problemCount: problems.length,
    problems: problems.slice(0, MAX_REPORTED_PROBLEM_COUNT),
    jsonBatches: splitIntoBatches(records).map((batch) => JSON.stringify(batch)),
  };
}

export function runWriteTask(jsonBatches: string[]): Uint8Array {
  return writeWorkbook(jsonBatches.flatMap((json) => JSON.parse(json) as ExportedCell[][]));
}
