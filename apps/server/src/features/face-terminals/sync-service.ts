import { isDeepStrictEqual } from 'node:util';
import type { DeviceFailure } from '@homeward/contracts/doors';
import type { TerminalStatus } from '@homeward/contracts/face-terminals';
import pMap from 'p-map';
import { runTransaction } from '../../database/transaction';
import { DeviceError } from '../../ports/device-error';
import { publishDataChanged } from '../../realtime/realtime-bus';
import { listStaffUserIds } from '../bindings/actor-repository';
import { listControlledDoors } from '../doors/controller-repository';
import { trackAuthentication } from '../doors/controller-service';
import { hasRejectedCredentials } from '../doors/rules';
import { notifyUsers } from '../notifications/service';
import { countFaces } from './face-repository';
import { buildTerminalMisconfigured } from './messages';
import { reconcileTerminal, type SyncContext } from './reconciliation';
import { lockSyncProgress, setTerminalDoors, updateTerminal } from './repository';
import { type Terminal, toTerminal } from './terminal';

/** Each terminal uses one database connection at a time, and doors need the others. */
const MAX_CONCURRENT_TERMINALS = 4;

const FAILURE_STATUSES: Record<DeviceFailure, TerminalStatus> = {
  unreachable: 'unreachable',
  timeout: 'unreachable',
  authenticationFailed: 'authenticationFailed',
  rejected: 'syncFailed',
  unsupported: 'syncFailed',
};

/** The door's health check already reports an outage or a wrong password. */
const REPORTED_STATUSES: TerminalStatus[] = ['remoteCheckIgnored', 'receiverInUse'];

async function syncTerminal(context: SyncContext, terminal: Terminal): Promise<TerminalStatus> {
  const { door } = terminal;
  if (hasRejectedCredentials(door.authenticationFailureCount)) return 'authenticationFailed';
  // Waiting for its timeout would delay the other terminals.
  if (!door.online) return 'unreachable';

  try {
    return await reconcileTerminal(context, terminal);
  } catch (error) {
    context.logger.warn({ err: error, doorId: door.id }, 'Face terminal synchronization failed');
    if (!(error instanceof DeviceError)) return 'syncFailed';
    await trackAuthentication(context, door, error.failure);
    return FAILURE_STATUSES[error.failure];
  }
}

async function recordStatus(
  context: SyncContext,
  { door }: Terminal,
  status: TerminalStatus,
): Promise<void> {
  const now = context.clock.now();
  const progress = { status, ...(await countFaces(context.database, { doorId: door.id, now })) };
  const isSynced =
    status === 'ready' && progress.pendingAdditionCount + progress.pendingRemovalCount === 0;

  await runTransaction(context, async (transaction) => {
    const { database } = transaction;
    const previousProgress = await lockSyncProgress(database, door.id);
    await updateTerminal(database, door.id, { ...progress, ...(isSynced && { syncedAt: now }) });
    if (isDeepStrictEqual(progress, previousProgress)) return;

    const userIds = await listStaffUserIds(database, door.compoundId, ['guard', 'customerService']);
    publishDataChanged(transaction, userIds, ['faceTerminals']);
    if (status !== previousProgress.status && REPORTED_STATUSES.includes(status))
      await notifyUsers(transaction, userIds, buildTerminalMisconfigured(door));
  });
}

/** Rechecks each terminal's settings, and makes its faces equal to those that may open its door. */
export async function syncFaceTerminals(context: SyncContext): Promise<void> {
  const doors = await listControlledDoors(context.database);
  const terminals = doors.flatMap((door) => toTerminal(context, door) ?? []);
  const doorIds = terminals.map(({ door }) => door.id);
  await setTerminalDoors(context.database, doorIds);

  await pMap(
    terminals,
    async (terminal) => recordStatus(context, terminal, await syncTerminal(context, terminal)),
    { concurrency: MAX_CONCURRENT_TERMINALS, stopOnError: false },
  );
}
