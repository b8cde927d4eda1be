import { buildDoor, buildNotification } from '@homeward/test/app/builders';
import { advanceTime, createPhone } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';
import { HEARTBEAT_INTERVAL_MS } from '@homeward/contracts/realtime-client';

const TEXT = { title: 'You’re approved', body: 'Welcome.' };
const NOTIFICATION = buildNotification(TEXT, { type: 'bindingApproved' });

async function launchPhone() {
  const phone = createPhone();
  await phone.launchApp('/doors');
  await advanceTime(5_000);
  return phone;
}

it('refetches the missed updates after a connection went silent', async () => {
  const phone = await launchPhone();
  phone.realtime.silenceOpenSockets();
  phone.api.stubRoute('GET /bindings/:id/doors', buildPage([buildDoor({ name: 'East gate' })]));

  await advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(screen.getByText('East gate')).toBeOnTheScreen();
});

it('keeps a connection that answers the heartbeat', async () => {
  const phone = await launchPhone();

  await advanceTime(3 * HEARTBEAT_INTERVAL_MS);

  expect(phone.realtime.getMessages('authenticate')).toHaveLength(1);
});

it.each([
  ['opens a new connection', 'background', 2],
  ['keeps its connection', 'inactive', 1],
])('%s after the app state was %s', async (_outcome, appState, expectedConnectionCount) => {
  const phone = await launchPhone();
  await phone.setAppState(appState);
  await advanceTime(1_000);

  await phone.setAppState('active');
  await advanceTime(1_000);

  expect(phone.realtime.getMessages('authenticate')).toHaveLength(expectedConnectionCount);
});

it('refetches only the queries of the changed topic', async () => {
  const phone = await launchPhone();
  const earlierRequestCount = phone.api.getRequests().length;

  await phone.receiveEvent({ type: 'dataChanged', topics: ['account'] });

  const newRequests = phone.api.getRequests().slice(earlierRequestCount);
  expect(newRequests.map((request) => request.route)).toEqual(['GET /account']);
});

it('shows and acknowledges a notification in the foreground', async () => {
  const phone = await launchPhone();

  await phone.receiveEvent({ type: 'notification', notification: NOTIFICATION });

  expect(screen.getByText(TEXT.title)).toBeOnTheScreen();
  expect(phone.realtime.getMessages('acknowledge')).toHaveLength(1);
});

it('does not acknowledge a notification in the background', async () => {
  const phone = await launchPhone();
  await phone.setAppState('background');

  await phone.receiveEvent({ type: 'notification', notification: NOTIFICATION });

  expect(phone.realtime.getMessages('acknowledge')).toEqual([]);
});
