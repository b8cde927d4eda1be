import { once } from 'node:events';
import { connect } from 'node:net';
import type { DriverConnection } from '@homeward/contracts/doors';
import { DeviceError } from '../ports/device-error';
import type { DoorController } from '../ports/door-controller';
import { getCommandResult, sendDeviceRequest } from './device-http-client';

type RelayConnection = DriverConnection<'httpRelay'>;

function expandPathTemplate({ pathTemplate, credentials }: RelayConnection): string {
  return pathTemplate
    .replaceAll('{username}', encodeURIComponent(credentials?.username ?? ''))
    .replaceAll('{password}', encodeURIComponent(credentials?.password ?? ''));
}

async function triggerRelay(connection: RelayConnection, deadline: AbortSignal): Promise<void> {
  const path = expandPathTemplate(connection);
  const response = await sendDeviceRequest({ ...connection, path, deadline });
  const { statusCode = 0 } = response.resume();
  if (statusCode >= 200 && statusCode < 300) return;
  throw new DeviceError(
    statusCode === 401 ? 'authenticationFailed' : 'rejected',
    `Relay returned HTTP status ${statusCode}`,
  );
}

/** Drives any relay that opens on one HTTP GET, such as those of Akuvox, 2N and Shelly. */
export const httpRelayController: DoorController<RelayConnection> = {
  openDoor: (connection, deadline) => getCommandResult(triggerRelay(connection, deadline)),

  async checkHealth({ host, port }, deadline) {
    const socket = connect({ host, port });
    try {
      await once(socket, 'connect', { signal: deadline });
      return 'reachable';
    } catch {
      return 'unreachable';
    } finally {
      socket.destroy();
    }
  },
};
