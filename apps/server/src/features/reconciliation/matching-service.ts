import type { BillContext } from '../bills/announcements';
import { lockLedger } from '../bills/repository';
import { allocateCredits } from '../ledger/allocation-service';
import { type Allocation, insertCredits, type NewCredit } from '../ledger/repository';
import { lockReferencedPayments, markPaymentsPaid } from '../payments/repository';

interface IncomingCredit extends Omit<NewCredit, 'referencedBillId'> {
  paymentRefs: string[];
}

interface MatchResult {
  /** By `idempotencyKey`. A credit that was recorded earlier is absent. */
  outcomes: Map<string, 'settled' | 'review'>;
  settledBillIds: string[];
}

/**
 * Records each credit once. A credit settles a bill only if it names one payment and equals what
 * is due on that payment's bill. Every other credit stays in the review queue.
 */
export async function receiveCredits(
  transaction: BillContext,
  compoundId: string,
  incomingCredits: IncomingCredit[],
): Promise<MatchResult> {
  const { database, clock } = transaction;
  await lockLedger(database, compoundId);
  const allRefs = incomingCredits.flatMap((credit) => credit.paymentRefs);
  const payments = await lockReferencedPayments(database, compoundId, allRefs);
  const paymentsByRef = new Map(payments.map((payment) => [payment.paymentRef, payment]));

  const candidates = incomingCredits.map(({ paymentRefs, ...credit }) => {
    const [payment, otherPayment] = new Set(
      paymentRefs.flatMap((ref) => paymentsByRef.get(ref) ?? []),
    );
    return {
      credit: { ...credit, referencedBillId: payment?.billId },
      matchingPayment:
        !otherPayment && payment?.dueMinor === credit.amountMinor ? payment : undefined,
    };
  });
  const credits = candidates.map(({ credit }) => credit);
  const newCredits = await insertCredits(database, compoundId, credits, clock.now());
  const newCreditIds = new Map(newCredits.map(({ id, idempotencyKey }) => [idempotencyKey, id]));

  const outcomes: MatchResult['outcomes'] = new Map();
  const allocationsByBillId = new Map<string, Allocation & { paymentId: string }>();
  for (const { credit, matchingPayment } of candidates) {
    const creditId = newCreditIds.get(credit.idempotencyKey);
    if (!creditId) continue;

    const isSettling = matchingPayment && !allocationsByBillId.has(matchingPayment.billId);
    outcomes.set(credit.idempotencyKey, isSettling ? 'settled' : 'review');
    if (!isSettling) continue;
    const { id: paymentId, billId } = matchingPayment;
    allocationsByBillId.set(billId, {
      creditId,
      billId,
      paymentId,
      amountMinor: credit.amountMinor,
    });
  }

  const allocations = [...allocationsByBillId.values()];
  await markPaymentsPaid(
    database,
    allocations.map((allocation) => allocation.paymentId),
  );
  await allocateCredits(transaction, compoundId, allocations);
  return { outcomes, settledBillIds: [...allocationsByBillId.keys()] };
}
