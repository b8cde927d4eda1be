import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import {
  blockPerson,
  createGateUnit,
  createPass,
  enrollIdCard,
  getPasswordCredential,
  getQrCredential,
} from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createStaff,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { updateBinding } from '../bindings/repository';
import { setDoorOnline } from '../doors/controller-repository';

const server = await startTestServer();
let compound;
let owner;
let admin;
let gateUnit;

beforeEach(async () => {
  compound = await createCompound(server, { usesHealthCodes: true });
  owner = await createResident(compound);
  admin = await createStaff(compound);
  gateUnit = await createGateUnit(compound, admin);
});

function getResidentPath() {
  return `${compound.path}/residents/${owner.bindingId}`;
}

async function getHealthCredential(status) {
  await admin.put(`${getResidentPath()}/health-code`, { status, endDate: '2060-01-08' });
  return getQrCredential(owner, TOKEN_KINDS.healthCode);
}

async function getLatestEvent() {
  return (await admin.get(`${compound.path}/open-events`)).body.items[0];
}

/** A tap has no credential. */
function presentCredential(credential) {
  return credential ? gateUnit.scanCredential(credential) : tapDoor(owner, compound.door);
}

const METHODS = [
  ['tap', 'resident', () => null],
  ['qr', 'resident', () => getQrCredential(owner)],
  ['password', 'resident', () => getPasswordCredential(compound, owner)],
  ['healthCode', 'resident', () => getHealthCredential('green')],
  ['idCard', 'resident', async () => (await enrollIdCard(compound, owner, admin)).credential],
  ['qr', 'visitor', async () => (await createPass(compound, owner)).qrCredential],
  ['password', 'visitor', async () => (await createPass(compound, owner)).passwordCredential],
];

const DENIALS = [
  {
    resident: 'personBlocked',
    visitor: 'personBlocked',
    applyCause: () => blockPerson(compound, admin, { phoneNumber: owner.phoneNumber }),
  },
  {
    resident: 'bindingNotApproved',
    visitor: 'passRevoked',
    applyCause: () => updateBinding(server.database, owner.bindingId, { status: 'pending' }),
  },
  {
    resident: 'bindingSuspended',
    visitor: 'passRevoked',
    applyCause: () => admin.post(`${getResidentPath()}/status-changes`, { action: 'suspend' }),
  },
  {
    resident: 'bindingExpired',
    visitor: 'passRevoked',
    applyCause: () =>
      updateBinding(server.database, owner.bindingId, {
        endDate: '2060-01-07',
        endsAt: server.clock.now(),
      }),
  },
  {
    resident: 'unknownCredential',
    visitor: 'passRevoked',
    applyCause: () => admin.post(`${getResidentPath()}/status-changes`, { action: 'remove' }),
  },
  {
    resident: 'doorNotGranted',
    visitor: 'doorNotGranted',
    applyCause: () => admin.put(getResidentPath(), { doorIds: [] }),
  },
  {
    resident: 'doorOffline',
    visitor: 'doorOffline',
    applyCause: () =>
      setDoorOnline(server.database, compound.door.id, { online: false, now: server.clock.now() }),
  },
];

describe.each(METHODS)('the method %s of a %s', (method, holderKind, getCredential) => {
  it('opens the door', async () => {
    await presentCredential(await getCredential());

    expect(await getLatestEvent()).toMatchObject({ method, result: 'ok' });
    expect(compound.door.simulator.openCount).toBe(1);
  });

  it.each(DENIALS)("is denied when the resident's reason is $resident", async (denial) => {
    const credential = await getCredential();
    await denial.applyCause();

    await presentCredential(credential);

    expect(await getLatestEvent()).toMatchObject({ method, denialReason: denial[holderKind] });
    expect(compound.door.simulator.openCount).toBe(0);
  });

  it('is unknown in another compound', async () => {
    const credential = await getCredential();
    compound = await createCompound(server, { usesHealthCodes: true });
    admin = await createStaff(compound);
    gateUnit = await createGateUnit(compound, admin);

    await presentCredential(credential);

    expect(await getLatestEvent()).toMatchObject({
      denialReason: 'unknownCredential',
      personName: null,
    });
  });
});

describe('a health code', () => {
  it.each([
    ['red', 'healthCodeRed'],
    ['yellow', 'healthCodeUnconfirmed'],
  ])('with the status %s gives %s', async (status, expectedReason) => {
    expect(await gateUnit.scanCredential(await getHealthCredential(status))).toBe(expectedReason);
  });

  it('is unconfirmed after its end date', async () => {
    await getHealthCredential('green');
    server.clock.advanceBy({ days: 1 });

    expect(
      await gateUnit.scanCredential(await getQrCredential(owner, TOKEN_KINDS.healthCode)),
    ).toBe('healthCodeUnconfirmed');
  });

  it('does not affect other methods when it is red', async () => {
    await getHealthCredential('red');

    expect(await gateUnit.scanCredential(await getQrCredential(owner))).toBe('ok');
  });

  it('opens nothing where the compound has turned the method off', async () => {
    const credential = await getHealthCredential('green');
    await server.database.updateTable('compounds').set({ usesHealthCodes: false }).execute();

    expect(await gateUnit.scanCredential(credential)).toBe('methodDisabled');
  });
});
