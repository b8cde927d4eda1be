import { TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import {
  blockPerson,
  createGateUnit,
  enrollIdCard,
  ID_CARD_NUMBER,
} from '@homeward/test/server/credential-factories';
import {
  createCompound,
  createResident,
  createSimulatedDoor,
  createStaff,
  listAuditActions,
  tapDoor,
} from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';
import { createStaticToken } from '../qr-codes/tokens';

const server = await startTestServer();
const FOB = { kind: 'card', cardNumber: '0004821960' };
const PHONE_NUMBER = '13700000001';
let compound;
let admin;

beforeEach(async () => {
  compound = await createCompound(server);
  admin = await createStaff(compound);
});

describe('the block list', () => {
  let owner;

  beforeEach(async () => {
    owner = await createResident(compound);
  });

  it('refuses an entry with only a name', async () => {
    expect((await blockPerson(compound, admin, {})).status).toBe(400);
  });

  it("blocks every method of a card's holder, even after the card is deleted", async () => {
    const card = await enrollIdCard(compound, owner, admin);
    await blockPerson(compound, admin, { cardNumber: ID_CARD_NUMBER });

    await owner.delete(`${owner.path}/cards/${card.id}`);

    expect((await tapDoor(owner, compound.door)).body.code).toBe('personBlocked');
  });

  it('ends a block after its end date', async () => {
    await blockPerson(compound, admin, { phoneNumber: owner.phoneNumber, endDate: '2060-01-08' });
    server.clock.setTime('2060-01-08T16:00:00Z');

    expect((await tapDoor(owner, compound.door)).body).toEqual({ result: 'ok' });
  });

  it('restores access when the entry is removed', async () => {
    const entry = await blockPerson(compound, admin, { phoneNumber: owner.phoneNumber });

    await admin.delete(`${compound.path}/person-entries/${entry.body.id}`);

    expect((await tapDoor(owner, compound.door)).body).toEqual({ result: 'ok' });
  });

  it('applies in its own compound only', async () => {
    const otherCompound = await createCompound(server);

    await blockPerson(otherCompound, await createStaff(otherCompound), {
      phoneNumber: owner.phoneNumber,
    });

    expect((await tapDoor(owner, compound.door)).body).toEqual({ result: 'ok' });
  });

  it('records each change in the audit log', async () => {
    const entry = await blockPerson(compound, admin, { phoneNumber: owner.phoneNumber });
    await admin.delete(`${compound.path}/person-entries/${entry.body.id}`);

    expect(await listAuditActions(compound)).toEqual(['personBlocked', 'personEntryRemoved']);
  });
});

describe('the allow list', () => {
  let gateUnit;

  beforeEach(async () => {
    gateUnit = await createGateUnit(compound, admin);
  });

  function buildEntry(overrides = {}) {
    return {
      name: '护工',
      note: '每天上午',
      phoneNumber: PHONE_NUMBER,
      startDate: '2060-01-08',
      endDate: '2060-01-08',
      doorIds: [compound.door.id],
      ...overrides,
    };
  }

  async function allowPerson(overrides = {}) {
    const { id } = (await admin.post(`${compound.path}/allow-list`, buildEntry(overrides))).body;
    return {
      id,
      qrCredential: {
        kind: 'qr',
        token: createStaticToken(server.context, { kind: TOKEN_KINDS.allowListEntry, id }),
      },
    };
  }

  it.each([
    ['2060-01-07T15:59:59Z', 'passNotStarted'],
    ['2060-01-07T16:00:00Z', 'ok'],
    ['2060-01-08T16:00:00Z', 'passExpired'],
  ])('answers a card at %s with %s', async (time, expectedResult) => {
    await allowPerson(FOB);
    server.clock.setTime(time);

    expect(await gateUnit.scanCredential(FOB)).toBe(expectedResult);
  });

  it('opens with the QR code of an entry that has no card', async () => {
    expect(await gateUnit.scanCredential((await allowPerson()).qrCredential)).toBe('ok');
  });

  it('stops the QR code when the entry gets a card', async () => {
    const { id, qrCredential } = await allowPerson();

    await admin.put(`${compound.path}/allow-list/${id}`, buildEntry(FOB));

    expect(await gateUnit.scanCredential(qrCredential)).toBe('unknownCredential');
  });

  it('opens only the listed doors', async () => {
    await allowPerson({ ...FOB, doorIds: [(await createSimulatedDoor(compound)).id] });

    expect(await gateUnit.scanCredential(FOB)).toBe('doorNotGranted');
  });

  it.each([{ phoneNumber: PHONE_NUMBER }, FOB])('yields to a block of %j', async (identifier) => {
    await allowPerson(FOB);
    await blockPerson(compound, admin, identifier);

    await gateUnit.scanCredential(FOB);

    expect((await admin.get(`${compound.path}/open-events`)).body.items).toMatchObject([
      { denialReason: 'personBlocked', personName: '护工' },
    ]);
  });
});
