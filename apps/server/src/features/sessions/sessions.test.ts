import { createApiClient } from '@homeward/test/server/api-client';
import { createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createSession } from './service';

const server = await startTestServer();

async function signInOnTablet(user) {
  const client = createApiClient(
    server,
    await createSession(server.context, user.userId, 'Tablet'),
  );
  const response = await client.get('/sessions');
  return { ...client, sessionId: response.body.items[0].id };
}

it('marks the current session in the list', async () => {
  const user = await createUser(server);
  await signInOnTablet(user);

  const response = await user.get('/sessions');

  expect(response.body.items).toMatchObject([
    { deviceName: 'Tablet', isCurrent: false },
    { deviceName: 'Test phone', isCurrent: true },
  ]);
});

it('refuses the next request of a revoked session', async () => {
  const user = await createUser(server);
  const tablet = await signInOnTablet(user);

  await user.delete(`/sessions/${tablet.sessionId}`);

  expect((await tablet.get('/account')).status).toBe(401);
});

it("does not revoke another user's session", async () => {
  const tablet = await signInOnTablet(await createUser(server));
  const otherUser = await createUser(server);

  expect((await otherUser.delete(`/sessions/${tablet.sessionId}`)).status).toBe(404);
});

it('expires a session after 180 idle days', async () => {
  const user = await createUser(server);

  server.clock.advanceBy({ days: 180 });

  expect((await user.get('/account')).status).toBe(401);
});

it('extends a session each time it is used', async () => {
  const user = await createUser(server);
  server.clock.advanceBy({ days: 179 });
  await user.get('/account');

  server.clock.advanceBy({ days: 179 });

  expect((await user.get('/account')).status).toBe(200);
});
