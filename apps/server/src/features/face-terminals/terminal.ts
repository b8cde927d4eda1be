import { isFaceTerminal } from '@homeward/contracts/doors';
import type { Context } from '../../context';
import type { TerminalConnection } from '../../ports/face-terminal';
import type { ControlledDoor } from '../../ports/door-controller';
import { decryptConnection } from '../doors/controller-service';

export const EVENT_ROUTE_PREFIX = '/terminal-events';
const EVENT_SECRET_BYTES = 16;

export interface Terminal {
  door: ControlledDoor;
  connection: TerminalConnection;
}

/** Returns undefined when the door's controller is not a face terminal. */
export function toTerminal(
  context: Context<'keyring'>,
  door: ControlledDoor,
): Terminal | undefined {
  const connection = decryptConnection(context, door);
  return isFaceTerminal(connection) ? { door, connection } : undefined;
}

/** Authenticates the terminal's events. It changes with the device's password. */
export function deriveEventSecret(
  { keyring }: Context<'keyring'>,
  { door, connection }: Terminal,
): string {
  return keyring
    .hashText(`terminalEvents:${door.id}:${connection.credentials.password}`)
    .toString('hex', 0, EVENT_SECRET_BYTES);
}

/** Returns the route, below /api/v1, to which the terminal posts its events. */
export function getEventPath(context: Context<'keyring'>, terminal: Terminal): string {
  return `${EVENT_ROUTE_PREFIX}/${terminal.door.id}/${deriveEventSecret(context, terminal)}`;
}
