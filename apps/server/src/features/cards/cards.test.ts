import {
  blockPerson,
  createGateUnit,
  enrollIdCard,
  ID_CARD_NUMBER,
} from '@homeward/test/server/credential-factories';
import { createCompound, createResident, createStaff } from '@homeward/test/server/factories';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();
const FOB = { kind: 'card', cardNumber: '0004821937' };
let compound;
let owner;
let admin;
let gateUnit;

beforeEach(async () => {
  compound = await createCompound(server);
  owner = await createResident(compound);
  admin = await createStaff(compound);
  gateUnit = await createGateUnit(compound, admin);
});

function enrollFob(resident) {
  return admin.post(`${compound.path}/residents/${resident.bindingId}/cards`, FOB);
}

describe('an ID card', () => {
  it('opens nothing before staff verify it', async () => {
    const { credential } = await enrollIdCard(compound, owner);

    expect(await gateUnit.scanCredential(credential)).toBe('cardNotVerified');
  });

  it('opens nothing while its holder has turned it off', async () => {
    const { id, credential } = await enrollIdCard(compound, owner, admin);

    await owner.patch(`${owner.path}/cards/${id}`, { isAllowed: false });

    expect(await gateUnit.scanCredential(credential)).toBe('methodDisabled');
  });

  it('is stored without its number', async () => {
    await enrollIdCard(compound, owner, admin);

    const rows = await server.database.selectFrom('cards').selectAll().execute();

    expect(rows.flatMap(Object.values).join()).not.toContain(ID_CARD_NUMBER.slice(0, 14));
  });

  it('cannot be verified for a second resident', async () => {
    await enrollIdCard(compound, owner, admin);

    const { review } = await enrollIdCard(compound, await createResident(compound), admin);

    expect(review.body.code).toBe('cardAlreadyEnrolled');
  });

  it('keeps working when another resident claims its number', async () => {
    const { credential } = await enrollIdCard(compound, owner, admin);

    await enrollIdCard(compound, await createResident(compound));

    expect(await gateUnit.scanCredential(credential)).toBe('ok');
  });

  it('cannot be changed by a neighbor', async () => {
    const { id } = await enrollIdCard(compound, owner, admin);
    const neighbor = await createResident(compound, { roomNumber: '1204' });

    expect((await neighbor.delete(`${neighbor.path}/cards/${id}`)).status).toBe(404);
  });
});

describe('a key fob', () => {
  it('opens the door as soon as staff enroll it', async () => {
    await enrollFob(owner);

    expect(await gateUnit.scanCredential(FOB)).toBe('ok');
  });

  it('can be issued again after its holder has left', async () => {
    await enrollFob(owner);
    await owner.delete(owner.path);

    expect((await enrollFob(await createResident(compound))).status).toBe(204);
  });

  it('goes to one of two residents who are enrolled at once', async () => {
    const responses = await Promise.all([owner, await createResident(compound)].map(enrollFob));

    expect(responses.map((response) => response.status).sort()).toEqual([204, 409]);
  });

  it('cannot be enrolled while it is blocked', async () => {
    await blockPerson(compound, admin, FOB);

    expect((await enrollFob(owner)).body.code).toBe('cardBlocked');
  });
});
