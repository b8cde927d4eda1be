import { runConcurrently, runSequentially } from '@homeward/test/repetition';
import { createGateUnit } from '@homeward/test/server/credential-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
  await server.database.deleteFrom('rateLimits').execute();
});

async function requestPairingCode() {
  return (await admin.post(`${compound.path}/gate-units`, { doorId: compound.door.id })).body
    .pairingCode;
}

function submitPairingCode(pairingCode) {
  return server.anonymous.post('/gate-unit/pairings', { pairingCode });
}

it('accepts a pairing code once', async () => {
  const pairingCode = await requestPairingCode();

  const responses = await runConcurrently(3, () => submitPairingCode(pairingCode));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 400, 400]);
});

it('refuses a pairing code after 10 minutes', async () => {
  const pairingCode = await requestPairingCode();
  server.clock.advanceBy({ minutes: 10 });

  expect((await submitPairingCode(pairingCode)).body.code).toBe('pairingCodeInvalid');
});

it('refuses a valid pairing code after 10 wrong ones', async () => {
  await runSequentially(10, () => submitPairingCode('000000000'));

  expect((await submitPairingCode(await requestPairingCode())).status).toBe(429);
});

it('refuses a revoked key', async () => {
  const gateUnit = await createGateUnit(compound, admin);
  const [{ id }] = (await admin.get(`${compound.path}/gate-units`)).body.items;

  await admin.delete(`${compound.path}/gate-units/${id}`);

  expect((await gateUnit.get('/gate-unit/site')).status).toBe(401);
});

it('keeps keys and session tokens apart', async () => {
  const gateUnit = await createGateUnit(compound, admin);

  const responses = [await gateUnit.get('/bindings'), await admin.get('/gate-unit/site')];

  expect(responses.map((response) => response.status)).toEqual([401, 401]);
});

it('lists a silent gate unit as offline', async () => {
  await createGateUnit(compound, admin);
  server.clock.advanceBy({ minutes: 1 });

  expect((await admin.get(`${compound.path}/gate-units`)).body.items).toMatchObject([
    { online: false },
  ]);
});

it('gives the keypad the letters of the room numbers', async () => {
  await createResident(compound, { roomNumber: '12A' });
  const gateUnit = await createGateUnit(compound, admin);

  expect((await gateUnit.get('/gate-unit/site')).body.extraRoomCharacters).toEqual(['A']);
});
