import type { CounterPayment } from '@homeward/contracts/ledger';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { announceBills, type BillContext } from '../bills/announcements';
import { addPaidAmounts, lockBill, type LockedBill, lockLedger } from '../bills/repository';
import { requireOpenBill } from '../bills/rules';
import { listStaffUserIds } from '../bindings/actor-repository';
import { notifyUsers } from '../notifications/service';
import { endProcessingPayments } from '../payments/repository';
import { createOnce } from '../submissions/service';
import { buildOrderPaid } from './messages';
import {
  type Allocation,
  deductFromCredits,
  hasPaidOrder,
  insertCredits,
  insertReceipts,
} from './repository';

/** Locks the ledger, and then a bill that is neither paid nor void. */
export async function lockOpenBill(
  { database }: BillContext,
  staff: Actor,
  billId: string,
): Promise<LockedBill> {
  await lockLedger(database, staff.compoundId);
  const bill = requireFound(await lockBill(database, billId, staff), { billId });
  requireOpenBill(bill);
  return bill;
}

/**
 * The only way in which money reaches a bill. The caller holds the locks of the ledger and the
 * bills. A processing payment is cancelled, because its amount is no longer what is due.
 */
export async function allocateCredits(
  { database, clock }: BillContext,
  compoundId: string,
  allocations: Allocation[],
): Promise<void> {
  if (allocations.length === 0) return;
  const billIds = allocations.map((allocation) => allocation.billId);
  await deductFromCredits(database, allocations);
  await addPaidAmounts(database, allocations, clock.now());
  await insertReceipts(database, compoundId, allocations, clock.now());
  await endProcessingPayments(database, 'billId', billIds, 'cancelled');
}

/** Tells the payers about their receipts, and staff about orders that are ready for delivery. */
export async function announceReceipts(
  transaction: BillContext,
  compoundId: string,
  billIds: string[],
): Promise<void> {
  await announceBills(transaction, compoundId, billIds, 'paymentReceived');
  if (!(await hasPaidOrder(transaction.database, billIds))) return;
  const staffUserIds = await listStaffUserIds(transaction.database, compoundId, [
    'customerService',
  ]);
  await notifyUsers(transaction, staffUserIds, buildOrderPaid(compoundId));
}

export function recordCounterPayment(
  context: BillContext,
  staff: Actor,
  payment: CounterPayment & { billId: string },
): Promise<{ id: string }> {
  const { billId, method, amountMinor } = payment;
  const { compoundId } = staff;

  return createOnce(context, staff, payment, async (transaction, id) => {
    const { database, clock } = transaction;
    const { dueMinor } = await lockOpenBill(transaction, staff, billId);
    if (amountMinor > dueMinor) {
      throw new ApiError(
        'amountExceedsDue',
        `amountMinor must be at most ${dueMinor}, received ${amountMinor}`,
      );
    }

    const newCredit = { idempotencyKey: `counter:${id}`, method, amountMinor };
    const credits = await insertCredits(database, compoundId, [newCredit], clock.now());
    const allocations = credits.map((credit) => ({ creditId: credit.id, billId, amountMinor }));
    await allocateCredits(transaction, compoundId, allocations);
    await announceReceipts(transaction, compoundId, [billId]);
    await recordAuditEntry(transaction, staff, {
      action: 'counterPaymentRecorded',
      subjectId: billId,
      details: { method, amountMinor },
    });
  });
}
