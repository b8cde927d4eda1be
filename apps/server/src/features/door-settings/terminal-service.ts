import type { DoorRemoval } from '@homeward/contracts/door-settings';
import { type DoorConnection, isFaceTerminal, isSameDevice } from '@homeward/contracts/doors';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { releaseTerminal } from '../face-terminals/release-service';
import { toTerminal } from '../face-terminals/terminal';
import type { DoorRow } from './repository';

/** True when `connection` is a face terminal, and the one that `door` uses. */
export function isTerminalOfDoor(
  context: Context<'keyring'>,
  door: DoorRow,
  connection: DoorConnection,
): boolean {
  const terminal = toTerminal(context, door);
  if (!terminal) return false;
  return isFaceTerminal(connection) && isSameDevice(terminal.connection, connection);
}

/** Does nothing for a door without a face terminal. */
export async function clearPreviousTerminal(
  transaction: Context<'database' | 'clock' | 'keyring' | 'faceTerminal'>,
  admin: Actor,
  door: DoorRow,
  { mayAbandonFaces }: DoorRemoval,
): Promise<void> {
  const terminal = toTerminal(transaction, door);
  if (!terminal) return;
  const { mayHoldFaces } = await releaseTerminal(transaction, terminal);
  if (!mayHoldFaces) return;

  if (!mayAbandonFaces) {
    throw new ApiError(
      'facesLeftOnTerminal',
      `The terminal of doorId ${door.id} did not confirm the deletion of its faces`,
    );
  }
  await recordAuditEntry(transaction, admin, {
    action: 'terminalFacesAbandoned',
    subjectId: door.id,
  });
}
