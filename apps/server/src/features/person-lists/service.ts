import type { AuditAction } from '@homeward/contracts/audit-entries';
import type { AllowEntry, BlockEntry } from '@homeward/contracts/person-lists';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { getLastFourCharacters, hashCardNumber, requireAvailableCard } from '../cards/card-numbers';
import { listCardUses } from '../cards/repository';
import { getEndsAt, getStartsAt } from '../compounds/calendar';
import { getCompoundProfile } from '../compounds/repository';
import { requireCompoundDoors } from '../doors/service';
import { checkBlockListPhoto, type RecognitionContext } from '../faces/recognition-service';
import { setEntryPhoto } from './photo-service';
import { insertEntry, replaceEntryDoors, updateEntry } from './repository';

type PersonListContext = Context<'database' | 'clock' | 'keyring' | 'realtimeBus'>;

function buildCardColumns(
  context: PersonListContext,
  compoundId: string,
  cardNumber: string | undefined,
): { cardHash: Buffer; cardLastFourCharacters: string } | undefined {
  if (!cardNumber) return undefined;
  return {
    cardHash: hashCardNumber(context, compoundId, cardNumber),
    cardLastFourCharacters: getLastFourCharacters(cardNumber),
  };
}

async function recordChange(
  transaction: PersonListContext,
  staff: Actor,
  action: AuditAction,
  entryId: string,
): Promise<void> {
  await recordAuditEntry(transaction, staff, { action, subjectId: entryId });
  publishDataChanged(
    transaction,
    await listStaffUserIds(transaction.database, staff.compoundId, ['guard']),
    ['personLists'],
  );
}

/** A block by card also stores its holder's phone number, so that it covers the holder's other methods. */
export async function blockPerson(
  context: RecognitionContext,
  staff: Actor,
  { cardNumber, photoId, ...entry }: BlockEntry,
): Promise<{ id: string }> {
  const { compoundId } = staff;
  if (photoId) await checkBlockListPhoto(context, staff.userId, photoId);
  const now = context.clock.now();
  const card = buildCardColumns(context, compoundId, cardNumber);

  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { timeZone } = await getCompoundProfile(database, compoundId);
    const [cardHolder] = card ? await listCardUses(database, card.cardHash, now) : [];
    const inserted = await insertEntry(database, {
      ...entry,
      ...card,
      compoundId,
      list: 'block',
      phoneNumber: entry.phoneNumber ?? cardHolder?.phoneNumber,
      endsAt: entry.endDate && getEndsAt(entry.endDate, timeZone),
      authorUserId: staff.userId,
      createdAt: now,
    });
    await setEntryPhoto(transaction, staff, inserted.id, photoId ?? null);
    await recordChange(transaction, staff, 'personBlocked', inserted.id);
    return inserted;
  });
}

/** Updates the entry `entryId`, or creates one without it. */
export function saveAllowEntry(
  context: PersonListContext,
  staff: Actor,
  { cardNumber, doorIds, phoneNumber, photoId, ...entry }: AllowEntry,
  entryId?: string,
): Promise<{ id: string }> {
  const { compoundId } = staff;
  const scope = { compoundId, list: 'allow' } as const;
  const card = buildCardColumns(context, compoundId, cardNumber);

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await requireCompoundDoors(transaction, compoundId, doorIds);
    if (card) await requireAvailableCard(transaction, { compoundId, ...card }, entryId);

    const { timeZone } = await getCompoundProfile(database, compoundId);
    const columns = {
      ...entry,
      ...card,
      phoneNumber: phoneNumber ?? null,
      startsAt: getStartsAt(entry.startDate, timeZone),
      endsAt: getEndsAt(entry.endDate, timeZone),
    };
    const saved = entryId
      ? requireFound(await updateEntry(database, { ...scope, id: entryId }, columns), { entryId })
      : await insertEntry(database, {
          ...columns,
          ...scope,
          authorUserId: staff.userId,
          createdAt: clock.now(),
        });

    await replaceEntryDoors(database, { compoundId, entryId: saved.id }, doorIds);
    await setEntryPhoto(transaction, staff, saved.id, photoId ?? null);
    await recordChange(
      transaction,
      staff,
      entryId ? 'personEntryUpdated' : 'personAllowed',
      saved.id,
    );
    return saved;
  });
}

export function removeEntry(
  context: PersonListContext,
  staff: Actor,
  entryId: string,
): Promise<void> {
  const filter = { id: entryId, compoundId: staff.compoundId };
  return runTransaction(context, async (transaction) => {
    requireFound(await updateEntry(transaction.database, filter, { isRemoved: true }), filter);
    await setEntryPhoto(transaction, staff, entryId, null);
    await recordChange(transaction, staff, 'personEntryRemoved', entryId);
  });
}
