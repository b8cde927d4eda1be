import type { HealthCode, HealthCodeUpdate } from '@homeward/contracts/health-codes';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { type BindingContext, requireLockedBinding } from '../bindings/service';
import { getEndsAt } from '../compounds/calendar';
import { findStoredHealthCode, upsertHealthCode } from './repository';
import { resolveHealthCode } from './rules';

export async function getHealthCode(
  { database, clock }: Context<'database' | 'clock'>,
  { compoundId, bindingId }: { compoundId: string; bindingId: string },
): Promise<HealthCode> {
  const key = { compoundId, bindingId };
  return resolveHealthCode(
    requireFound(await findStoredHealthCode(database, key), key),
    clock.now(),
  );
}

export function setHealthCode(
  context: BindingContext,
  staff: Actor,
  bindingId: string,
  update: HealthCodeUpdate,
): Promise<void> {
  const { compoundId } = staff;
  return runTransaction(context, async (transaction) => {
    const { userId, timeZone } = await requireLockedBinding(transaction, { compoundId, bindingId });
    await upsertHealthCode(transaction.database, {
      ...update,
      userId,
      compoundId,
      endsAt: getEndsAt(update.endDate, timeZone),
    });
    await recordAuditEntry(transaction, staff, {
      action: 'healthCodeUpdated',
      subjectId: bindingId,
      details: update,
    });
    publishDataChanged(transaction, [userId], ['credentials']);
  });
}
