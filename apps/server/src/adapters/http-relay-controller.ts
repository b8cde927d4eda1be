import { once } from 'node:events';
import { connect } from 'node:net';
import type { DoorCommandResult, DoorConnection, DoorController } from '../ports/door-controller';
import { sendDeviceRequest } from './device-http-client';

function expandPathTemplate({ pathTemplate, credentials }: DoorConnection): string {
  return pathTemplate
    .replaceAll('{username}', encodeURIComponent(credentials?.username ?? ''))
    .replaceAll('{password}', encodeURIComponent(credentials?.password ?? ''));
}

function getCommandResult(statusCode = 0): DoorCommandResult {
  if (statusCode === 401) return 'authenticationFailed';
  return statusCode >= 200 && statusCode < 300 ? 'accepted' : 'rejected';
}

/** Drives any relay that opens on one HTTP GET, such as those of Akuvox, 2N and Shelly. */
export function createHttpRelayController(): DoorController {
  return {
    async openDoor(connection, deadline) {
      const { host, port, credentials } = connection;
      const path = expandPathTemplate(connection);
      const response = await sendDeviceRequest({ host, port, path, credentials, deadline });
      return typeof response === 'string' ? response : getCommandResult(response.statusCode);
    },

    async checkHealth({ host, port }, deadline) {
      const socket = connect({ host, port });
      try {
        await once(socket, 'connect', { signal: deadline });
        return true;
      } catch {
        return false;
      } finally {
        socket.destroy();
      }
    },
  };
}
