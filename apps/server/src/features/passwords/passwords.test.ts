import { runConcurrently, runSequentially } from '@homeward/test/repetition';
import {
  buildPasswordCredential,
  connectGateUnit,
  createGateUnit,
  getPasswordCredential,
  getQrCredential,
} from '@homeward/test/server/credential-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
let compound;
let owner;
let admin;
let gateUnit;
let credential;
let wrongCredential;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
  admin = await createStaff(compound);
  gateUnit = await createGateUnit(compound, admin);
  credential = await getPasswordCredential(compound, owner);
  wrongCredential = {
    ...credential,
    password: credential.password.replace(/\d/, (digit) => String(9 - digit)),
  };
});

function guessPasswords(guessCount, keypad = gateUnit) {
  return runSequentially(guessCount, () => keypad.scanCredential(wrongCredential));
}

it('works only with its own residence', async () => {
  await createResident(compound, { roomNumber: '1204' });

  expect(await gateUnit.scanCredential({ ...credential, roomNumber: '1204' })).toBe(
    'unknownCredential',
  );
});

it('stops working after it is regenerated', async () => {
  await owner.post(`${owner.path}/password`);

  expect(await gateUnit.scanCredential(credential)).toBe('unknownCredential');
});

it('is the same for concurrent first requests', async () => {
  const neighbor = await createResident(compound, { roomNumber: '1204' });

  const credentials = await runConcurrently(5, () => getPasswordCredential(compound, neighbor));

  expect(new Set(credentials.map(({ password }) => password)).size).toBe(1);
});

it('is not stored as plain text', async () => {
  const rows = await server.database
    .selectFrom('doorPasswords')
    .select(['passwordHash', 'encryptedPassword'])
    .execute();

  expect(Buffer.concat(rows.flatMap(Object.values)).includes(credential.password)).toBe(false);
});

describe('guessing', () => {
  it('suspends the residence after five failures across instances and gate units', async () => {
    const otherGateUnit = connectGateUnit(
      await server.startOtherInstance(),
      (await createGateUnit(compound, admin)).gateUnitKey,
    );
    await guessPasswords(3);
    await guessPasswords(2, otherGateUnit);

    expect(await gateUnit.scanCredential(credential)).toBe('passwordSuspended');
  });

  it('leaves QR codes working', async () => {
    await guessPasswords(5);

    expect(await gateUnit.scanCredential(await getQrCredential(owner))).toBe('ok');
  });

  it('does not count a failure from 15 minutes earlier', async () => {
    await guessPasswords(1);
    server.clock.advanceBy({ minutes: 15 });
    await guessPasswords(4);

    expect(await gateUnit.scanCredential(credential)).toBe('ok');
  });

  it('ends the suspension after 15 minutes, despite further guesses', async () => {
    await guessPasswords(5);
    server.clock.advanceBy({ minutes: 14 });
    await guessPasswords(5);
    server.clock.advanceBy({ minutes: 1 });

    expect(await gateUnit.scanCredential(credential)).toBe('ok');
  });

  it('suspends a gate unit after 20 failures for different rooms', async () => {
    await runSequentially(20, (index) =>
      gateUnit.scanCredential(buildPasswordCredential(compound, '000000', String(101 + index))),
    );

    expect(await gateUnit.scanCredential(credential)).toBe('passwordSuspended');
  });

  it('refuses most of a concurrent burst', async () => {
    const results = await runConcurrently(100, () => gateUnit.scanCredential(wrongCredential));

    const checkedCount = results.filter((result) => result === 'unknownCredential').length;
    expect(checkedCount).toBeLessThanOrEqual(5 + server.context.config.databasePoolSize);
  });

  it('notifies the guards once', async () => {
    const guardApp = await connectApp(server, await createStaff(compound, 'guard'));

    await guessPasswords(8);
    await guardApp.flushEvents();

    expect(guardApp.getEvents('notification')).toMatchObject([
      { notification: { type: 'passwordEntrySuspended' } },
    ]);
  });
});
