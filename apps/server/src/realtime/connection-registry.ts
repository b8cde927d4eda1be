import { UNAUTHENTICATED_CLOSE_CODE } from '@homeward/contracts/realtime';
import type { WebSocket } from 'ws';
import type { AuthenticatedSession } from '../http/authorization';
import type { BusMessage } from './realtime-bus';

const SERVICE_RESTART_CLOSE_CODE = 1012;

interface Connection extends AuthenticatedSession {
  socket: WebSocket;
}

/** The authenticated WebSockets of this server instance. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, Set<Connection>>();

  addConnection(connection: Connection): void {
    const userConnections = this.connectionsByUserId.get(connection.userId) ?? new Set();
    this.connectionsByUserId.set(connection.userId, userConnections.add(connection));

    connection.socket.once('close', () => {
      userConnections.delete(connection);
      if (userConnections.size === 0) this.connectionsByUserId.delete(connection.userId);
    });
  }

  listUserIds(): string[] {
    return [...this.connectionsByUserId.keys()];
  }

  deliverMessage(message: Exclude<BusMessage, { kind: 'compoundEvent' }>): void {
    if (message.kind === 'sessionRevoked') {
      for (const { sessionId, socket } of this.connectionsByUserId.get(message.userId) ?? []) {
        if (sessionId === message.sessionId) socket.close(UNAUTHENTICATED_CLOSE_CODE);
      }
      return;
    }

    const payload = Buffer.from(JSON.stringify(message.event));
    for (const userId of message.userIds) {
      for (const { socket } of this.connectionsByUserId.get(userId) ?? []) {
        socket.send(payload, { binary: false });
      }
    }
  }

  /** Makes every app reconnect, which authenticates it again and refetches its data. */
  closeAllConnections(): void {
    for (const userConnections of this.connectionsByUserId.values()) {
      for (const { socket } of userConnections) socket.close(SERVICE_RESTART_CLOSE_CODE);
    }
  }
}
