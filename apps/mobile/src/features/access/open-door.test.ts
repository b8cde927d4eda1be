import { buildDoor, COMPOUND } from '@homeward/test/app/builders';
import { advanceTime, createPhone, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse, buildPage, NO_RESPONSE } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

const OPEN_ROUTE = 'POST /doors/:id/open';

async function launchWithOpenResponse(response) {
  const phone = createPhone();
  phone.api.stubRoute(OPEN_ROUTE, response);
  await phone.launchApp();
  return phone;
}

describe('one tap', () => {
  it('shows success after the server confirms', async () => {
    await launchWithOpenResponse({ result: 'ok' });

    await tapControl('Open South gate');

    expect(await screen.findByRole('button', { name: 'South gate opened' })).toBeOnTheScreen();
  });

  it('sends one request for a double tap', async () => {
    const phone = await launchWithOpenResponse(NO_RESPONSE);

    await tapControl('Open South gate');
    await tapControl('Opening South gate');

    expect(phone.api.getRequests(OPEN_ROUTE)).toHaveLength(1);
  });

  it('shows "not confirmed" after 5 s without a response', async () => {
    await launchWithOpenResponse(NO_RESPONSE);

    await tapControl('Open South gate');
    await advanceTime(5_000);

    expect(screen.getByText('South gate: not confirmed')).toBeOnTheScreen();
  });

  it.each([
    ['The door is offline.', buildErrorResponse('doorOffline')],
    ['You’re not allowed to open this door.', buildErrorResponse('doorNotGranted')],
    ['The door’s lock isn’t responding.', { result: 'failed' }],
  ])('names the cause of a failure: %s', async (expectedMessage, response) => {
    await launchWithOpenResponse(response);

    await tapControl('Open South gate');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('without a connection', () => {
  async function tapOpenOffline() {
    const phone = await launchWithOpenResponse({ result: 'ok' });
    await screen.findByRole('button', { name: 'Open South gate' });
    await phone.setConnected(false);
    await tapControl('Open South gate');
    return phone;
  }

  it('says that nothing was sent', async () => {
    await tapOpenOffline();

    expect(screen.getByText('No connection. Nothing was sent.')).toBeOnTheScreen();
  });

  it('offers the property phone number', async () => {
    const phone = await tapOpenOffline();

    await tapControl('Call property');

    expect(phone.device.openDialer).toHaveBeenCalledWith(COMPOUND.propertyPhoneNumber);
  });

  it('does not send the command when the connection returns', async () => {
    const phone = await tapOpenOffline();

    await phone.setConnected(true);
    await advanceTime(30_000);

    expect(phone.api.getRequests(OPEN_ROUTE)).toEqual([]);
  });
});

describe('a later launch', () => {
  async function createPhoneWithCache() {
    const phone = await launchWithOpenResponse({ result: 'ok' });
    await screen.findByRole('button', { name: 'Open South gate' });
    await phone.closeApp();
    return phone;
  }

  it('opens the favorite door while every other request is unanswered', async () => {
    const phone = await createPhoneWithCache();
    phone.api.stubRoute('GET .*', NO_RESPONSE);
    await phone.launchApp();

    await tapControl('Open South gate');

    expect(await screen.findByRole('button', { name: 'South gate opened' })).toBeOnTheScreen();
  });

  it('shows the cached doors with their age when offline', async () => {
    const phone = await createPhoneWithCache();
    await phone.setConnected(false);

    await phone.launchApp('/doors');

    expect(screen.getByText('South gate')).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated/)).toBeOnTheScreen();
  });

  it('replaces the cached doors with the current ones', async () => {
    const phone = await createPhoneWithCache();
    phone.api.stubRoute('GET /bindings/:id/doors', buildPage([buildDoor({ name: 'East gate' })]));

    await phone.launchApp('/doors');

    expect(await screen.findByText('East gate')).toBeOnTheScreen();
  });
});
