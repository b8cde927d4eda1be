import type { receiptSchema } from '@homeward/contracts/ledger';
import type { MonthlyTotal } from '@homeward/contracts/money';
import { type Nullable, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import type { DB, Refunds } from '../../database/schema.generated';
import type { Actor } from '../../http/authorization';
import { selectTimeZone } from '../compounds/columns';
import { type AddressedBillRow, BILL_ADDRESS, selectLocalDate, sumAmounts } from './columns';
import { isBillVisible, isReceiptVisible } from './conditions';

export type ReceiptRow = Omit<z.output<typeof receiptSchema>, 'url'> &
  Pick<AddressedBillRow, 'item' | 'period' | 'address'> &
  Record<'compoundId' | 'billId' | 'creditId', string>;

type ReceiptQuery = SelectQueryBuilder<
  Omit<DB, 'refunds'> & { refunds: Nullable<Refunds> },
  'receipts' | 'bills' | 'credits' | 'refunds',
  ReceiptRow
>;

export function selectReceipts(database: Database): ReceiptQuery {
  return database
    .selectFrom('receipts')
    .innerJoin('bills', 'bills.id', 'receipts.billId')
    .innerJoin('credits', 'credits.id', 'receipts.creditId')
    .leftJoin('refunds', 'refunds.receiptId', 'receipts.id')
    .select([
      'receipts.id',
      'receipts.compoundId',
      'receipts.billId',
      'receipts.creditId',
      'receipts.receiptNumber',
      'receipts.amountMinor',
      'receipts.createdAt',
      'credits.method',
      'refunds.reason as refundReason',
      'refunds.createdAt as refundedAt',
      'bills.item',
      'bills.period',
      BILL_ADDRESS.as('address'),
    ]);
}

export function findReceipt(
  database: Database,
  receiptId: string,
): Promise<ReceiptRow | undefined> {
  return selectReceipts(database).where('receipts.id', '=', receiptId).executeTakeFirst();
}

export function listReceipts(
  database: Database,
  viewer: Actor,
  billId: string,
): Promise<ReceiptRow[]> {
  return selectReceipts(database)
    .where('receipts.billId', '=', billId)
    .where(isReceiptVisible(viewer))
    .orderBy('receiptNumber')
    .execute();
}

/** Totals the viewer's unrefunded receipts for the current month and the five before it. */
export async function listMonthlyTotals(
  database: Database,
  viewer: Actor,
  now: Date,
): Promise<MonthlyTotal[]> {
  const { compoundId } = viewer;
  const isViewersBill =
    viewer.role === 'staff'
      ? sql`receipts.compound_id = ${compoundId}`
      : sql`bill_id = any(array(select id from bills where ${isBillVisible(viewer)}))`;

  const { rows } = await sql<MonthlyTotal>`
    select to_char(month_start, 'YYYY-MM') as month, (
      select ${sumAmounts('amountMinor')} from receipts
      where ${isViewersBill} and ${isReceiptVisible(viewer)}
        and created_at >= month_start at time zone ${selectTimeZone(compoundId)}
        and created_at < (month_start + interval '1 month') at time zone ${selectTimeZone(compoundId)}
        and not exists (select from refunds where receipt_id = receipts.id)
    ) as total_minor
    from date_trunc('month', ${selectLocalDate(compoundId, now)}::timestamp) as current_month,
      generate_series(current_month - interval '5 months', current_month, '1 month') as month_start
    order by month_start
  `.execute(database);
  return rows;
}
