import type { CareFlagRequest } from '@homeward/contracts/special-care';
import { addHours } from 'date-fns';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { type BindingContext, requireLockedBinding } from '../bindings/service';
import { notifyUsers } from '../notifications/service';
import {
  type CareFlagRow,
  type CareKey,
  deleteCareFlag,
  findCareFlag,
  updateCareFlag,
  upsertCareFlag,
} from './flag-repository';
import { buildCareRequested } from './messages';
import { listCareStaffUserIds, reportLateCheckIn } from './welfare-check-service';

const HOURS_PER_DAY = 24;

async function publishCareChanged(
  context: BindingContext,
  { compoundId, userId }: Pick<Actor, 'compoundId' | 'userId'>,
): Promise<void> {
  const staffUserIds = await listCareStaffUserIds(context, compoundId);
  publishDataChanged(context, [userId, ...staffUserIds], ['specialCare']);
}

export async function getCareState(
  { database, clock }: BindingContext,
  key: CareKey,
): Promise<{ careFlag: CareFlagRow | null }> {
  return { careFlag: (await findCareFlag(database, key, clock.now())) ?? null };
}

export function saveCareFlag(
  context: BindingContext,
  staff: Actor,
  key: CareKey,
  request: CareFlagRequest,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const binding = await requireLockedBinding(transaction, key);
    if (binding.status === 'pending' || binding.status === 'rejected') {
      throw new ApiError('bindingStatusChanged', `Binding ${binding.id} is not approved`);
    }
    const { careFlag: previousFlag } = await getCareState(transaction, key);
    await upsertCareFlag(transaction.database, { ...key, ...request });
    if (!previousFlag || previousFlag.status === 'declined') {
      await notifyUsers(transaction, [binding.userId], buildCareRequested(key.compoundId));
    }
    await publishCareChanged(transaction, binding);
    await recordAuditEntry(transaction, staff, {
      action: 'careFlagSaved',
      subjectId: binding.id,
      details: { checkPeriodHours: request.checkPeriodHours },
    });
  });
}

export function removeCareFlag(context: BindingContext, staff: Actor, key: CareKey): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const binding = await requireLockedBinding(transaction, key);
    await deleteCareFlag(transaction.database, binding.id);
    await publishCareChanged(transaction, binding);
    await recordAuditEntry(transaction, staff, {
      action: 'careFlagRemoved',
      subjectId: binding.id,
    });
  });
}

export async function setCareConsent(
  context: BindingContext,
  resident: Actor,
  isGranted: boolean,
): Promise<void> {
  const { bindingId } = resident;
  const now = context.clock.now();
  requireFound(await findCareFlag(context.database, resident, now), { bindingId });
  await updateCareFlag(context.database, bindingId, {
    status: isGranted ? 'active' : 'declined',
    periodStartedAt: now,
    pausedUntil: null,
  });
  await publishCareChanged(context, resident);
}

async function requireConsent(context: BindingContext, resident: Actor): Promise<CareFlagRow> {
  const { careFlag } = await getCareState(context, resident);
  if (careFlag?.status === 'active') return careFlag;
  throw new ApiError(
    'careConsentRequired',
    `Binding ${resident.bindingId} has no active care flag`,
  );
}

export function recordCheckIn(context: BindingContext, resident: Actor): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const { lastCheckInAt: previousCheckInAt } = await requireConsent(transaction, resident);
    await updateCareFlag(database, resident.bindingId, { lastCheckInAt: clock.now() });
    await reportLateCheckIn(transaction, resident, previousCheckInAt);
    await publishCareChanged(transaction, resident);
  });
}

/** A full period starts when the pause ends. */
export async function pauseChecks(
  context: BindingContext,
  resident: Actor,
  dayCount: number,
): Promise<void> {
  await requireConsent(context, resident);
  const pausedUntil = addHours(context.clock.now(), dayCount * HOURS_PER_DAY);
  await updateCareFlag(context.database, resident.bindingId, { pausedUntil });
  await publishCareChanged(context, resident);
}
