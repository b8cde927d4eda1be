import type { BillStatus } from '@homeward/contracts/bills';
import { type Selectable, sql } from 'kysely';
import { acquireAdvisoryLock } from '../../database/advisory-lock';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { Bills } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { IS_VOIDABLE, selectLocalDate } from './columns';
import { isBillVisible } from './conditions';

const LOCKED_COLUMNS = ['id', 'compoundId', 'batchId', 'status', 'paidMinor', 'dueMinor'] as const;

export type LockedBill = Pick<Selectable<Bills>, (typeof LOCKED_COLUMNS)[number]>;

/**
 * Serializes a compound's transactions that move money or change several bills, until the
 * transaction ends. Take it before any bill's lock.
 */
export function lockLedger(database: Database, compoundId: string): Promise<void> {
  return acquireAdvisoryLock(database, `ledger:${compoundId}`);
}

/** Every change to a bill or to its payments holds this lock. */
export function lockBill(
  database: Database,
  billId: string,
  viewer?: Actor,
): Promise<LockedBill | undefined> {
  const query = database.selectFrom('bills').select(LOCKED_COLUMNS).where('id', '=', billId);
  const scopedQuery = viewer
    ? query.where('compoundId', '=', viewer.compoundId).where(isBillVisible(viewer))
    : query;
  return scopedQuery.forNoKeyUpdate().executeTakeFirst();
}

export async function lockVoidableBillIds(database: Database, batchId: string): Promise<string[]> {
  const bills = await database
    .selectFrom('bills')
    .select('id')
    .where('batchId', '=', batchId)
    .where(IS_VOIDABLE)
    .forNoKeyUpdate()
    .execute();
  return bills.map((bill) => bill.id);
}

export async function insertOrderBill(
  database: Database,
  bill: {
    compoundId: string;
    buyerBindingId: string;
    item: string;
    amountMinor: number;
    issuedAt: Date;
  },
  dueAt: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('bills')
    .values({ ...bill, dueDate: selectLocalDate(bill.compoundId, dueAt) })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateBillStatus(
  database: Database,
  billIds: string[],
  changes: { status: BillStatus; closedAt?: Date },
): Promise<void> {
  await database.updateTable('bills').set(changes).where('id', '=', anyId(billIds)).execute();
}

/** Each bill appears at most once. A refund has a negative `amountMinor`. */
export async function addPaidAmounts(
  database: Database,
  changes: { billId: string; amountMinor: number }[],
  now: Date,
): Promise<void> {
  await sql`
    update bills set
      paid_minor = paid_minor + "amountMinor",
      status = case when due_minor = "amountMinor" then 'paid' else 'unpaid' end::bill_status,
      closed_at = case when due_minor = "amountMinor" then ${now}::timestamptz end
    from json_to_recordset(${JSON.stringify(changes)}) as changes ("billId" uuid, "amountMinor" integer)
    where bills.id = "billId"
  `.execute(database);
}
