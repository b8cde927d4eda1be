import type { StatusChangeAction } from '@homeward/contracts/bindings';
import type { MemberUpdate, NewMember } from '@homeward/contracts/household';
import { hoursToMilliseconds } from 'date-fns';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Resident } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { upsertUser } from '../accounts/repository';
import { buildMemberAdded } from '../bindings/messages';
import { insertBinding, type ResidentBinding, updateBinding } from '../bindings/repository';
import { getTenancyTerms } from '../bindings/rules';
import {
  type BindingContext,
  leaveBinding,
  publishBindingChanged,
  removeBinding,
  requireLockedBinding,
  resumeBinding,
  setBindingDoors,
  suspendBinding,
} from '../bindings/service';
import { requireGrantedDoors } from '../doors/service';
import { notifyUsers } from '../notifications/service';
import { requireNotBlocked } from '../person-lists/query-service';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { findPendingBinding, isSuspendedByStaff, listMemberRows } from './repository';
import { canManageMember } from './rules';

const MAX_HOUSEHOLD_SIZE = 20;

/** Each addition sends a message to a number that the owner chooses. */
const ADDITION_LIMIT: RateLimit = {
  name: 'membersPerDay',
  maxHitCount: 30,
  windowMs: hoursToMilliseconds(24),
  errorCode: 'tooManyRequests',
};

/** Locks the owner, so that a concurrent removal of the owner sees the new member. */
async function requireActiveOwner(
  transaction: BindingContext,
  resident: Resident,
): Promise<ResidentBinding> {
  const owner = await requireLockedBinding(transaction, resident);
  if (owner.role !== 'owner' || owner.status !== 'active')
    throw new ApiError('forbidden', `Binding ${owner.id} is not an active owner`);
  return owner;
}

async function requireManagedMember(
  transaction: BindingContext,
  owner: Resident,
  memberId: string,
): Promise<ResidentBinding> {
  const member = await requireLockedBinding(transaction, { ...owner, bindingId: memberId });
  if (member.residenceId === owner.residenceId && canManageMember(owner, member)) return member;
  throw new ApiError(
    'forbidden',
    `Binding ${owner.bindingId} does not manage memberId ${memberId}`,
  );
}

export function setLivesInResidence(
  context: BindingContext,
  owner: Resident,
  livesInResidence: boolean,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await requireActiveOwner(transaction, owner);
    await updateBinding(transaction.database, owner.bindingId, { livesInResidence });
    publishDataChanged(transaction, [owner.userId], ['household']);
  });
}

/** The result is the same whether or not the phone number has an account. */
export function addMember(
  context: BindingContext & Context<'keyring'>,
  resident: Resident,
  newMember: NewMember,
): Promise<{ id: string }> {
  const {
    phoneNumber,
    role,
    displayName,
    doorIds,
    endDate,
    ownerLivesInResidence,
    ...permissions
  } = newMember;
  const { compoundId, residenceId } = resident;

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const owner = await requireActiveOwner(transaction, resident);
    await requireNotBlocked(transaction, owner.id);
    await requireGrantedDoors(transaction, owner.id, doorIds);
    await consumeRateLimit(transaction, ADDITION_LIMIT, owner.id);
    if ((await listMemberRows(database, residenceId)).length >= MAX_HOUSEHOLD_SIZE) {
      throw new ApiError('tooManyMembers', `A residence can have ${MAX_HOUSEHOLD_SIZE} bindings`);
    }

    const occupant = {
      userId: await upsertUser(database, { phoneNumber }),
      unitId: owner.unitId,
      roomNumber: owner.address.roomNumber,
    };
    if (await isSuspendedByStaff(database, { userId: occupant.userId, residenceId }))
      throw new ApiError('suspendedByStaff', 'Staff suspended phoneNumber at this residence');
    const application = await findPendingBinding(database, occupant);
    if (application) await leaveBinding(transaction, application);

    const inserted = await insertBinding(database, {
      ...occupant,
      ...permissions,
      ...getTenancyTerms({ ...owner, role }, endDate),
      compoundId,
      residenceId,
      role,
      status: 'active',
      ownerBindingId: owner.id,
      memberName: displayName,
      createdAt: clock.now(),
    });
    if (!inserted)
      throw new ApiError('bindingAlreadyExists', 'phoneNumber is already bound to this residence');

    const member = await requireLockedBinding(transaction, { compoundId, bindingId: inserted.id });
    await setBindingDoors(transaction, member, doorIds);
    if (ownerLivesInResidence !== undefined)
      await setLivesInResidence(transaction, resident, ownerLivesInResidence);
    await notifyUsers(transaction, [member.userId], buildMemberAdded(member));
    await publishBindingChanged(transaction, member);
    return inserted;
  });
}

export function updateMember(
  context: BindingContext,
  owner: Resident,
  memberId: string,
  update: MemberUpdate,
): Promise<void> {
  const { displayName, doorIds, endDate, ...permissions } = update;
  return runTransaction(context, async (transaction) => {
    const member = await requireManagedMember(transaction, owner, memberId);
    await requireNotBlocked(transaction, owner.bindingId);
    await requireGrantedDoors(transaction, owner.bindingId, doorIds);

    await updateBinding(transaction.database, memberId, {
      ...permissions,
      ...getTenancyTerms(member, endDate),
      memberName: displayName,
    });
    await setBindingDoors(transaction, member, doorIds);
    await publishBindingChanged(transaction, member);
  });
}

export function changeMemberStatus(
  context: BindingContext,
  owner: Resident,
  memberId: string,
  action: StatusChangeAction,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const member = await requireManagedMember(transaction, owner, memberId);
    if (member.suspensionCause === 'staff') {
      throw new ApiError('suspendedByStaff', `Only staff can ${action} memberId ${memberId}`);
    }

    if (action === 'suspend') return suspendBinding(transaction, member, 'owner');
    if (action === 'remove') return removeBinding(transaction, member);
    await requireNotBlocked(transaction, owner.bindingId);
    return resumeBinding(transaction, member);
  });
}
