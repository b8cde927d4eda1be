import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import type { GatewayPayment } from '../../ports/payment-gateway';
import { announceBills, type BillContext } from '../bills/announcements';
import { lockBill, type LockedBill, updateBillStatus } from '../bills/repository';
import { requireOpenBill } from '../bills/rules';
import {
  endProcessingPayments,
  getBankAccount,
  insertPayment,
  type PaymentKey,
} from './repository';

export type GatewayContext = BillContext & Context<'paymentGateway' | 'logger'>;

async function createGatewayPayment(
  { database, paymentGateway, logger }: GatewayContext,
  { id, compoundId, dueMinor }: LockedBill,
): Promise<GatewayPayment> {
  const bankAccount = await getBankAccount(database, compoundId);
  if (!bankAccount)
    throw new ApiError('bankAccountMissing', `Compound ${compoundId} has no bank account`);

  try {
    return await paymentGateway.createPayment({ id, compoundId, dueMinor, bankAccount });
  } catch (error) {
    logger.error({ err: error, billId: id }, 'createPayment failed');
    throw new ApiError('paymentGatewayUnavailable', `createPayment failed for bill ${id}`);
  }
}

/** Does nothing while a payment is processing. The bill's lock makes the gateway see one request. */
export function startPayment(context: GatewayContext, payer: Actor, billId: string): Promise<void> {
  const { compoundId } = payer;

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const bill = requireFound(await lockBill(database, billId, payer), { billId });
    requireOpenBill(bill);
    if (bill.status === 'processing') return;

    await insertPayment(database, {
      ...(await createGatewayPayment(transaction, bill)),
      compoundId,
      billId,
      amountMinor: bill.dueMinor,
      createdAt: clock.now(),
      checkedAt: clock.now(),
    });
    await updateBillStatus(database, [billId], { status: 'processing' });
    await announceBills(transaction, compoundId, [billId]);
  });
}

export function cancelPayment(context: BillContext, payer: Actor, billId: string): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    requireOpenBill(requireFound(await lockBill(database, billId, payer), { billId }));
    await endProcessingPayments(database, 'billId', [billId], 'cancelled');
    await updateBillStatus(database, [billId], { status: 'unpaid' });
    await announceBills(transaction, payer.compoundId, [billId]);
  });
}

/** Returns false, and changes nothing, when the payment is no longer processing. */
export function abortPayment(
  context: BillContext,
  { id, compoundId, billId }: PaymentKey,
  status: 'failed' | 'expired',
): Promise<boolean> {
  const hasFailed = status === 'failed';

  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockBill(database, billId);
    if ((await endProcessingPayments(database, 'id', [id], status)) === 0) return false;

    await updateBillStatus(database, [billId], { status: hasFailed ? 'failed' : 'unpaid' });
    await announceBills(transaction, compoundId, [billId], hasFailed ? 'paymentFailed' : undefined);
    return true;
  });
}
