import { raiseAlarm } from '@homeward/test/server/alarm-factories';
import { createCallers } from '@homeward/test/server/callers';
import { publishNotice, submitTicket } from '@homeward/test/server/content-factories';
import { blockPerson, createPass } from '@homeward/test/server/credential-factories';
import { connectApp } from '@homeward/test/server/realtime-client';
import { startTestServer } from '@homeward/test/server/test-server';

const server = await startTestServer();

let office;
let compound;
let callers;

beforeEach(async () => {
  ({ office, compound, callers } = await createCallers(server));
});

/** Returns the names of the callers whose WebSocket receives any event during `runAction`. */
async function listReceivers(runAction) {
  const { anonymous, ...authenticatedCallers } = callers;
  const apps = await Promise.all(
    Object.entries(authenticatedCallers).map(async ([name, { sessionToken, gateUnitKey }]) => ({
      name,
      ...(await connectApp(server, { sessionToken: sessionToken ?? gateUnitKey })),
    })),
  );
  await runAction();
  await Promise.all(apps.map((app) => app.flushEvents()));
  return apps
    .filter(({ events }) => events.some(({ type }) => type !== 'ready' && type !== 'pong'))
    .map(({ name }) => name);
}

it.each([
  ['an alarm', ['owner', 'guard', 'admin'], () => raiseAlarm(callers.owner)],
  ['a ticket', ['owner', 'customerService', 'admin'], () => submitTicket(callers.owner)],
  ['a visitor pass', ['owner'], () => createPass(compound, callers.owner)],
  // Customer service staff refetch the shop's orders, which have bills.
  [
    'a bill',
    ['owner', 'familyMember', 'customerService', 'finance', 'admin'],
    () => office.issueBill(),
  ],
  [
    'a notice',
    ['owner', 'familyMember', 'neighbor', 'customerService', 'admin'],
    () => publishNotice(compound, callers.admin),
  ],
  [
    'a block-list entry',
    ['guard', 'admin'],
    () => blockPerson(compound, callers.guard, { phoneNumber: '13700000000' }),
  ],
  [
    'a rejection',
    ['pendingResident', 'customerService', 'admin'],
    () =>
      office.postAsAdmin(`/applications/${callers.pendingResident.bindingId}/reject`, {
        reason: '房号有误',
      }),
  ],
  [
    'a call',
    ['owner', 'familyMember', 'gateUnit'],
    () =>
      callers.gateUnit.post('/gate-unit/calls', {
        residence: { unitId: compound.unitId, roomNumber: '1203' },
      }),
  ],
])('sends the events of %s only to %j', async (_subject, expectedNames, runAction) => {
  expect(await listReceivers(runAction)).toEqual(expectedNames);
});
