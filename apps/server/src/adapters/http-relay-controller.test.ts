import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { listenOnLoopback, RelaySimulator } from '@homeward/test/server/simulators';
import { createHttpRelayController } from './http-relay-controller';

const controller = createHttpRelayController();

describe('with a simulated relay', () => {
  let simulator;
  beforeEach(async () => {
    simulator = await RelaySimulator.start();
  });
  afterEach(() => simulator.stop());

  it.each([
    ['accepted', 'normal'],
    ['rejected', 'rejecting'],
    ['authenticationFailed', 'unauthorized'],
    ['unreachable', 'offline'],
    ['timeout', 'silent'],
  ])('returns %s when the relay is %s', async (expectedResult, behavior) => {
    await simulator.setBehavior(behavior);

    const result = await controller.openDoor(simulator.connection, AbortSignal.timeout(1000));

    expect(result).toBe(expectedResult);
  });

  it('sends nothing after the deadline', async () => {
    const result = await controller.openDoor(simulator.connection, AbortSignal.abort());

    expect([result, simulator.openCount]).toEqual(['unreachable', 0]);
  });

  it('passes a health check without opening the door', async () => {
    const isHealthy = await controller.checkHealth(simulator.connection, AbortSignal.timeout(1000));

    expect([isHealthy, simulator.openCount]).toEqual([true, 0]);
  });

  it('fails a health check when the relay is offline', async () => {
    await simulator.setBehavior('offline');

    expect(await controller.checkHealth(simulator.connection, AbortSignal.timeout(1000))).toBe(
      false,
    );
  });
});

describe('with credentials', () => {
  /** Answers an unsigned request with `statusCode` and `headers`, and returns every request. */
  async function recordOpenRequests({
    pathTemplate = '/open?door=1',
    statusCode = 200,
    headers = {},
  }) {
    const requests = [];
    const device = createServer((request, response) => {
      const { authorization } = request.headers;
      requests.push({ url: request.url, authorization });
      response.writeHead(authorization ? 200 : statusCode, headers).end();
    });
    const port = await listenOnLoopback(device);
    const credentials = { username: 'operator', password: 'p&ss $1' };
    const connection = { driver: 'httpRelay', host: '127.0.0.1', port, pathTemplate, credentials };
    await controller.openDoor(connection, AbortSignal.timeout(2000));
    device.close();
    return requests;
  }

  it('percent-encodes credentials in the path template', async () => {
    const requests = await recordOpenRequests({ pathTemplate: '/do?u={username}&p={password}' });

    expect(requests).toEqual([{ url: '/do?u=operator&p=p%26ss%20%241' }]);
  });

  it('answers a Basic challenge', async () => {
    const headers = { 'www-authenticate': 'Basic realm="gate"' };

    const requests = await recordOpenRequests({ statusCode: 401, headers });

    expect(requests[1].authorization).toBe(`Basic ${btoa('operator:p&ss $1')}`);
  });

  it.each(['MD5', 'SHA-256'])('answers a Digest challenge that uses %s', async (algorithm) => {
    const headers = {
      'www-authenticate': `Digest realm="gate", nonce="abc123", qop="auth", algorithm="${algorithm}"`,
    };
    const hashText = (text) => createHash(algorithm).update(text).digest('hex');

    const [, { authorization }] = await recordOpenRequests({ statusCode: 401, headers });

    const cnonce = authorization.match(/cnonce="(\w+)"/)[1];
    const [ha1, ha2] = [hashText('operator:gate:p&ss $1'), hashText('GET:/open?door=1')];
    expect(authorization).toContain(hashText(`${ha1}:abc123:00000001:${cnonce}:auth:${ha2}`));
  });

  it('does not follow a redirect', async () => {
    const requests = await recordOpenRequests({ statusCode: 302, headers: { location: '/other' } });

    expect(requests).toHaveLength(1);
  });
});
