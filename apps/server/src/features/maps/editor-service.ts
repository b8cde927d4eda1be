import type { MapUpdate } from '@homeward/contracts/map-editor';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import type { Actor } from '../../http/authorization';
import { publishToCompound } from '../../realtime/realtime-bus';
import { recordAuditEntry } from '../audit-log/service';
import { listCompoundDoors } from '../doors/repository';
import { replaceCompoundMap } from './editor-repository';

/** Ignores unknown IDs, so that a door or building removed during a long edit does not void it. */
export function saveCompoundMap(
  context: Context<'database' | 'clock' | 'realtimeBus'>,
  admin: Actor,
  update: MapUpdate,
): Promise<void> {
  const { compoundId } = admin;
  return runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const doors = await listCompoundDoors(database, compoundId);
    const gates = update.gates.filter((gate) => doors.some((door) => door.id === gate.id));
    await replaceCompoundMap(database, compoundId, { ...update, gates });
    await recordAuditEntry(transaction, admin, { action: 'mapUpdated', subjectId: compoundId });
    publishToCompound(transaction, compoundId, 'map');
  });
}
