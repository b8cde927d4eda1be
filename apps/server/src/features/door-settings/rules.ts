import type { ConnectionInput } from '@homeward/contracts/door-settings';
import { type DoorConnection, getCredentials, isSameDevice } from '@homeward/contracts/doors';
import { ApiError } from '../../http/api-error';

export function replacePassword(connection: DoorConnection, password: string): DoorConnection {
  if (connection.driver === 'weigeng' || !connection.credentials) return connection;
  return { ...connection, credentials: { ...connection.credentials, password } };
}

export function usesStoredCredentials(input: ConnectionInput, stored: DoorConnection): boolean {
  const { connection, keepsPassword = false } = input;
  return keepsPassword && getCredentials(connection)?.username === getCredentials(stored)?.username;
}

/** A stored password goes only to the device for which it was entered. */
export function resolveConnection(
  { connection, keepsPassword }: ConnectionInput,
  stored: DoorConnection | undefined,
): DoorConnection {
  if (!keepsPassword) return connection;
  const credentials = stored && isSameDevice(stored, connection) && getCredentials(stored);
  if (credentials) return replacePassword(connection, credentials.password);
  throw new ApiError(
    'devicePasswordRequired',
    `No password is stored for ${connection.driver} at ${connection.host}:${connection.port}`,
  );
}
