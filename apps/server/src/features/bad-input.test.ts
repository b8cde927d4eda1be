import { jest } from '@jest/globals';
import { hostileValue, mutateValue } from '@homeward/test/server/arbitraries';
import { createFuzzTarget } from '@homeward/test/server/fuzzing';
import { connectApp } from '@homeward/test/server/realtime-client';
import { describeRoutes } from '@homeward/test/server/routes';
import { startTestServer } from '@homeward/test/server/test-server';
import fc from 'fast-check';

const SEED = 20_270_108;
const REQUESTS_PER_ROUTE = Number(process.env.FUZZ_REQUEST_COUNT ?? 20);

jest.setTimeout(120_000);
const server = await startTestServer();
const target = await createFuzzTarget(server);

/** False when validation stopped the request, or a failed lookup left its body unused. */
function hasUsedInput({ operation }, errorCode) {
  const lookupErrorCodes = operation.requestBody ? ['notFound', 'forbidden'] : [];
  return !['invalidRequest', ...lookupErrorCodes].includes(errorCode);
}

it.each(describeRoutes(server))('answers bad input to $name without a 500', async (route) => {
  const results = await target.fuzzRoute(route, { seed: SEED, numRuns: REQUESTS_PER_ROUTE });

  expect(results.filter(({ status }) => status === 500)).toEqual([]);
  expect(results.filter(({ code }) => hasUsedInput(route, code))).not.toEqual([]);
});

it('never fails on a bad WebSocket message', async () => {
  const { bindingId, sessionToken } = await target.createCaller('owner');
  const validMessage = fc.constantFrom(
    { type: 'acknowledge', notificationId: bindingId },
    { type: 'authenticate', sessionToken },
    {
      type: 'callSignal',
      callId: bindingId,
      bindingId,
      peerId: 'test-peer',
      signal: { type: 'offer', sdp: '' },
    },
  );

  await fc.assert(
    fc.asyncProperty(fc.oneof(hostileValue, validMessage.chain(mutateValue)), async (message) => {
      const app = await connectApp(server, { sessionToken });
      app.sendMessage(message);
      setTimeout(() => app.socket.close(1000), 30);

      expect([1000, 1008]).toContain(await app.closeCode);
    }),
    { seed: SEED, numRuns: 40 },
  );
});
