import type { PaymentMethod, VoidRecord } from '@homeward/contracts/ledger';
import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { Refunds } from '../../database/schema.generated';
import type { ErasedAccount } from '../accounts/erased-account';
import { redactColumn } from '../accounts/redaction';
import { selectLocalDate } from '../bills/columns';
import { selectAccountBillIds } from '../bills/erasure-repository';

export interface NewCredit {
  /** A credit whose key the compound already has is not recorded again. */
  idempotencyKey: string;
  method: PaymentMethod;
  amountMinor: number;
  referencedBillId?: string;
  /** Today by default. */
  receivedDate?: string;
  payerName?: string;
  memo?: string;
}

/** The use of part or all of a credit for a bill. */
export interface Allocation {
  creditId: string;
  billId: string;
  amountMinor: number;
}

/** Returns the credits that are new. */
export async function insertCredits(
  database: Database,
  compoundId: string,
  credits: NewCredit[],
  now: Date,
): Promise<{ id: string; idempotencyKey: string }[]> {
  const { rows } = await sql<{ id: string; idempotencyKey: string }>`
    insert into credits (
      compound_id, idempotency_key, method, amount_minor, unapplied_minor, referenced_bill_id,
      received_date, payer_name, memo
    )
    select ${compoundId}, "idempotencyKey", method, "amountMinor", "amountMinor", "referencedBillId",
      coalesce("receivedDate", ${selectLocalDate(compoundId, now)}), coalesce("payerName", ''), coalesce(memo, '')
    from json_to_recordset(${JSON.stringify(credits)}) as received (
      "idempotencyKey" text, method payment_method, "amountMinor" integer, "referencedBillId" uuid,
      "receivedDate" date, "payerName" text, memo text
    )
    on conflict (compound_id, idempotency_key) do nothing
    returning id, idempotency_key
  `.execute(database);
  return rows;
}

/** Each credit appears at most once. */
export async function deductFromCredits(
  database: Database,
  deductions: Omit<Allocation, 'billId'>[],
): Promise<void> {
  await sql`
    update credits set unapplied_minor = unapplied_minor - "amountMinor"
    from json_to_recordset(${JSON.stringify(deductions)})
      as deductions ("creditId" uuid, "amountMinor" integer)
    where credits.id = "creditId"
  `.execute(database);
}

export async function updateCreditArchival(
  database: Database,
  creditId: string,
  isArchived: boolean,
): Promise<void> {
  await database.updateTable('credits').set({ isArchived }).where('id', '=', creditId).execute();
}

/** Continues the compound's numbering without a gap. The caller holds the ledger's lock. */
export async function insertReceipts(
  database: Database,
  compoundId: string,
  allocations: Allocation[],
  createdAt: Date,
): Promise<void> {
  await sql`
    insert into receipts (compound_id, created_at, credit_id, bill_id, amount_minor, receipt_number)
    select ${compoundId}, ${createdAt}, "creditId", "billId", "amountMinor",
      ordinality + (select coalesce(max(receipt_number), 0) from receipts where compound_id = ${compoundId})
    from rows from (
      json_to_recordset(${JSON.stringify(allocations)})
        as ("creditId" uuid, "billId" uuid, "amountMinor" integer)
    ) with ordinality
  `.execute(database);
}

export async function insertRefund(database: Database, refund: Insertable<Refunds>): Promise<void> {
  await database.insertInto('refunds').values(refund).execute();
}

export async function insertVoidRecords(
  database: Database,
  billIds: string[],
  { cause, reason }: VoidRecord,
): Promise<void> {
  await sql`
    insert into bill_voids (bill_id, cause, reason) select unnest(${billIds}::uuid[]), ${cause}, ${reason}
  `.execute(database);
}

export async function hasPaidOrder(database: Database, billIds: string[]): Promise<boolean> {
  const order = await database
    .selectFrom('orders')
    .innerJoin('bills', 'bills.id', 'billId')
    .select('orders.id')
    .where('billId', '=', anyId(billIds))
    .where('status', '=', 'paid')
    .limit(1)
    .executeTakeFirst();
  return order !== undefined;
}

export async function redactReasons(database: Database, account: ErasedAccount): Promise<void> {
  const reason = redactColumn('reason', account);
  const billIds = selectAccountBillIds(account);
  const receiptIds = database.selectFrom('receipts').select('id').where('billId', 'in', billIds);
  await database.updateTable('billVoids').set({ reason }).where('billId', 'in', billIds).execute();
  await database
    .updateTable('refunds')
    .set({ reason })
    .where('receiptId', 'in', receiptIds)
    .execute();
}
