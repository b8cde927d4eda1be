import type { Page } from '@homeward/contracts/common';
import type {
  Resident,
  ResidentDetail,
  residentSearchQuerySchema,
  residentUpdateSchema,
} from '@homeward/contracts/residents';
import type { z } from 'zod';
import type { Context } from '../../context';
import { mapPage } from '../../database/pagination';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { listGrantedDoorIds } from '../bindings/door-grant-repository';
import { type ResidentBinding, updateBinding } from '../bindings/repository';
import { getStaffTerms, resolveBindingStatus } from '../bindings/rules';
import {
  type BindingContext,
  publishBindingChanged,
  removeBinding,
  requireLockedBinding,
  resumeBinding,
  setBindingDoors,
  suspendBinding,
} from '../bindings/service';
import { findResidentRow, listResidentRows } from './repository';
import { parseResidentFilter } from './search-filter';

const STATUS_CHANGES = {
  suspend: { changeStatus: suspendBinding, auditAction: 'residentSuspended' },
  resume: { changeStatus: resumeBinding, auditAction: 'residentResumed' },
  remove: { changeStatus: removeBinding, auditAction: 'residentRemoved' },
} as const;

export async function listResidents(
  { database, clock }: Context<'database' | 'clock'>,
  compoundId: string,
  { search, ...pageQuery }: z.output<typeof residentSearchQuerySchema>,
): Promise<Page<Resident>> {
  const filter = search ? parseResidentFilter(search) : null;
  const page = await listResidentRows(database, compoundId, filter, pageQuery);
  const now = clock.now();
  return mapPage(page, (resident) => resolveBindingStatus(resident, now));
}

export async function getResident(
  { database, clock }: Context<'database' | 'clock'>,
  key: { compoundId: string; bindingId: string },
): Promise<ResidentDetail> {
  const resident = requireFound(await findResidentRow(database, key), key);
  const { ownerBindingId } = resident;
  return {
    ...resolveBindingStatus(resident, clock.now()),
    doorIds: await listGrantedDoorIds(database, resident.id),
    ownerDoorIds: ownerBindingId ? await listGrantedDoorIds(database, ownerBindingId) : null,
  };
}

async function requireApprovedBinding(
  transaction: BindingContext,
  { compoundId }: Actor,
  bindingId: string,
): Promise<ResidentBinding> {
  const binding = await requireLockedBinding(transaction, { compoundId, bindingId });
  if (binding.status === 'active' || binding.status === 'suspended') return binding;
  throw new ApiError('bindingStatusChanged', `Binding ${bindingId} has status ${binding.status}`);
}

export function updateResident(
  context: BindingContext,
  staff: Actor,
  bindingId: string,
  update: z.output<typeof residentUpdateSchema>,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const binding = await requireApprovedBinding(transaction, staff, bindingId);
    await updateBinding(transaction.database, bindingId, getStaffTerms(binding, update));
    await setBindingDoors(transaction, binding, update.doorIds);
    await publishBindingChanged(transaction, binding);
    await recordAuditEntry(transaction, staff, {
      action: 'residentUpdated',
      subjectId: bindingId,
      details: update,
    });
  });
}

export function changeResidentStatus(
  context: BindingContext,
  staff: Actor,
  bindingId: string,
  action: keyof typeof STATUS_CHANGES,
): Promise<void> {
  const { changeStatus, auditAction } = STATUS_CHANGES[action];
  return runTransaction(context, async (transaction) => {
    await changeStatus(transaction, await requireApprovedBinding(transaction, staff, bindingId));
    await recordAuditEntry(transaction, staff, { action: auditAction, subjectId: bindingId });
  });
}
