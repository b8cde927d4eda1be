import type { ReceiptRefund, VoidRecord, VoidRequest } from '@homeward/contracts/ledger';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { announceBills, type BillContext } from '../bills/announcements';
import { findReceipt } from '../bills/receipt-repository';
import {
  addPaidAmounts,
  type LockedBill,
  lockLedger,
  lockVoidableBillIds,
  updateBillStatus,
} from '../bills/repository';
import { endProcessingPayments } from '../payments/repository';
import { lockOpenBill } from './allocation-service';
import { insertRefund, insertVoidRecords } from './repository';

export function requireNothingPaid({ id, paidMinor }: LockedBill): void {
  if (paidMinor > 0) throw new ApiError('billPartlyPaid', `Bill ${id} has paidMinor ${paidMinor}`);
}

/** The bills are locked, open and have received nothing. A trigger releases an order's stock. */
export async function voidLockedBills(
  { database, clock }: BillContext,
  billIds: string[],
  record: VoidRecord,
): Promise<void> {
  await updateBillStatus(database, billIds, { status: 'void', closedAt: clock.now() });
  await endProcessingPayments(database, 'billId', billIds, 'cancelled');
  await insertVoidRecords(database, billIds, record);
}

export function voidBill(
  context: BillContext,
  staff: Actor,
  billId: string,
  { reason, includesBatch }: VoidRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const bill = await lockOpenBill(transaction, staff, billId);
    requireNothingPaid(bill);
    const billIds =
      includesBatch && bill.batchId
        ? await lockVoidableBillIds(transaction.database, bill.batchId)
        : [billId];

    await voidLockedBills(transaction, billIds, { cause: 'staff', reason });
    await announceBills(transaction, staff.compoundId, billIds, 'billVoided');
    await recordAuditEntry(transaction, staff, {
      action: 'billsVoided',
      subjectId: billId,
      details: { billCount: billIds.length },
    });
  });
}

/** Records that staff have returned a receipt's whole amount. It moves no money itself. */
export function refundReceipt(
  context: BillContext,
  staff: Actor,
  receiptId: string,
  { reason, shouldVoidBill }: ReceiptRefund,
): Promise<void> {
  const { compoundId } = staff;

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockLedger(database, compoundId);
    const receipt = await findReceipt(database, receiptId);
    if (receipt?.compoundId !== compoundId)
      throw new ApiError('notFound', `No receipt has receiptId ${receiptId}`);
    if (receipt.refundedAt)
      throw new ApiError('alreadyRefunded', `Receipt ${receiptId} has a refund`);

    const { billId, creditId, amountMinor } = receipt;
    await addPaidAmounts(database, [{ billId, amountMinor: -amountMinor }], clock.now());
    await insertRefund(database, {
      creditId,
      receiptId,
      amountMinor,
      reason,
      createdAt: clock.now(),
    });
    await endProcessingPayments(database, 'billId', [billId], 'cancelled');
    if (shouldVoidBill) {
      requireNothingPaid(await lockOpenBill(transaction, staff, billId));
      await voidLockedBills(transaction, [billId], { cause: 'staff', reason });
    }

    await announceBills(transaction, compoundId, [billId], 'paymentRefunded');
    await recordAuditEntry(transaction, staff, {
      action: 'receiptRefunded',
      subjectId: receiptId,
      details: { billId, amountMinor, shouldVoidBill },
    });
  });
}
