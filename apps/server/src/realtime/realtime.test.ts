import { randomUUID } from 'node:crypto';
import { createUser } from '@homeward/test/server/factories';
import { connectApp, openSocket } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';
import { sql } from 'kysely';
import { runTransaction } from '../database/transaction';
import { publishDataChanged } from './realtime-bus';

const server = await startTestServer();

it('closes with 4401 when the session token is invalid', async () => {
  const client = await openSocket(server);

  client.sendMessage({ type: 'authenticate', sessionToken: 'invalid' });

  expect(await client.closeCode).toBe(4401);
});

it.each(['not json', '{"type":"unknown"}', '{"type":"ping"}'])(
  'closes with 1008 when the first message is %s',
  async (text) => {
    const client = await openSocket(server);

    client.socket.send(text);

    expect(await client.closeCode).toBe(1008);
  },
);

it('delivers an event for 5,000 users to an app on another instance', async () => {
  const user = await createUser(server);
  const app = await connectApp(await server.startOtherInstance(), user);
  const otherUserIds = Array.from({ length: 4999 }, () => randomUUID());

  publishDataChanged(server.context, [...otherUserIds, user.userId], ['doors']);

  expect(await app.waitForEvent('dataChanged')).toEqual({ type: 'dataChanged', topics: ['doors'] });
});

it("does not deliver another user's event", async () => {
  const app = await connectApp(server, await createUser(server));

  publishDataChanged(server.context, [randomUUID()], ['doors']);
  await app.flushEvents();

  expect(app.getEvents('dataChanged')).toEqual([]);
});

it('discards the events of a transaction that rolls back', async () => {
  const user = await createUser(server);
  const app = await connectApp(server, user);

  await runTransaction(server.context, async (transaction) => {
    publishDataChanged(transaction, [user.userId], ['doors']);
    throw new Error('Simulated failure');
  }).catch(() => {});
  await app.flushEvents();

  expect(app.getEvents('dataChanged')).toEqual([]);
});

it('closes the WebSocket on another instance when its session is revoked', async () => {
  const user = await createUser(server);
  const app = await connectApp(await server.startOtherInstance(), user);

  await user.delete('/sessions/current');

  expect(await app.closeCode).toBe(4401);
});

it('makes apps reconnect after its LISTEN connection was lost', async () => {
  const app = await connectApp(server, await createUser(server));

  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'homeward-realtime'
  `.execute(server.database);

  expect(await app.closeCode).toBe(1012);
});
