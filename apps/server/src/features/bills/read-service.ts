import type {
  billDetailSchema,
  BillSummary,
  staffBillDetailSchema,
} from '@homeward/contracts/bills';
import type { z } from 'zod';
import type { Context } from '../../context';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { createPagePath } from './page-links';
import { findBillDetailRow, getDueTotals, getStaffFields } from './read-repository';
import { listMonthlyTotals, listReceipts } from './receipt-repository';

type ReadContext = Context<'database' | 'clock' | 'keyring' | 'config'>;

export async function getBill(
  context: ReadContext,
  viewer: Actor,
  billId: string,
): Promise<z.output<typeof billDetailSchema>> {
  const { database, clock, config } = context;
  const { bankAccount, payment, ...bill } = requireFound(
    await findBillDetailRow(database, viewer, billId, clock.now()),
    { billId },
  );
  const receipts = await listReceipts(database, viewer, billId);

  return {
    ...bill,
    hasBankAccount: bankAccount !== null,
    payment: payment && {
      paymentRef: payment.paymentRef,
      checkoutPath: createPagePath(context, 'checkout', payment.id),
      bankAccount: payment.acceptsTransfer ? bankAccount : null,
      createdAt: new Date(payment.createdAt),
    },
    receipts: receipts.map((receipt) => ({
      ...receipt,
      url: config.publicUrl + createPagePath(context, 'receipt', receipt.id),
    })),
  };
}

export async function getStaffBill(
  context: ReadContext,
  staff: Actor,
  billId: string,
): Promise<z.output<typeof staffBillDetailSchema>> {
  const bill = await getBill(context, staff, billId);
  return { ...bill, ...(await getStaffFields(context.database, billId)) };
}

export async function getBillSummary(
  { database, clock }: Context<'database' | 'clock'>,
  resident: Actor,
): Promise<BillSummary> {
  const totals = await getDueTotals(database, resident, clock.now());
  return { ...totals, paidByMonth: await listMonthlyTotals(database, resident, clock.now()) };
}
