import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import type { BindingContext } from '../bindings/service';
import { listContactUserIds } from '../emergency-contacts/repository';
import { notifyUsers } from '../notifications/service';
import { type CareKey, updateCareFlag } from './flag-repository';
import { buildCheckInMissed, buildLateCheckIn, buildWelfareCheckCreated } from './messages';
import {
  findWelfareCheck,
  insertDueWelfareChecks,
  listOpenWelfareChecks,
  markWelfareCheckClosed,
  type WelfareCheckKey,
  type WelfareCheckRow,
} from './welfare-check-repository';

export function listCareStaffUserIds(
  { database }: BindingContext,
  compoundId: string,
): Promise<string[]> {
  return listStaffUserIds(database, compoundId, ['customerService']);
}

export async function getWelfareCheck(
  { database }: BindingContext,
  key: WelfareCheckKey,
): Promise<WelfareCheckRow> {
  return requireFound(await findWelfareCheck(database, key), key);
}

export function createDueWelfareChecks(context: BindingContext): Promise<void> {
  const now = context.clock.now();
  return runTransaction(context, async (transaction) => {
    for (const key of await insertDueWelfareChecks(transaction.database, now)) {
      const check = await getWelfareCheck(transaction, key);
      const staffUserIds = await listCareStaffUserIds(transaction, key.compoundId);
      const contactUserIds = await listContactUserIds(transaction.database, check.bindingId, now);
      await notifyUsers(transaction, staffUserIds, buildWelfareCheckCreated(check), 'urgent');
      await notifyUsers(transaction, contactUserIds, buildCheckInMissed(check), 'urgent');
      publishDataChanged(transaction, staffUserIds, ['specialCare']);
    }
  });
}

/** Tells the emergency contacts of the first check-in after a welfare check was created. */
export async function reportLateCheckIn(
  transaction: BindingContext,
  { compoundId, bindingId }: CareKey,
  previousCheckInAt: Date | null,
): Promise<void> {
  const { database, clock } = transaction;
  const openChecks = await listOpenWelfareChecks(database, compoundId);
  const check = openChecks.find((openCheck) => openCheck.bindingId === bindingId);
  if (!check || (previousCheckInAt && previousCheckInAt >= check.createdAt)) return;

  const contactUserIds = await listContactUserIds(database, bindingId, clock.now());
  await notifyUsers(transaction, contactUserIds, buildLateCheckIn(check));
}

export function closeWelfareCheck(
  context: BindingContext,
  staff: Actor,
  key: WelfareCheckKey,
  closingNote: string,
): Promise<void> {
  const closedAt = context.clock.now();
  return runTransaction(context, async (transaction) => {
    const { id, bindingId } = await getWelfareCheck(transaction, key);
    const closure = { closedAt, closingNote, closedByUserId: staff.userId };
    if (!(await markWelfareCheckClosed(transaction.database, id, closure))) {
      throw new ApiError('welfareCheckClosed', `Welfare check ${id} is already closed`);
    }
    await updateCareFlag(transaction.database, bindingId, { periodStartedAt: closedAt });
    const staffUserIds = await listCareStaffUserIds(transaction, key.compoundId);
    publishDataChanged(transaction, staffUserIds, ['specialCare']);
  });
}
