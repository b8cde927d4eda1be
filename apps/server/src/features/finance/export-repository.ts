import type { ExportSelection } from '@homeward/contracts/finance';
import { MAX_SPREADSHEET_ROW_COUNT } from '@homeward/contracts/imports';
import type { Credit } from '@homeward/contracts/reconciliation';
import { type SelectQueryBuilder, sql } from 'kysely';
import { splitIntoBatches } from '../../batches';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import { ApiError } from '../../http/api-error';
import {
  type AddressedBillRow,
  BILL_ADDRESS,
  isBillOverdue,
  selectBills,
  sumAmounts,
} from '../bills/columns';
import { type ReceiptRow, selectReceipts } from '../bills/receipt-repository';
import { selectTimeZone } from '../compounds/columns';

export interface ExportScope extends ExportSelection {
  compoundId: string;
  now: Date;
}

export type ExportedReceipt = ReceiptRow & { localTime: string };
export type ExportedCredit = Omit<Credit, 'reviewReason' | 'isArchived'> & {
  refundedMinor: number;
};

/** Reads the IDs first, so that an export beyond the limit is refused before any row is built. */
async function* fetchInBatches<Schema, Table extends keyof Schema, Row>(
  database: Database,
  query: SelectQueryBuilder<Schema, Table, Row>,
  idColumn: string,
): AsyncIterable<Row[]> {
  const id = sql.ref<string>(idColumn);
  const idQuery = query
    .clearSelect()
    .select(id.as('id'))
    .orderBy(id)
    .limit(MAX_SPREADSHEET_ROW_COUNT + 1);
  const { ids } = await database
    .selectNoFrom(sql<string[]>`to_json(array${idQuery})`.as('ids'))
    .executeTakeFirstOrThrow();
  if (ids.length > MAX_SPREADSHEET_ROW_COUNT)
    throw new ApiError(
      'exportTooLarge',
      `An export can have at most ${MAX_SPREADSHEET_ROW_COUNT} rows`,
    );

  for (const batchIds of splitIntoBatches(ids))
    yield await query.where(id, '=', anyId(batchIds)).orderBy(id).execute();
}

/** Arrears are every overdue property bill, whatever the dates of `scope` are. */
export function fetchBills(
  database: Database,
  { kind, compoundId, startDate, endDate, now }: ExportScope,
): AsyncIterable<AddressedBillRow[]> {
  const condition =
    kind === 'arrears'
      ? sql<boolean>`residence_id is not null and ${isBillOverdue(compoundId, now)}`
      : sql<boolean>`due_date between ${startDate} and ${endDate}`;
  const query = selectBills(database, compoundId, now)
    .select(BILL_ADDRESS.as('address'))
    .where(condition);
  return fetchInBatches(database, query, 'bills.id');
}

export function fetchReceipts(
  database: Database,
  { compoundId, startDate, endDate }: ExportScope,
): AsyncIterable<ExportedReceipt[]> {
  const localTime = sql`(receipts.created_at at time zone ${selectTimeZone(compoundId)})`;
  const query = selectReceipts(database)
    .select(sql<string>`to_char(${localTime}, 'YYYY-MM-DD HH24:MI')`.as('localTime'))
    .where('receipts.compoundId', '=', compoundId)
    .where(sql<boolean>`${localTime}::date between ${startDate} and ${endDate}`);
  return fetchInBatches(database, query, 'receipts.id');
}

export function fetchCredits(
  database: Database,
  { compoundId, startDate, endDate }: ExportScope,
): AsyncIterable<ExportedCredit[]> {
  const refundedMinor = sql<number>`(
    select ${sumAmounts('refunds.amountMinor')} from refunds where credit_id = credits.id
  )`;
  const query = database
    .selectFrom('credits')
    .select(['id', 'receivedDate', 'method', 'payerName', 'memo', 'amountMinor', 'unappliedMinor'])
    .select(refundedMinor.as('refundedMinor'))
    .where('compoundId', '=', compoundId)
    .where((eb) => eb.between('receivedDate', startDate, endDate));
  return fetchInBatches(database, query, 'credits.id');
}
