// What one household does. Each operation returns the records that the invariants check.
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { runConcurrently } from '../repetition';
import { createPass } from '../server/credential-factories';
import type { Household } from './population';

/** Long enough for a command from an instance that was just killed to reach the simulator. */
const COMMAND_ARRIVAL_DELAY_MS = 100;
const PASS_ENTRY_COUNT = 2;

type PostJson = (
  token: string,
  path: string,
  body: object,
  headers?: object,
) => Promise<{ status: number; body }>;

async function recordCommands(
  { door: { simulator } }: Household,
  { requestCount, maxCommandCount }: { requestCount: number; maxCommandCount: number },
  sendOpenRequest: (requestId: string) => Promise<unknown>,
) {
  const requestIds = Array.from({ length: requestCount }, () => randomUUID());
  const initialOpenCount = simulator.openCount;
  await runConcurrently(requestCount, (index) => sendOpenRequest(requestIds[index]));
  await sleep(COMMAND_ARRIVAL_DELAY_MS);
  const commandCount = simulator.openCount - initialOpenCount;
  return { opens: [{ requestIds, commandCount, maxCommandCount }] };
}

function isSuccess({ status }) {
  return status >= 200 && status < 300;
}

function recordAcknowledgement(table: string, response) {
  return { acknowledgements: isSuccess(response) ? [{ table, id: response.body.id }] : [] };
}

function tapDoor(household: Household, postJson: PostJson) {
  const { sessionToken, bindingId } = household.resident;
  return recordCommands(household, { requestCount: 1, maxCommandCount: 1 }, (requestId) =>
    postJson(sessionToken, `/doors/${household.door.id}/open`, { bindingId, requestId }),
  );
}

/** Scans a new pass more often than it allows, all at once. */
async function scanPass(household: Household, postJson: PostJson) {
  const { compound, resident, door, gateUnit } = household;
  const { qrCredential: credential } = await createPass(compound, resident, {
    doorIds: [door.id],
    maxUseCount: PASS_ENTRY_COUNT,
  });
  const counts = { requestCount: PASS_ENTRY_COUNT + 2, maxCommandCount: PASS_ENTRY_COUNT };
  return recordCommands(household, counts, (requestId) =>
    postJson(gateUnit.gateUnitKey, '/gate-unit/scans', { requestId, credential }),
  );
}

async function raiseAlarm({ resident }: Household, postJson: PostJson) {
  const alarm = { requestId: randomUUID(), type: 'other' };
  const response = await postJson(resident.sessionToken, `${resident.path}/alarms`, alarm);
  return recordAcknowledgement('alarms', response);
}

async function submitTicket({ resident }: Household, postJson: PostJson) {
  const ticket = { requestId: randomUUID(), kind: 'repair', category: 'plumbing', text: '漏水' };
  const response = await postJson(resident.sessionToken, `${resident.path}/tickets`, ticket);
  return recordAcknowledgement('tickets', response);
}

/** Pays a new bill at the terminal and at the counter, at the same time. */
async function payBill({ compound, office, resident, roomNumber }: Household, postJson: PostJson) {
  const item = randomUUID();
  await office.issueBatch({
    item,
    target: { kind: 'residence', unitId: compound.unitId, roomNumber },
  });
  const { items } = (await resident.get(`${resident.path}/bills?filter=all`)).body;
  const { id, amountMinor } = items.find((bill) => bill.item === item);
  const { payment } = (await resident.put(`${resident.path}/bills/${id}/payment`)).body;
  const { body, signature } = await office.buildSignedConfirmation(payment.paymentRef);

  const responses = await Promise.all([
    postJson('', '/payment-confirmations', body, { 'x-signature': signature }),
    postJson(office.admin.sessionToken, `${compound.path}/bills/${id}/counter-payments`, {
      requestId: randomUUID(),
      method: 'cash',
      amountMinor,
    }),
  ]);
  return { acknowledgements: responses.some(isSuccess) ? [{ table: 'bills', id }] : [] };
}

export const OPERATIONS = [tapDoor, scanPass, raiseAlarm, submitTicket, payBill];
