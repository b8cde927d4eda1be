import type { DoorRemoval, DoorUpdate, NewDoor } from '@homeward/contracts/door-settings';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { deleteBindingGrants, grantDoorToStaff } from '../bindings/bulk-grant-repository';
import { setDoorOnline } from '../doors/controller-repository';
import { decryptConnection, encryptConnection } from '../doors/controller-service';
import { updateDoor } from '../doors/repository';
import { createDoor, requireDeviceAddress } from '../doors/service';
import { listDoorGateUnitIds } from '../gate-units/repository';
import { revokeGateUnit } from '../gate-units/service';
import { deleteEntryGrants } from '../person-lists/door-grant-repository';
import { deletePassGrants } from '../visitor-passes/door-grant-repository';
import { applyDefaultDoorChange, publishDoorsChanged } from './default-door-service';
import { requireDoorRow } from './query-service';
import { listDoorRows, lockDoorSettings } from './repository';
import { resolveConnection, usesStoredCredentials } from './rules';
import { clearPreviousTerminal, isTerminalOfDoor } from './terminal-service';

type SettingsContext = Context<
  'database' | 'clock' | 'config' | 'keyring' | 'realtimeBus' | 'faceTerminal'
>;

/** Two doors on one face terminal would delete each other's faces. */
async function requireNoConflict(
  transaction: SettingsContext,
  { compoundId, doorId }: { compoundId: string; doorId?: string },
  { name, connection }: Pick<NewDoor, 'name' | 'connection'>,
): Promise<void> {
  const doors = await listDoorRows(transaction.database, compoundId);
  const otherDoors = doors.filter((door) => door.id !== doorId);
  if (otherDoors.some((door) => door.name === name))
    throw new ApiError('doorNameTaken', `Another door has the name ${name}`);
  if (otherDoors.some((door) => isTerminalOfDoor(transaction, door, connection)))
    throw new ApiError(
      'terminalAlreadyUsed',
      `Another door uses the terminal at ${connection.host}`,
    );
}

export function addDoor(
  context: SettingsContext,
  admin: Actor,
  { unitIds, isGrantedToStaff, ...door }: NewDoor,
): Promise<{ id: string }> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    await lockDoorSettings(transaction.database, compoundId);
    await requireNoConflict(transaction, { compoundId }, door);
    const doorId = await createDoor(transaction, { ...door, compoundId });
    await applyDefaultDoorChange(transaction, compoundId, { unitIds, addedDoorIds: [doorId] });
    if (isGrantedToStaff) await grantDoorToStaff(transaction.database, { compoundId, doorId });

    await recordAuditEntry(transaction, admin, {
      action: 'doorAdded',
      subjectId: doorId,
      details: { unitIds, isGrantedToStaff },
    });
    publishDoorsChanged(transaction, compoundId);
    return { id: doorId };
  });
}

export function editDoor(
  context: SettingsContext,
  admin: Actor,
  doorId: string,
  update: DoorUpdate,
): Promise<void> {
  const { compoundId } = admin;
  const { name, kind, unitIds } = update;
  return runTransaction(context, async (transaction) => {
    await lockDoorSettings(transaction.database, compoundId);
    const door = await requireDoorRow(transaction, compoundId, doorId);
    await requireDeviceAddress(transaction, compoundId, update.connection.host);
    await requireNoConflict(transaction, { compoundId, doorId }, update);
    const storedConnection = decryptConnection(transaction, door);
    const connection = resolveConnection(update, storedConnection);

    await applyDefaultDoorChange(transaction, compoundId, { unitIds, addedDoorIds: [doorId] });
    await applyDefaultDoorChange(transaction, compoundId, {
      unitIds: door.unitIds.filter((unitId) => !unitIds.includes(unitId)),
      removedDoorIds: [doorId],
    });
    if (!isTerminalOfDoor(transaction, door, connection))
      await clearPreviousTerminal(transaction, admin, door, update);
    await updateDoor(transaction.database, doorId, {
      name,
      kind,
      encryptedConnection: encryptConnection(transaction, connection),
      ...(!usesStoredCredentials(update, storedConnection) && { authenticationFailureCount: 0 }),
    });

    await recordAuditEntry(transaction, admin, {
      action: 'doorUpdated',
      subjectId: doorId,
      details: { unitIds },
    });
    publishDoorsChanged(transaction, compoundId);
  });
}

/** Keeps only the door's name and history. Its credentials, grants and gate units are deleted. */
export function removeDoor(
  context: SettingsContext,
  admin: Actor,
  doorId: string,
  removal: DoorRemoval,
): Promise<void> {
  const { compoundId } = admin;
  const now = context.clock.now();
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    await lockDoorSettings(database, compoundId);
    const door = await requireDoorRow(transaction, compoundId, doorId);
    await clearPreviousTerminal(transaction, admin, door, removal);

    await applyDefaultDoorChange(transaction, compoundId, {
      unitIds: door.unitIds,
      removedDoorIds: [doorId],
    });
    await deleteBindingGrants(database, doorId);
    await deletePassGrants(database, doorId);
    await deleteEntryGrants(database, doorId);
    for (const gateUnitId of await listDoorGateUnitIds(database, doorId))
      await revokeGateUnit(transaction, admin, gateUnitId);
    // Ends a current outage, which would otherwise be reported forever.
    await setDoorOnline(database, doorId, { online: true, now });
    await updateDoor(database, doorId, {
      removedAt: now,
      coordinates: null,
      encryptedConnection: Buffer.alloc(0),
    });

    await recordAuditEntry(transaction, admin, { action: 'doorRemoved', subjectId: doorId });
    publishDoorsChanged(transaction, compoundId);
  });
}
