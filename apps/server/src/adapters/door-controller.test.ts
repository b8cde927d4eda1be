// The contract that every driver fulfills, against a simulator of its wire protocol.
import { runConcurrently } from '@homeward/test/repetition';
import { SIMULATED_CONNECTIONS, startSimulator } from '@homeward/test/server/simulators';
import { createDoorController } from './door-controller';

const controller = createDoorController();
let simulator;

afterEach(() => simulator.stop());

function openDoor(overrides = {}, deadline = AbortSignal.timeout(1500)) {
  return controller.openDoor({ ...simulator.connection, ...overrides }, deadline);
}

function checkHealth(overrides = {}) {
  return controller.checkHealth(
    { ...simulator.connection, ...overrides },
    AbortSignal.timeout(1500),
  );
}

describe.each(Object.keys(SIMULATED_CONNECTIONS))('%s', (device) => {
  beforeEach(async () => {
    simulator = await startSimulator(device);
  });

  it.each([
    ['accepted', 'normal', 1],
    ['rejected', 'rejecting', 0],
    ['unreachable', 'offline', 0],
    ['timeout', 'silent', 1],
  ])('returns %s when the device is %s', async (expectedResult, behavior, expectedOpenCount) => {
    await simulator.setBehavior(behavior);

    const result = await openDoor();

    expect([result, simulator.openCount]).toEqual([expectedResult, expectedOpenCount]);
  });

  it('sends nothing after the deadline', async () => {
    const result = await openDoor({}, AbortSignal.abort());

    expect([result, simulator.openCount]).toEqual(['unreachable', 0]);
  });

  it('accepts concurrent commands', async () => {
    const results = await runConcurrently(5, () => openDoor());

    expect(results).toEqual(Array(5).fill('accepted'));
  });

  it('passes a health check without opening the door', async () => {
    expect(await checkHealth()).toMatch(/^(accepted|reachable)$/);
    expect(simulator.openCount).toBe(0);
  });

  it('reports an offline device in the health check', async () => {
    await simulator.setBehavior('offline');

    expect(await checkHealth()).toBe('unreachable');
  });
});

describe('a wrong password', () => {
  const DIGEST_DEVICES = ['hikvisionDoor', 'hikvisionBarrier', 'dahua'];
  const credentials = { username: 'admin', password: 'wrong-password' };

  it.each(DIGEST_DEVICES)('is sent once to %s, and opens nothing', async (device) => {
    simulator = await startSimulator(device);

    const result = await openDoor({ credentials });

    expect(result).toBe('authenticationFailed');
    expect(simulator).toMatchObject({ openCount: 0, authenticationFailureCount: 1 });
  });

  it.each(DIGEST_DEVICES)('fails the health check of %s', async (device) => {
    simulator = await startSimulator(device);

    expect(await checkHealth({ credentials })).toBe('authenticationFailed');
  });

  it('is reported for a relay that answers 401', async () => {
    simulator = await startSimulator('httpRelay');
    await simulator.setBehavior('unauthorized');

    expect(await openDoor()).toBe('authenticationFailed');
  });
});

it.each([
  ['dahua', { channel: 2 }],
  ['hikvisionDoor', { deviceKind: 'barrier' }],
])('returns unsupported when %s lacks the request for %j', async (device, overrides) => {
  simulator = await startSimulator(device);

  expect(await openDoor(overrides)).toBe('unsupported');
});
