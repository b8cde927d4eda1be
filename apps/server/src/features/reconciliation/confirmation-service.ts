import { PAYMENT_TIMEOUT_DAYS } from '@homeward/contracts/payments';
import type { Confirmation, ConfirmationResult } from '@homeward/contracts/reconciliation';
import { subDays, subMinutes } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { BillContext } from '../bills/announcements';
import { announceReceipts } from '../ledger/allocation-service';
import {
  claimUncheckedPayments,
  lockReferencedPayments,
  type PaymentKey,
} from '../payments/repository';
import { abortPayment, type GatewayContext } from '../payments/service';
import { receiveCredits } from './matching-service';
import { getCreditAmount } from './repository';

const RECHECK_INTERVAL_MINUTES = 15;

async function confirmFailure(
  transaction: BillContext,
  { compoundId, paymentRef }: Confirmation,
): Promise<ConfirmationResult> {
  const [payment] = await lockReferencedPayments(transaction.database, compoundId, [paymentRef]);
  return payment && (await abortPayment(transaction, payment, 'failed')) ? 'failed' : 'unchanged';
}

/** The terminal has taken the money, so a wrong amount or reference goes to review. */
async function confirmSuccess(
  transaction: BillContext,
  { compoundId, paymentRef, transactionId, amountMinor }: Confirmation,
): Promise<ConfirmationResult> {
  const memo = `${paymentRef} · ${transactionId}`;
  const idempotencyKey = `terminal:${memo}`;
  const { outcomes, settledBillIds } = await receiveCredits(transaction, compoundId, [
    { idempotencyKey, method: 'terminal', amountMinor, memo, paymentRefs: [paymentRef] },
  ]);

  const outcome = outcomes.get(idempotencyKey);
  if (outcome) {
    await announceReceipts(transaction, compoundId, settledBillIds);
    return outcome;
  }

  const recordedMinor = await getCreditAmount(transaction.database, { compoundId, idempotencyKey });
  if (recordedMinor === amountMinor) return 'unchanged';
  throw new ApiError(
    'requestIdReused',
    `transactionId ${transactionId} was confirmed with amountMinor ${recordedMinor}, received ${amountMinor}`,
  );
}

/** The caller has verified that the confirmation comes from the gateway. */
export function applyConfirmation(
  context: BillContext,
  confirmation: Confirmation,
): Promise<ConfirmationResult> {
  const confirmStatus = confirmation.status === 'paid' ? confirmSuccess : confirmFailure;
  return runTransaction(context, (transaction) => confirmStatus(transaction, confirmation));
}

async function recheckPayment(
  context: GatewayContext,
  { id, compoundId, paymentRef }: PaymentKey,
): Promise<void> {
  try {
    const gatewayStatus = await context.paymentGateway.getStatus(paymentRef);
    if (gatewayStatus.status === 'pending') return;
    await applyConfirmation(context, { ...gatewayStatus, compoundId, paymentRef });
  } catch (error) {
    context.logger.warn({ err: error, paymentId: id }, 'Rechecking a payment failed');
  }
}

/** Asks the gateway about each processing payment every 15 minutes, until it expires. */
export async function recheckPayments(context: GatewayContext): Promise<void> {
  const now = context.clock.now();
  const cutoff = subMinutes(now, RECHECK_INTERVAL_MINUTES);

  for (const payment of await claimUncheckedPayments(context.database, { now, cutoff })) {
    await recheckPayment(context, payment);
    if (payment.createdAt <= subDays(now, PAYMENT_TIMEOUT_DAYS))
      await abortPayment(context, payment, 'expired');
  }
}
