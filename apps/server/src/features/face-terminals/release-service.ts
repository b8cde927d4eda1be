import type { Context } from '../../context';
import { DeviceError } from '../../ports/device-error';
import { hasRejectedCredentials } from '../doors/rules';
import { listSentFaces } from './face-repository';
import { deleteTerminal, lockTerminal } from './repository';
import type { Terminal } from './terminal';

/**
 * Deletes the faces on a terminal that its door no longer uses, and the record of them. Call it in
 * the transaction that changes the door: its lock stops a synchronization from sending more.
 */
export async function releaseTerminal(
  { database, faceTerminal }: Context<'database' | 'faceTerminal'>,
  { door, connection }: Terminal,
): Promise<{ mayHoldFaces: boolean }> {
  await lockTerminal(database, door.id);
  const faces = await listSentFaces(database, door.id);
  await deleteTerminal(database, door.id);
  if (faces.length === 0) return { mayHoldFaces: false };
  if (hasRejectedCredentials(door.authenticationFailureCount)) return { mayHoldFaces: true };

  try {
    const userNumbers = faces.map((face) => face.userNumber);
    await faceTerminal.removeUsers(connection, userNumbers);
  } catch (error) {
    if (error instanceof DeviceError) return { mayHoldFaces: true };
    throw error;
  }
  // An enrollment in flight can reach the terminal after the deletion.
  return { mayHoldFaces: faces.some((face) => face.status === 'sending') };
}
