import { hasStaffRole } from '@homeward/contracts/bindings';
import type { NewStaffMember, StaffUpdate } from '@homeward/contracts/staff';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { upsertUser } from '../accounts/repository';
import { recordAuditEntry } from '../audit-log/service';
import { listStaffUserIds } from '../bindings/actor-repository';
import { lockFellowAdmins } from '../bindings/erasure-repository';
import { type BindingChanges, insertBinding, updateBinding } from '../bindings/repository';
import { type BindingContext, setBindingDoors } from '../bindings/service';
import { requireCompoundDoors } from '../doors/service';
import { deleteStaffDeliveries } from '../notifications/repository';
import { unassignTickets } from '../tickets/repository';
import { findStaffMember } from './repository';

async function publishStaffChanged(
  transaction: BindingContext,
  compoundId: string,
  userId: string,
): Promise<void> {
  const adminUserIds = await listStaffUserIds(transaction.database, compoundId, ['admin']);
  publishDataChanged(transaction, [userId], ['bindings', 'doors']);
  publishDataChanged(transaction, adminUserIds, ['staff']);
}

/** Takes the lock that account deletion takes, so no two requests can remove the last two admins. */
async function changeStaffBinding(
  transaction: BindingContext,
  admin: Actor,
  bindingId: string,
  changes: BindingChanges,
): Promise<{ userId: string }> {
  const { database } = transaction;
  const { compoundId } = admin;
  const key = { compoundId, bindingId };
  await lockFellowAdmins(database, admin.userId);
  const { userId } = requireFound(await findStaffMember(database, key), key);
  await updateBinding(database, bindingId, changes);

  const adminUserIds = await listStaffUserIds(database, compoundId, ['admin']);
  if (adminUserIds.length === 0)
    throw new ApiError('lastAdmin', `Binding ${bindingId} is the compound's last admin`);
  await publishStaffChanged(transaction, compoundId, userId);
  return { userId };
}

/** A phone number without an account finds the binding at its first sign-in. */
export function addStaffMember(
  context: BindingContext,
  admin: Actor,
  { phoneNumber, name, staffRoles, doorIds }: NewStaffMember,
): Promise<{ id: string }> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await requireCompoundDoors(transaction, compoundId, doorIds);
    const userId = await upsertUser(database, { phoneNumber });
    const binding = await insertBinding(database, {
      userId,
      compoundId,
      role: 'staff',
      status: 'active',
      memberName: name,
      staffRoles,
      createdAt: clock.now(),
    });
    if (!binding)
      throw new ApiError('alreadyStaff', `phoneNumber is already staff of compound ${compoundId}`);

    await setBindingDoors(transaction, { id: binding.id, compoundId }, doorIds);
    await recordAuditEntry(transaction, admin, {
      action: 'staffAdded',
      subjectId: binding.id,
      details: { staffRoles, doorIds },
    });
    await publishStaffChanged(transaction, compoundId, userId);
    return binding;
  });
}

export function updateStaffMember(
  context: BindingContext,
  admin: Actor,
  bindingId: string,
  { name, staffRoles, doorIds }: StaffUpdate,
): Promise<void> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    await requireCompoundDoors(transaction, compoundId, doorIds);
    await changeStaffBinding(transaction, admin, bindingId, { memberName: name, staffRoles });
    await setBindingDoors(transaction, { id: bindingId, compoundId }, doorIds);
    if (!hasStaffRole(staffRoles, 'customerService'))
      await unassignTickets(transaction.database, [bindingId]);
    await recordAuditEntry(transaction, admin, {
      action: 'staffUpdated',
      subjectId: bindingId,
      details: { staffRoles, doorIds },
    });
  });
}

export function removeStaffMember(
  context: BindingContext,
  admin: Actor,
  bindingId: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { userId } = await changeStaffBinding(transaction, admin, bindingId, {
      status: 'removed',
    });
    await deleteStaffDeliveries(transaction.database, { compoundId: admin.compoundId, userId });
    await unassignTickets(transaction.database, [bindingId]);
    await recordAuditEntry(transaction, admin, { action: 'staffRemoved', subjectId: bindingId });
  });
}
