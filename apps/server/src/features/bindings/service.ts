import type { Context } from '../../context';
import type { SuspensionCause } from '../../database/schema.generated';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { deleteFacePhoto } from '../faces/service';
import { notifyUsers } from '../notifications/service';
import { listStaffUserIds } from './actor-repository';
import { replaceGrantedDoors } from './door-grant-repository';
import { listHouseholdUserIds, unlinkMembers } from './household-repository';
import { buildBindingRemoved, buildBindingResumed, buildBindingSuspended } from './messages';
import {
  type BindingChanges,
  lockResidentBinding,
  type ResidentBinding,
  updateBinding,
} from './repository';
import { type BindingAction, getNextStatus } from './rules';

export type BindingContext = Context<'database' | 'clock' | 'realtimeBus'>;

export async function requireLockedBinding(
  transaction: BindingContext,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<ResidentBinding> {
  const key = { compoundId, bindingId };
  return requireFound(await lockResidentBinding(transaction.database, key), key);
}

/** Refreshes the open apps of the resident, the linked household and the staff who manage them. */
export async function publishBindingChanged(
  transaction: BindingContext,
  binding: ResidentBinding,
): Promise<void> {
  const { database } = transaction;
  const memberUserIds = binding.residenceId
    ? await listHouseholdUserIds(database, binding.residenceId)
    : [];
  const staffUserIds = await listStaffUserIds(database, binding.compoundId, ['customerService']);

  const householdUserIds = [binding.userId, ...memberUserIds];
  publishDataChanged(transaction, householdUserIds, [
    'bindings',
    'doors',
    'household',
    'visitorPasses',
  ]);
  publishDataChanged(transaction, staffUserIds, ['applications', 'residents']);
}

export async function changeBindingStatus(
  transaction: BindingContext,
  binding: ResidentBinding,
  action: BindingAction,
  otherChanges: BindingChanges = {},
): Promise<void> {
  const status = getNextStatus(binding.status, action);
  await updateBinding(transaction.database, binding.id, { ...otherChanges, status });
  await publishBindingChanged(transaction, binding);
}

export async function setBindingDoors(
  transaction: BindingContext,
  binding: Pick<ResidentBinding, 'id' | 'compoundId'>,
  doorIds: string[],
): Promise<void> {
  if (!(await replaceGrantedDoors(transaction.database, binding, doorIds))) {
    throw new ApiError('invalidRequest', `doorIds must be doors of compound ${binding.compoundId}`);
  }
}

export async function suspendBinding(
  transaction: BindingContext,
  binding: ResidentBinding,
  suspensionCause: SuspensionCause = 'staff',
): Promise<void> {
  await changeBindingStatus(transaction, binding, 'suspend', { suspensionCause });
  await notifyUsers(transaction, [binding.userId], buildBindingSuspended(binding));
}

export async function resumeBinding(
  transaction: BindingContext,
  binding: ResidentBinding,
): Promise<void> {
  await changeBindingStatus(transaction, binding, 'resume', { suspensionCause: null });
  await notifyUsers(transaction, [binding.userId], buildBindingResumed(binding));
}

/** Also deletes the face photo, and suspends the members who were linked to an owner. */
async function endBinding(transaction: BindingContext, binding: ResidentBinding): Promise<void> {
  await changeBindingStatus(transaction, binding, 'remove');
  await deleteFacePhoto(transaction, binding.id);

  for (const memberKey of await unlinkMembers(transaction.database, binding.id)) {
    const member = await requireLockedBinding(transaction, memberKey);
    if (member.status === 'active') await suspendBinding(transaction, member, 'ownerRemoval');
  }
}

export async function removeBinding(
  transaction: BindingContext,
  binding: ResidentBinding,
): Promise<void> {
  await endBinding(transaction, binding);
  await notifyUsers(transaction, [binding.userId], buildBindingRemoved(binding));
}

/** Withdraws an application or ends an approved binding, without notifying its user. */
export function leaveBinding(
  context: BindingContext,
  actor: Pick<Actor, 'compoundId' | 'bindingId'>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await endBinding(transaction, await requireLockedBinding(transaction, actor));
  });
}
