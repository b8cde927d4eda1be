import { parseJson } from '@homeward/contracts/common';
import {
  clientMessageSchema,
  REALTIME_PATH,
  type ServerEvent,
  UNAUTHENTICATED_CLOSE_CODE,
} from '@homeward/contracts/realtime';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../context';
import type { Feature } from '../feature';
import type { AuthenticatedSession, Authorizer } from '../http/authorization';
import type { Api } from '../http/http-server';
import type { ConnectionRegistry } from './connection-registry';

/** An app in the foreground pings several times in each interval. */
const ACTIVITY_CHECK_INTERVAL_MS = 45_000;
const MAX_MESSAGES_PER_INTERVAL = 500;
const POLICY_VIOLATION_CLOSE_CODE = 1008;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

interface RealtimeRouteOptions {
  authorizer: Authorizer;
  connections: ConnectionRegistry;
  features: Feature[];
}

/** A gate unit's ID serves as its user ID and its session ID. */
async function findSubscriber(
  authorizer: Authorizer,
  token: string,
): Promise<AuthenticatedSession | undefined> {
  const session = await authorizer.findSession(token);
  if (session) return session;
  const gateUnit = await authorizer.findGateUnit(token);
  return gateUnit && { userId: gateUnit.id, sessionId: gateUnit.id };
}

function serveConnection(
  socket: WebSocket,
  context: ServerContext,
  { authorizer, connections, features }: RealtimeRouteOptions,
): void {
  let session: AuthenticatedSession | undefined;
  let hasSentToken = false;
  let messageCount = 0;

  function sendEvent(event: ServerEvent): void {
    socket.send(JSON.stringify(event));
  }

  async function authenticateConnection(sessionToken: string): Promise<void> {
    hasSentToken = true;
    session = await findSubscriber(authorizer, sessionToken);
    if (!session) return socket.close(UNAUTHENTICATED_CLOSE_CODE);
    if (socket.readyState !== socket.OPEN) return;
    connections.addConnection({ ...session, socket });
    sendEvent({ type: 'ready' });
  }

  async function handleMessage(text: string): Promise<void> {
    messageCount += 1;
    const message = parseJson(clientMessageSchema, text);
    if (message?.type === 'authenticate' && !hasSentToken) {
      return authenticateConnection(message.sessionToken);
    }
    if (!message || !session || messageCount > MAX_MESSAGES_PER_INTERVAL) {
      return socket.close(POLICY_VIOLATION_CLOSE_CODE);
    }
    if (message.type === 'ping') return sendEvent({ type: 'pong' });
    for (const feature of features) await feature.handleClientMessage?.(context, session, message);
  }

  const activityTimer = setInterval(() => {
    if (messageCount === 0) socket.terminate();
    messageCount = 0;
  }, ACTIVITY_CHECK_INTERVAL_MS);

  socket.once('close', () => clearInterval(activityTimer));
  socket.on('message', (data: Buffer) => {
    if (socket.readyState !== socket.OPEN) return;
    handleMessage(data.toString()).catch((error: unknown) => {
      context.logger.error({ err: error }, 'WebSocket message handler failed');
      socket.close(INTERNAL_ERROR_CLOSE_CODE);
    });
  });
}

/** The first message carries the session token, which keeps it out of URLs and proxy logs. */
export function registerRealtimeRoute(
  http: Api,
  context: ServerContext,
  options: RealtimeRouteOptions,
): void {
  http.get(
    REALTIME_PATH,
    { websocket: true, config: { access: 'public' }, schema: { hide: true } },
    (socket) => serveConnection(socket, context, options),
  );
}
