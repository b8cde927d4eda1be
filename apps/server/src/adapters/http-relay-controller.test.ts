import { createHash } from 'node:crypto';
import { createServer } from 'node:http';
import { listenOnLoopback } from '@homeward/test/server/simulators';
import { httpRelayController } from './http-relay-controller';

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
    await httpRelayController.openDoor(connection, AbortSignal.timeout(2000));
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
