// Every transaction locks in one order: the compound, the binding, then the card.
import type { CardDecision } from '@homeward/contracts/cards';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { type BindingContext, requireLockedBinding } from '../bindings/service';
import { notifyUsers } from '../notifications/service';
import { getLastFourCharacters, hashCardNumber, requireAvailableCard } from './card-numbers';
import { buildCardReviewed } from './messages';
import { deleteCard, findCard, insertCard, updateCard } from './repository';

type CardContext = BindingContext & Context<'keyring'>;

interface CardHolder {
  compoundId: string;
  bindingId: string;
}

function buildCard(
  context: CardContext,
  { compoundId, bindingId }: CardHolder,
  cardNumber: string,
): CardHolder & { cardHash: Buffer; lastFourCharacters: string; createdAt: Date } {
  return {
    compoundId,
    bindingId,
    cardHash: hashCardNumber(context, compoundId, cardNumber),
    lastFourCharacters: getLastFourCharacters(cardNumber),
    createdAt: context.clock.now(),
  };
}

async function publishCardsChanged(
  context: CardContext,
  { compoundId, userId }: { compoundId: string; userId: string },
): Promise<void> {
  const staffUserIds = await listStaffUserIds(context.database, compoundId, ['customerService']);
  publishDataChanged(context, [userId, ...staffUserIds], ['credentials']);
}

/** Replaces the resident's ID card with an unverified one. */
export function submitIdCard(
  context: CardContext,
  resident: Actor,
  cardNumber: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await requireLockedBinding(transaction, resident);
    await deleteCard(transaction.database, { bindingId: resident.bindingId, kind: 'idCard' });
    await insertCard(transaction.database, {
      ...buildCard(context, resident, cardNumber),
      kind: 'idCard',
      isVerified: false,
    });
    await publishCardsChanged(transaction, resident);
  });
}

export async function setCardAllowed(
  context: CardContext,
  resident: Actor,
  cardId: string,
  isAllowed: boolean,
): Promise<void> {
  const filter = { id: cardId, bindingId: resident.bindingId };
  requireFound(await updateCard(context.database, filter, { isAllowed }), filter);
  await publishCardsChanged(context, resident);
}

export async function removeOwnCard(
  context: CardContext,
  resident: Actor,
  cardId: string,
): Promise<void> {
  const filter = { id: cardId, bindingId: resident.bindingId };
  requireFound(await deleteCard(context.database, filter), filter);
  await publishCardsChanged(context, resident);
}

export function reviewIdCard(
  context: CardContext,
  staff: Actor,
  cardId: string,
  decision: CardDecision,
): Promise<void> {
  const filter = { id: cardId, compoundId: staff.compoundId, isVerified: false };
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const card = requireFound(await findCard(database, filter), filter);
    if (decision === 'approve') await requireAvailableCard(transaction, card);
    const holder = await requireLockedBinding(transaction, card);
    const reviewedCard =
      decision === 'approve'
        ? await updateCard(database, filter, { isVerified: true })
        : await deleteCard(database, filter);
    requireFound(reviewedCard, filter);

    await notifyUsers(transaction, [holder.userId], buildCardReviewed(card.compoundId, decision));
    await publishCardsChanged(transaction, holder);
    await recordAuditEntry(transaction, staff, {
      action: decision === 'approve' ? 'cardApproved' : 'cardRejected',
      subjectId: holder.id,
    });
  });
}

export function enrollFob(
  context: CardContext,
  staff: Actor,
  bindingId: string,
  cardNumber: string,
): Promise<void> {
  const card = buildCard(context, { compoundId: staff.compoundId, bindingId }, cardNumber);
  return runTransaction(context, async (transaction) => {
    await requireAvailableCard(transaction, card);
    const holder = await requireLockedBinding(transaction, card);
    await insertCard(transaction.database, { ...card, kind: 'fob', isVerified: true });
    await publishCardsChanged(transaction, holder);
    await recordAuditEntry(transaction, staff, { action: 'cardEnrolled', subjectId: bindingId });
  });
}

export function removeResidentCard(
  context: CardContext,
  staff: Actor,
  cardId: string,
): Promise<void> {
  const filter = { id: cardId, compoundId: staff.compoundId };
  return runTransaction(context, async (transaction) => {
    const card = requireFound(await findCard(transaction.database, filter), filter);
    const holder = await requireLockedBinding(transaction, card);
    requireFound(await deleteCard(transaction.database, filter), filter);
    await publishCardsChanged(transaction, holder);
    await recordAuditEntry(transaction, staff, {
      action: 'cardRemoved',
      subjectId: card.bindingId,
    });
  });
}
