import type { approvalSchema } from '@homeward/contracts/approvals';
import type { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { grantDefaultDoors } from '../bindings/door-grant-repository';
import { findResidenceOwner, linkUnownedTenants } from '../bindings/household-repository';
import {
  buildBindingApproved,
  buildBindingRejected,
  buildTenantLinked,
} from '../bindings/messages';
import { getStaffTerms } from '../bindings/rules';
import {
  type BindingContext,
  changeBindingStatus,
  requireLockedBinding,
} from '../bindings/service';
import { lockCompound, upsertResidence } from '../compounds/repository';
import { approveFacePhoto, deleteFacePhoto, readFacePhoto } from '../faces/service';
import { notifyUsers } from '../notifications/service';
import { findApplication, listRosterMatches } from './repository';

export function approveApplication(
  context: BindingContext,
  reviewer: Actor,
  bindingId: string,
  approval: z.output<typeof approvalSchema>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { compoundId } = reviewer;
    const binding = await requireLockedBinding(transaction, { compoundId, bindingId });
    const residenceId = await upsertResidence(database, {
      compoundId,
      unitId: binding.unitId,
      roomNumber: binding.address.roomNumber,
    });
    const owner =
      binding.role === 'tenant' ? await findResidenceOwner(database, residenceId) : undefined;
    const ownerBindingId = owner?.bindingId ?? null;

    await changeBindingStatus(transaction, binding, 'approve', {
      ...getStaffTerms({ ...binding, ownerBindingId }, approval),
      residenceId,
      ownerBindingId,
      reviewedAt: clock.now(),
    });
    await grantDefaultDoors(database, binding);
    await approveFacePhoto(transaction, bindingId);
    if (binding.role === 'owner') await linkUnownedTenants(database, residenceId, bindingId);

    await notifyUsers(transaction, [binding.userId], buildBindingApproved(binding));
    if (owner) await notifyUsers(transaction, [owner.userId], buildTenantLinked(binding));
    await recordAuditEntry(transaction, reviewer, {
      action: 'applicationApproved',
      subjectId: bindingId,
      details: approval,
    });
  });
}

/** Approves those of `bindingIds` that are still roster matches, and returns their count. */
export function approveRosterMatches(
  context: BindingContext,
  reviewer: Actor,
  bindingIds: string[],
): Promise<{ count: number }> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await lockCompound(database, reviewer.compoundId);
    const matches = await listRosterMatches(database, reviewer.compoundId, clock.now());
    const selectedMatches = matches.filter(({ id }) => bindingIds.includes(id));
    for (const { id } of selectedMatches) await approveApplication(transaction, reviewer, id, {});
    return { count: selectedMatches.length };
  });
}

export function rejectApplication(
  context: BindingContext,
  reviewer: Actor,
  bindingId: string,
  rejectionReason: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { compoundId } = reviewer;
    const binding = await requireLockedBinding(transaction, { compoundId, bindingId });
    const reviewedAt = transaction.clock.now();

    await changeBindingStatus(transaction, binding, 'reject', { rejectionReason, reviewedAt });
    await deleteFacePhoto(transaction, bindingId);

    await notifyUsers(
      transaction,
      [binding.userId],
      buildBindingRejected(binding, rejectionReason),
    );
    await recordAuditEntry(transaction, reviewer, {
      action: 'applicationRejected',
      subjectId: bindingId,
    });
  });
}

export async function viewApplicantFacePhoto(
  context: Context<'database' | 'clock' | 'keyring' | 'fileStorage'>,
  reviewer: Actor,
  bindingId: string,
): Promise<Buffer> {
  const key = { compoundId: reviewer.compoundId, bindingId };
  requireFound(await findApplication(context.database, key), key);

  const jpeg = await readFacePhoto(context, bindingId);
  await recordAuditEntry(context, reviewer, { action: 'facePhotoViewed', subjectId: bindingId });
  return jpeg;
}
