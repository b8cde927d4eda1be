import type { DefaultDoorChange } from '@homeward/contracts/door-settings';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import {
  grantUnitDoors,
  lockApplications,
  revokeUnitDoors,
} from '../bindings/bulk-grant-repository';
import type { BindingContext } from '../bindings/service';
import { requireCompoundDoors } from '../doors/service';
import { addDefaultDoors, deleteDefaultDoors, listUnitDoors } from './default-door-repository';
import { lockDoorSettings } from './repository';

export function publishDoorsChanged(context: BindingContext, compoundId: string): void {
  publishToCompound(context, compoundId, 'doors', 'household', 'residents', 'map');
}

async function requireCompoundUnits(
  { database }: BindingContext,
  compoundId: string,
  unitIds: string[],
): Promise<void> {
  const knownIds = new Set((await listUnitDoors(database, compoundId)).map((unit) => unit.id));
  const unitId = unitIds.find((id) => !knownIds.has(id));
  if (unitId) throw new ApiError('notFound', `Compound ${compoundId} has no unitId ${unitId}`);
}

/** Changes the units' defaults, and the doors of the people who already live there. */
export async function applyDefaultDoorChange(
  transaction: BindingContext,
  compoundId: string,
  {
    unitIds,
    addedDoorIds = [],
    removedDoorIds = [],
  }: Partial<DefaultDoorChange> & { unitIds: string[] },
): Promise<void> {
  const { database } = transaction;
  await requireCompoundUnits(transaction, compoundId, unitIds);
  await lockApplications(database, unitIds);
  await revokeUnitDoors(database, await deleteDefaultDoors(database, unitIds, removedDoorIds));
  await grantUnitDoors(database, await addDefaultDoors(database, unitIds, addedDoorIds));
}

export function changeDefaultDoors(
  context: BindingContext,
  admin: Actor,
  change: DefaultDoorChange,
): Promise<void> {
  const { compoundId } = admin;
  const doorIds = [...change.addedDoorIds, ...change.removedDoorIds];
  return runTransaction(context, async (transaction) => {
    await lockDoorSettings(transaction.database, compoundId);
    await requireCompoundDoors(transaction, compoundId, doorIds);
    await applyDefaultDoorChange(transaction, compoundId, change);
    for (const doorId of new Set(doorIds)) {
      await recordAuditEntry(transaction, admin, {
        action: 'defaultDoorsChanged',
        subjectId: doorId,
        details: { unitIds: change.unitIds, isAdded: change.addedDoorIds.includes(doorId) },
      });
    }
    publishDoorsChanged(transaction, compoundId);
  });
}
