import { createServer } from 'node:http';
import { listenOnLoopback } from '@homeward/test/server/simulators';
import { DigestClient } from 'digest-fetch';
import fc from 'fast-check';
import { hikvisionController } from './hikvision-controller';
import { parseEvent } from './hikvision-terminal-events';

describe('the open command', () => {
  async function openDoorAt(handleRequest) {
    const device = createServer(handleRequest);
    const connection = {
      host: '127.0.0.1',
      port: await listenOnLoopback(device),
      channel: 1,
      credentials: { username: 'operator', password: 'test-pass' },
    };
    const result = await hikvisionController.openDoor(connection, AbortSignal.timeout(1000));
    device.close().closeAllConnections();
    return result;
  }

  it('matches the digest test vector', async () => {
    import.meta.jest.spyOn(DigestClient.prototype, 'makeNonce').mockReturnValueOnce('0a4f113b');
    const challenge = { 'www-authenticate': 'Digest realm="gate", nonce="abc123", qop="auth"' };
    const authorizations = [];

    await openDoorAt((request, response) => {
      authorizations.push(request.headers.authorization);
      response.writeHead(401, challenge).end();
    });

    expect(authorizations[1]).toContain('response="e65912fdf0792e0a1c6a731d310e338a"');
  });

  it.each(['', '<html>Sign in</html>', '<ResponseStatus><statusCode/></ResponseStatus>', '{"a'])(
    'is rejected when HTTP status 200 comes with the body %j',
    async (body) => {
      expect(await openDoorAt((_request, response) => response.end(body))).toBe('rejected');
    },
  );

  it('times out when the body never ends', async () => {
    expect(await openDoorAt((_request, response) => response.write('<Resp'))).toBe('timeout');
  });
});

describe('parseEvent', () => {
  const dateTime = '2027-01-08T12:30:01+08:00';

  function parseAccessEvent(details: object) {
    const AccessControllerEvent = { serialNo: 7, majorEventType: 5, ...details };
    return parseEvent(JSON.stringify({ dateTime, AccessControllerEvent }));
  }

  it.each([76, 80, 104])('names no user for the face failure %i', (subEventType) => {
    const { credential } = parseAccessEvent({ subEventType, employeeNoString: '1001' });

    expect(credential).toEqual({ kind: 'face', userNumber: undefined });
  });

  it('does not take a typed user number for a face', () => {
    const { credential } = parseAccessEvent({ subEventType: 101, employeeNoString: '1001' });

    expect(credential).toBeUndefined();
  });

  it('reads a quoted serial number from the envelope of an ID card event', () => {
    const IDCardInfoEvent = { IDCardInfo: { IDCardNo: '11010519491231002x' } };
    const text = JSON.stringify({ dateTime, serialNo: '12', remoteCheck: true, IDCardInfoEvent });

    expect(parseEvent(text)).toMatchObject({
      serialNumber: 12,
      needsDecision: true,
      credential: { kind: 'card', cardNumber: '11010519491231002X' },
    });
  });

  it('returns undefined for arbitrary text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (text) => {
        expect(parseEvent(text)).toBeUndefined();
      }),
      { seed: 1, numRuns: 500 },
    );
  });

  it('returns a safe serial number and user number, whatever a field holds', () => {
    const fieldNames = fc.constantFrom(
      'serialNo',
      'employeeNoString',
      'IDCardInfo',
      'subEventType',
    );
    const values = fc.oneof(fc.jsonValue(), fc.string({ unit: 'binary' }));

    fc.assert(
      fc.property(fieldNames, values, (fieldName, value) => {
        const event = parseAccessEvent({ subEventType: 75, [fieldName]: value });

        expect([event?.serialNumber, event?.credential?.userNumber].join(' ')).toMatch(/^\d* \w*$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
