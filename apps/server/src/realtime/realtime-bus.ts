import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { serverEventSchema, type Topic } from '@homeward/contracts/realtime';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../context';
import { keepDedicatedConnection } from '../database/dedicated-connection';
import type { Worker } from '../jobs/worker';
import type { ConnectionRegistry } from './connection-registry';
import { createFragmentReader, splitIntoFragments } from './fragments';

const CHANNEL = 'realtime';

const busMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('event'), userIds: z.array(z.string()), event: serverEventSchema }),
  z.object({ kind: z.literal('sessionRevoked'), userId: z.string(), sessionId: z.string() }),
]);
export type BusMessage = z.infer<typeof busMessageSchema>;

const envelopeSchema = z.object({ instanceId: z.string(), message: busMessageSchema });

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

/** Delivers to local connections directly, and to other instances through LISTEN/NOTIFY. */
export async function startRealtimeBus(
  context: Context<'config' | 'logger' | 'database'>,
  connections: ConnectionRegistry,
): Promise<RealtimeBus & Worker> {
  const instanceId = randomUUID();
  const listenerEvents = new EventEmitter();

  function handleEnvelope(json: string): void {
    // During an upgrade, a newer instance can publish an event that this one cannot parse.
    const { data: envelope } = envelopeSchema.safeParse(JSON.parse(json));
    if (envelope && envelope.instanceId !== instanceId)
      connections.deliverMessage(envelope.message);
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

  const pendingNotifies = new Set<Promise<unknown>>();
  return {
    async stop() {
      await Promise.all([...pendingNotifies, listener.stop()]);
    },
    publishMessage(message) {
      connections.deliverMessage(message);
      const fragments = splitIntoFragments(JSON.stringify({ instanceId, message }));
      const pendingNotify =
        sql`select pg_notify(${CHANNEL}, fragment) from unnest(${fragments}::text[]) as fragment`
          .execute(context.database)
          .catch((error: unknown) => context.logger.error({ err: error }, 'NOTIFY failed'))
          .finally(() => pendingNotifies.delete(pendingNotify));
      pendingNotifies.add(pendingNotify);
    },
  };
}
