import { timestampSchema } from '@homeward/contracts/common';
import { createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { z } from 'zod';
import { createAuthorizer } from '../features';
import { createHttpServer } from './http-server';
import { createSerializer } from './responses';

const server = await startTestServer({}, { REQUESTS_PER_MINUTE: '3' });

it('refuses to register a route without an access policy', async () => {
  const http = await createHttpServer(server.context, createAuthorizer(server.context));

  expect(() => http.get('/unguarded', () => 'data')).toThrow('must declare config.access');
});

it('hides the cause of an unexpected error', async () => {
  const http = await createHttpServer(server.context, createAuthorizer(server.context));
  http.get('/failing', { config: { access: 'public' } }, () => Promise.reject(new Error('secret')));

  server.addCleanup(() => http.close());

  const response = await fetch(`${await http.listen({ host: '127.0.0.1', port: 0 })}/failing`);

  expect(await response.json()).toEqual({ code: 'internalError', message: 'Request req-1 failed' });
});

it('answers /healthz with 200', async () => {
  expect((await fetch(`${server.url}/healthz`)).status).toBe(200);
});

it('describes its routes in OpenAPI', async () => {
  const response = await server.anonymous.get('/openapi.json');

  expect(Object.keys(response.body.paths)).toContain('/api/v1/doors/{doorId}/open');
});

it.each([
  ['/unknown', 404, 'notFound'],
  ['/bindings', 401, 'unauthenticated'],
  ['/bindings/%E0%A4%A/doors', 400, 'invalidRequest'],
])('answers an anonymous GET %s with %i %s', async (path, status, code) => {
  expect(await server.anonymous.get(path)).toMatchObject({ status, body: { code } });
});

it('rejects a path ID that is not a UUID', async () => {
  const user = await createUser(server);

  expect((await user.get('/bindings/1/doors')).body.code).toBe('invalidRequest');
});

it('rejects malformed JSON', async () => {
  expect((await server.anonymous.post('/sessions', '{')).body.code).toBe('invalidRequest');
});

it('rejects a JSON body over 128 KiB', async () => {
  const response = await server.anonymous.post('/sessions', { text: 'a'.repeat(128 * 1024) });

  expect(response.body.code).toBe('payloadTooLarge');
});

it('limits requests per user', async () => {
  const [user, neighbor] = [await createUser(server), await createUser(server)];
  await Promise.all([user.get('/account'), user.get('/account'), user.get('/account')]);

  const statuses = [(await user.get('/account')).status, (await neighbor.get('/account')).status];

  expect(statuses).toEqual([429, 200]);
});

it('omits the fields that a response schema lacks', () => {
  const serializeResponse = createSerializer({ schema: z.object({ createdAt: timestampSchema }) });

  const body = serializeResponse({ createdAt: new Date(0), tokenHash: 'secret' });

  expect(body).toBe('{"createdAt":"1970-01-01T00:00:00.000Z"}');
});
