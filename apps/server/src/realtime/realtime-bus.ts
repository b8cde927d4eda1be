import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { parseJson } from '@homeward/contracts/common';
import { serverEventSchema, type Topic } from '@homeward/contracts/realtime';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { keepDedicatedConnection } from '../database/dedicated-connection';
import type { Authorizer } from '../http/authorization';
import type { Worker } from '../jobs/worker';
import type { ConnectionRegistry } from './connection-registry';
import { createFragmentReader, splitIntoFragments } from './fragments';

const CHANNEL = 'realtime';

const busMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), userIds: z.array(z.string()), event: serverEventSchema }),
  z.object({ kind: z.literal('compoundEvent'), compoundId: z.string(), event: serverEventSchema }),
  z.object({ kind: z.literal('sessionRevoked'), userId: z.string(), sessionId: z.string() }),
]);
export type BusMessage = z.infer<typeof busMessageSchema>;

export interface RealtimeBus {
  /** Delivers to the WebSockets of every instance, at most once. */
  publishMessage: (message: BusMessage) => void;
}

/** Tells the users' open apps to refetch the queries of `topics`. */
export function publishDataChanged(
  { realtimeBus }: Context<'realtimeBus'>,
  userIds: string[],
  topics: Topic[],
): void {
  if (userIds.length === 0) return;
  realtimeBus.publishMessage({
    kind: 'event',
    userIds: [...new Set(userIds)],
    event: { type: 'dataChanged', topics },
  });
}

/** Does the same for every active resident and staff member of the compound. */
export function publishToCompound(
  { realtimeBus }: Context<'realtimeBus'>,
  compoundId: string,
  ...topics: Topic[]
): void {
  const event = { type: 'dataChanged', topics } as const;
  realtimeBus.publishMessage({ kind: 'compoundEvent', compoundId, event });
}

/** Delivers to local connections directly, and to other instances through LISTEN/NOTIFY. */
export async function startRealtimeBus(
  context: Context<'config' | 'logger' | 'database'>,
  connections: ConnectionRegistry,
  { filterCompoundUsers }: Authorizer,
): Promise<RealtimeBus & Worker> {
  const instanceId = randomUUID();
  const listenerEvents = new EventEmitter();

  const pendingQueries = new Set<Promise<unknown>>();

  function trackQuery(query: Promise<unknown>): void {
    const pendingQuery = query
      .catch((error: unknown) => context.logger.error({ err: error }, 'An event was lost'))
      .finally(() => pendingQueries.delete(pendingQuery));
    pendingQueries.add(pendingQuery);
  }

  /** Each instance checks its own connected users, so the cost does not grow with the compound. */
  function deliverLocally(message: BusMessage): void {
    if (message.kind !== 'compoundEvent') return connections.deliverMessage(message);
    trackQuery(
      filterCompoundUsers(message.compoundId, connections.listUserIds()).then((userIds) =>
        connections.deliverMessage({ kind: 'event', userIds, event: message.event }),
      ),
    );
  }

  /** An envelope is the sender's `instanceId`, followed by the message as JSON. */
  function handleEnvelope(envelope: string): void {
    if (envelope.startsWith(instanceId)) return;
    // During an upgrade, a newer instance can publish an event that this one cannot parse.
    const message = parseJson(busMessageSchema, envelope.slice(instanceId.length));
    if (message) deliverLocally(message);
  }

  const listener = keepDedicatedConnection(context, 'realtime', async (client) => {
    const readFragment = createFragmentReader(handleEnvelope);
    client.on('notification', ({ payload = '' }) => readFragment(payload));
    await client.query(`listen ${CHANNEL}`);
    // Messages published while no connection was listening are lost.
    connections.closeAllConnections();
    listenerEvents.emit('listening');
  });
  await once(listenerEvents, 'listening');

  return {
    async stop() {
      await listener.stop();
      await Promise.all(pendingQueries);
    },
    publishMessage(message) {
      deliverLocally(message);
      const fragments = splitIntoFragments(instanceId + JSON.stringify(message));
      // JSON has no line breaks. Escaping its quotes for an array would block the event loop.
      const notify = sql`
        select pg_notify(${CHANNEL}, fragment) from string_to_table(${fragments.join('\n')}, chr(10)) as fragment
      `;
      trackQuery(notify.execute(context.database));
    },
  };
}
