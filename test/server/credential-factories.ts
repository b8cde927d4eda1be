import { randomUUID } from 'node:crypto';
import { getQrWindow, signToken, TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import { addHours } from 'date-fns';
import { createApiClient } from './api-client';

/** The example number of GB 11643. */
export const ID_CARD_NUMBER = '11010519491231002X';

export async function requestGateUnitKey(admin, compoundPath: string, doorId: string) {
  const { pairingCode } = (await admin.post(`${compoundPath}/gate-units`, { doorId })).body;
  return (await admin.post('/gate-unit/pairings', { pairingCode })).body.gateUnitKey;
}

export function connectGateUnit(instance: { url: string }, gateUnitKey: string) {
  const client = createApiClient(instance, gateUnitKey);
  return {
    ...client,
    gateUnitKey,
    /** Resolves with the denial reason, or else with the result. */
    async scanCredential(credential: object, requestId: string = randomUUID()) {
      const { body } = await client.post('/gate-unit/scans', { requestId, credential });
      return body.denialReason ?? body.result ?? body.code;
    },
  };
}

export async function createGateUnit(compound, admin, door = compound.door) {
  return connectGateUnit(compound.server, await requestGateUnitKey(admin, compound.path, door.id));
}

/** Computes the code as the app does, for the server's current time. */
export async function getQrCredential(resident, kind: string = TOKEN_KINDS.resident) {
  const { key, serverTime } = (await resident.get(`${resident.path}/qr-key`)).body;
  return {
    kind: 'qr',
    token: signToken({ kind, id: resident.bindingId }, key, getQrWindow(Date.parse(serverTime))),
  };
}

export function buildPasswordCredential({ unitId }, password: string, roomNumber = '1203') {
  return { kind: 'password', unitId, roomNumber, password };
}

export async function getPasswordCredential(compound, resident) {
  return buildPasswordCredential(
    compound,
    (await resident.get(`${resident.path}/password`)).body.password,
  );
}

/** Submits the resident's ID card, and has `reviewer` approve it if there is one. */
export async function enrollIdCard(compound, resident, reviewer?) {
  await resident.put(`${resident.path}/id-card`, { cardNumber: ID_CARD_NUMBER });
  const [{ id }] = (await resident.get(`${resident.path}/cards`)).body.items;
  const review = await reviewer?.post(`${compound.path}/cards/${id}/review`, {
    decision: 'approve',
  });
  return { id, review, credential: { kind: 'card', cardNumber: ID_CARD_NUMBER } };
}

export function buildPassRequest({ server, door }, overrides = {}) {
  const startsAt = server.clock.now();
  return {
    requestId: randomUUID(),
    visitorName: '测试访客',
    maxUseCount: 2,
    startsAt,
    endsAt: addHours(startsAt, 2),
    doorIds: [door.id],
    ...overrides,
  };
}

/** Creates a pass with two entries for the next two hours, unless `overrides` say otherwise. */
export async function createPass(compound, host, overrides = {}) {
  const { id } = (
    await host.post(`${host.path}/visitor-passes`, buildPassRequest(compound, overrides))
  ).body;
  const path = `${host.path}/visitor-passes/${id}`;
  const { qrToken, password, url } = (await host.get(path)).body.credentials;
  return {
    id,
    path,
    url,
    qrCredential: { kind: 'qr', token: qrToken },
    passwordCredential: buildPasswordCredential(compound, password),
    getDetails: async () => (await host.get(path)).body,
  };
}

export function blockPerson(compound: { path: string }, guard, entry: object) {
  return guard.post(`${compound.path}/block-list`, {
    name: '测试人员',
    note: '测试原因',
    ...entry,
  });
}
