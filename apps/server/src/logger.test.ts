import { createUser } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createLogger } from './logger';

const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await startTestServer({ logger });

it('logs a request by its route, without its token or query', async () => {
  const user = await createUser(server);

  await user.get('/compounds?search=private-search');

  expect(logLines.join()).toContain('/api/v1/compounds');
  expect(logLines.join()).not.toMatch(new RegExp(`private-search|${user.sessionToken}`));
});

it('omits the row values of a database error', () => {
  logger.error({ err: Object.assign(new Error('duplicate key'), { detail: '+8613912345678' }) });

  expect(logLines.at(-1)).not.toContain('13912345678');
});
