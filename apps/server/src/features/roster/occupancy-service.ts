import type { Resident } from '@homeward/contracts/residents';
import type { NewResident, RosterOwner } from '@homeward/contracts/roster';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { upsertUser } from '../accounts/repository';
import { recordAuditEntry } from '../audit-log/service';
import { grantDefaultDoors } from '../bindings/door-grant-repository';
import { findResidenceOwner, linkUnownedTenants } from '../bindings/household-repository';
import { buildResidentAdded, buildTenantLinked } from '../bindings/messages';
import { insertBinding } from '../bindings/repository';
import { getStaffTerms } from '../bindings/rules';
import { publishBindingChanged, requireLockedBinding } from '../bindings/service';
import { getCompoundProfile, lockCompound } from '../compounds/repository';
import { notifyUsers } from '../notifications/service';
import { listResidenceMemberRows } from '../residents/repository';
import { changeResidentStatus } from '../residents/service';
import { replaceOwners } from './owner-repository';
import { requireResidence } from './residence-service';
import { publishRosterChanged, type RosterContext } from './roster-change';

/** Creates an active binding for a person who cannot apply in the app. */
export function addResident(
  context: RosterContext,
  admin: Actor,
  residenceId: string,
  { displayName, phoneNumber, role, endDate }: NewResident,
): Promise<{ id: string }> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockCompound(database, compoundId);
    const { unitId, address } = await requireResidence(database, admin, residenceId);
    const { timeZone } = await getCompoundProfile(database, compoundId);
    const owner = role === 'owner' ? undefined : await findResidenceOwner(database, residenceId);
    const ownerBindingId = owner?.bindingId ?? null;

    const inserted = await insertBinding(database, {
      ...getStaffTerms({ role, ownerBindingId, timeZone }, { endDate }),
      userId: await upsertUser(database, { phoneNumber }),
      compoundId,
      unitId,
      roomNumber: address.roomNumber,
      residenceId,
      role,
      status: 'active',
      ownerBindingId,
      memberName: displayName,
      createdAt: clock.now(),
      reviewedAt: clock.now(),
    });
    if (!inserted)
      throw new ApiError('bindingAlreadyExists', 'phoneNumber is already bound to this residence');

    const binding = await requireLockedBinding(transaction, { compoundId, bindingId: inserted.id });
    await grantDefaultDoors(database, binding);
    if (role === 'owner') await linkUnownedTenants(database, residenceId, binding.id);

    await notifyUsers(transaction, [binding.userId], buildResidentAdded(binding));
    if (owner && role === 'tenant')
      await notifyUsers(transaction, [owner.userId], buildTenantLinked(binding));
    await publishBindingChanged(transaction, binding);
    await recordAuditEntry(transaction, admin, { action: 'residentAdded', subjectId: binding.id });
    return inserted;
  });
}

/** Removes owners last, because removing an owner suspends and notifies the remaining members. */
async function removeMembers(
  transaction: RosterContext,
  admin: Actor,
  members: Pick<Resident, 'id' | 'role'>[],
): Promise<void> {
  const owners = members.filter(({ role }) => role === 'owner');
  const otherMembers = members.filter(({ role }) => role !== 'owner');
  for (const { id } of [...otherMembers, ...owners])
    await changeResidentStatus(transaction, admin, id, 'remove');
}

/** Ignores each of `bindingIds` that is not a current member, so a repeated request changes nothing. */
export function recordMoveOut(
  context: RosterContext,
  admin: Actor,
  residenceId: string,
  bindingIds: string[],
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockCompound(database, admin.compoundId);
    await requireResidence(database, admin, residenceId);
    const members = await listResidenceMemberRows(database, admin.compoundId, residenceId);
    const leavingMembers = members.filter(({ id }) => bindingIds.includes(id));
    await removeMembers(transaction, admin, leavingMembers);
  });
}

/** Removes every member and replaces the registered owners. Bills stay with the residence. */
export function recordSale(
  context: RosterContext,
  admin: Actor,
  residenceId: string,
  newOwners: RosterOwner[],
): Promise<void> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockCompound(database, compoundId);
    await requireResidence(database, admin, residenceId);
    const members = await listResidenceMemberRows(database, compoundId, residenceId);
    await removeMembers(transaction, admin, members);
    await replaceOwners(database, [{ id: residenceId, owners: newOwners }]);
    await recordAuditEntry(transaction, admin, { action: 'residenceSold', subjectId: residenceId });
    await publishRosterChanged(transaction, compoundId);
  });
}
