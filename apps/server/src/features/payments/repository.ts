import type { BankAccount } from '@homeward/contracts/payments';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import type { Payments, PaymentStatus } from '../../database/schema.generated';

/** A literal, so that the planner can use the partial index. */
const IS_PROCESSING = sql<boolean>`payments.status = 'processing'`;

export type PaymentKey = Pick<Selectable<Payments>, 'id' | 'compoundId' | 'billId' | 'paymentRef'>;

export interface Checkout extends Pick<
  Selectable<Payments>,
  'paymentRef' | 'acceptsTransfer' | 'amountMinor' | 'status'
> {
  item: string;
  period: string | null;
  compoundName: string;
  bankAccount: BankAccount | null;
}

export async function getBankAccount(
  database: Database,
  compoundId: string,
): Promise<BankAccount | null> {
  const { bankAccount } = await database
    .selectFrom('compounds')
    .select('bankAccount')
    .where('id', '=', compoundId)
    .executeTakeFirstOrThrow();
  return bankAccount;
}

export async function insertPayment(
  database: Database,
  payment: Insertable<Payments>,
): Promise<void> {
  await database.insertInto('payments').values(payment).execute();
}

/** Ends the processing payments whose `column` is one of `ids`, and returns their count. */
export async function endProcessingPayments(
  database: Database,
  column: 'id' | 'billId',
  ids: string[],
  status: PaymentStatus,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('payments')
    .set({ status })
    .where(column, '=', anyId(ids))
    .where(IS_PROCESSING)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

/** Money can arrive after a payment has failed, expired or been cancelled. */
export async function markPaymentsPaid(database: Database, paymentIds: string[]): Promise<void> {
  await database
    .updateTable('payments')
    .set({ status: 'paid' })
    .where('id', '=', anyId(paymentIds))
    .execute();
}

/** Locks the bills of the payments. `dueMinor` is the bill's. */
export function lockReferencedPayments(
  database: Database,
  compoundId: string,
  paymentRefs: string[],
): Promise<(PaymentKey & { dueMinor: number })[]> {
  return database
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'billId')
    .select(['payments.id', 'payments.compoundId', 'billId', 'paymentRef', 'dueMinor'])
    .where('payments.compoundId', '=', compoundId)
    .where('paymentRef', '=', sql<string>`any(${paymentRefs})`)
    .forNoKeyUpdate('bills')
    .execute();
}

/** Returns the processing payments that were last checked by `cutoff`, and marks them as checked. */
export function claimUncheckedPayments(
  database: Database,
  { now, cutoff }: { now: Date; cutoff: Date },
): Promise<(PaymentKey & { createdAt: Date })[]> {
  const uncheckedIds = database
    .selectFrom('payments')
    .select('id')
    .where(IS_PROCESSING)
    .where('checkedAt', '<=', cutoff)
    .forNoKeyUpdate()
    .skipLocked();
  return database
    .updateTable('payments')
    .set({ checkedAt: now })
    .where('id', 'in', uncheckedIds)
    .returning(['id', 'compoundId', 'billId', 'paymentRef', 'createdAt'])
    .execute();
}

export function findCheckout(database: Database, paymentId: string): Promise<Checkout | undefined> {
  return database
    .selectFrom('payments')
    .innerJoin('bills', 'bills.id', 'billId')
    .innerJoin('compounds', 'compounds.id', 'payments.compoundId')
    .select(['paymentRef', 'acceptsTransfer', 'payments.amountMinor', 'payments.status'])
    .select(['item', 'period', 'compounds.name as compoundName', 'bankAccount'])
    .where('payments.id', '=', paymentId)
    .executeTakeFirst();
}
