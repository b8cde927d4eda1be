import type { Page } from '@homeward/contracts/common';
import {
  type Credit,
  type creditDetailSchema,
  type CreditQuery,
  type CreditRefund,
  matchKindSchema,
} from '@homeward/contracts/reconciliation';
import type { z } from 'zod';
import { mapPage } from '../../database/pagination';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { announceBills, type BillContext } from '../bills/announcements';
import { lockLedger } from '../bills/repository';
import { allocateCredits, announceReceipts, lockOpenBill } from '../ledger/allocation-service';
import { deductFromCredits, insertRefund, updateCreditArchival } from '../ledger/repository';
import { type CreditRow, findCredit, listCreditsInReview } from './repository';
import { getReviewReason } from './rules';
import { listMatchingBills } from './suggestion-repository';

type CreditDetail = z.output<typeof creditDetailSchema>;

export async function listReviewQueue(
  { database }: BillContext,
  compoundId: string,
  query: CreditQuery,
): Promise<Page<Credit>> {
  const page = await listCreditsInReview(database, compoundId, query);
  return mapPage(page, (credit) => ({ ...credit, reviewReason: getReviewReason(credit) }));
}

async function listSuggestions(
  { database, clock }: BillContext,
  compoundId: string,
  credit: CreditRow,
): Promise<CreditDetail['suggestions']> {
  const suggestions: CreditDetail['suggestions'] = [];
  for (const matchKind of matchKindSchema.options) {
    // Many residences owe the same amount, so that evidence counts only where there is no other.
    if (matchKind === 'amount' && suggestions.length > 0) continue;
    const bills = await listMatchingBills(database, { compoundId, credit, matchKind }, clock.now());
    const newBills = bills.filter((bill) => !suggestions.some(({ id }) => id === bill.id));
    suggestions.push(...newBills.map((bill) => ({ ...bill, matchKind })));
  }
  return suggestions;
}

export async function getCredit(
  context: BillContext,
  { compoundId, creditId }: { compoundId: string; creditId: string },
): Promise<CreditDetail> {
  const credit = requireFound(await findCredit(context.database, compoundId, creditId), {
    creditId,
  });
  const suggestions =
    credit.unappliedMinor > 0 ? await listSuggestions(context, compoundId, credit) : [];
  return { ...credit, reviewReason: getReviewReason(credit), suggestions };
}

/** Locks the ledger, and returns the credit's `unappliedMinor`, which is above zero. */
async function lockUnappliedAmount(
  { database }: BillContext,
  { compoundId }: Actor,
  creditId: string,
): Promise<number> {
  await lockLedger(database, compoundId);
  const credit = requireFound(await findCredit(database, compoundId, creditId), { creditId });
  if (credit.unappliedMinor > 0) return credit.unappliedMinor;
  throw new ApiError('creditChanged', `Credit ${creditId} has left the review queue`);
}

/** Applies as much as the bill needs. Any remainder stays in the queue. */
export function applyCredit(
  context: BillContext,
  staff: Actor,
  creditId: string,
  billId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const unappliedMinor = await lockUnappliedAmount(transaction, staff, creditId);
    const { dueMinor } = await lockOpenBill(transaction, staff, billId);
    const amountMinor = Math.min(unappliedMinor, dueMinor);

    await allocateCredits(transaction, staff.compoundId, [{ creditId, billId, amountMinor }]);
    await announceReceipts(transaction, staff.compoundId, [billId]);
    await recordAuditEntry(transaction, staff, {
      action: 'creditApplied',
      subjectId: creditId,
      details: { billId, amountMinor },
    });
  });
}

export function refundCredit(
  context: BillContext,
  staff: Actor,
  creditId: string,
  { reason, amountMinor }: CreditRefund,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const unappliedMinor = await lockUnappliedAmount(transaction, staff, creditId);
    if (amountMinor !== unappliedMinor) {
      throw new ApiError(
        'creditChanged',
        `amountMinor must be ${unappliedMinor}, received ${amountMinor}`,
      );
    }

    await deductFromCredits(database, [{ creditId, amountMinor }]);
    await insertRefund(database, { creditId, amountMinor, reason, createdAt: clock.now() });
    await announceBills(transaction, staff.compoundId, []);
    await recordAuditEntry(transaction, staff, {
      action: 'creditRefunded',
      subjectId: creditId,
      details: { amountMinor },
    });
  });
}

/** For income that pays no bill, such as interest. An archived credit keeps its unapplied amount. */
export function setCreditArchived(
  context: BillContext,
  staff: Actor,
  creditId: string,
  isArchived: boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockUnappliedAmount(transaction, staff, creditId);
    await updateCreditArchival(transaction.database, creditId, isArchived);
    await announceBills(transaction, staff.compoundId, []);
    await recordAuditEntry(transaction, staff, {
      action: isArchived ? 'creditArchived' : 'creditRestored',
      subjectId: creditId,
    });
  });
}
