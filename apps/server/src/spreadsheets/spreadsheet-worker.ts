import type { ImportKind } from '@homeward/contracts/imports';
import { Piscina } from 'piscina';
import { z } from 'zod';
import { ApiError } from '../http/api-error';
import type { ValuesByKind } from './formats';
import type { TableRecord } from './read-table';
import type * as tasks from './tasks';
import type { ExportedCell } from './write-workbook';

const MAX_HEAP_MEGABYTES = 512;
const TASK_TIMEOUT_MS = 60_000;
/** Long enough for staff to read a preview before they apply it. */
const IDLE_TIMEOUT_MS = 60_000;

type Tasks = typeof tasks;

const limitErrorSchema = z.union([
  z.object({ code: z.literal('ERR_WORKER_OUT_OF_MEMORY') }),
  z.object({ name: z.literal('AbortError') }),
]);

export type RecordBatch<Kind extends ImportKind> = TableRecord<ValuesByKind[Kind]>[];

export interface BatchedTable<Kind extends ImportKind> extends Omit<
  tasks.SerializedTable,
  'jsonBatches'
> {
  /** It can be iterated once. */
  batches: Iterable<RecordBatch<Kind>>;
}

function* parseBatches<Batch>(jsonBatches: string[]): Iterable<Batch> {
  for (const json of jsonBatches) yield JSON.parse(json) as Batch;
}

/** Reads and writes spreadsheets in one thread, which starts on demand and needs no shutdown. */
export class SpreadsheetWorker {
  private readonly pool = new Piscina({
    filename: new URL('./worker-entry.js', import.meta.url).href,
    execArgv: [],
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });

  async readTable<Kind extends ImportKind>(kind: Kind, file: Buffer): Promise<BatchedTable<Kind>> {
    const { jsonBatches, ...table } = await this.runTask('runReadTask', { kind, file });
    return { ...table, batches: parseBatches(jsonBatches) };
  }

  /** Returns an XLSX file with one sheet. */
  async writeWorkbook(
    rowBatches: Iterable<ExportedCell[][]> | AsyncIterable<ExportedCell[][]>,
  ): Promise<Buffer> {
    const jsonBatches: string[] = [];
    for await (const rows of rowBatches) jsonBatches.push(JSON.stringify(rows));
    return Buffer.from(await this.runTask('runWriteTask', jsonBatches));
  }

  private async runTask<Name extends keyof Tasks>(
    taskName: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<ReturnType<Tasks[Name]>> {
    try {
      const signal = AbortSignal.timeout(TASK_TIMEOUT_MS);
      return (await this.pool.run({ taskName, input }, { signal })) as ReturnType<Tasks[Name]>;
    } catch (error) {
      if (!limitErrorSchema.safeParse(error).success) throw error;
      throw new ApiError(
        'spreadsheetTooLarge',
        `${taskName} exceeded ${MAX_HEAP_MEGABYTES} MB or ${TASK_TIMEOUT_MS} ms`,
      );
    }
  }
}
