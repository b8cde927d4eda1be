import { getQrWindow, signToken, TOKEN_KINDS } from '@homeward/contracts/qr-codes';
import { buildBinding, generateId } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildPage } from '@homeward/test/app/stub-api';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createElement } from 'react';
import QrCodeSvg from 'react-native-qrcode-svg';

const QR_KEY = 'ab'.repeat(32);
const SERVER_TIME = Date.parse('2040-05-01T08:00:30Z');
const BINDING = buildBinding();

async function launchWithCredentials(path) {
  const phone = createPhone({ bindings: [BINDING] });
  phone.api.stubRoute('GET /bindings/:id/qr-key', {
    key: QR_KEY,
    serverTime: new Date(SERVER_TIME),
  });
  phone.api.stubRoute('GET /bindings/:id/password', { password: '482917' });
  await phone.launchApp(path);
  return phone;
}

describe('the QR code', () => {
  function getQrModules() {
    return screen.container.queryAll((element) => element.type === 'RNSVGPath').at(-1).props.d;
  }

  async function renderExpectedModules(time) {
    const value = signToken(
      { kind: TOKEN_KINDS.resident, id: BINDING.id },
      QR_KEY,
      getQrWindow(time),
    );
    await render(createElement(QrCodeSvg, { value, size: 250 }));
    return getQrModules();
  }

  it("follows the server's clock, offline and after a restart", async () => {
    const phone = await launchWithCredentials('/');
    await phone.closeApp();
    await phone.setConnected(false);
    await phone.launchApp('/doors?tab=qr');

    await advanceTime(60_000);

    expect(getQrModules()).toBe(await renderExpectedModules(SERVER_TIME + 60_000));
  });

  it('restores the brightness when it is hidden', async () => {
    const phone = await launchWithCredentials('/doors?tab=qr');

    await tapControl('One tap', 'tab');

    expect(phone.display.raiseBrightness.mock.results[0].value).toHaveBeenCalled();
  });
});

it('keeps the QR key and the password out of plain storage', async () => {
  const phone = await launchWithCredentials('/doors?tab=password');
  await screen.findByText('482 917');

  await phone.closeApp();

  expect([...phone.storage.values.values()].join()).not.toMatch(new RegExp(`${QR_KEY}|"482917"`));
});

it('shows the new password after Regenerate', async () => {
  const phone = await launchWithCredentials('/doors?tab=password');
  await tapControl('Regenerate');
  phone.api.stubRoute('(GET|POST) /bindings/:id/password', { password: '130558' });

  await tapControl('Regenerate');

  expect(await screen.findByText('130 558')).toBeOnTheScreen();
});

it('opens no door for a quick action', async () => {
  const phone = await launchWithCredentials('/');
  const [openDoorAction] = phone.quickActions.setActions.mock.lastCall[0];

  await act(() => phone.quickActions.subscribeToSelection.mock.lastCall[0](openDoorAction.path));

  expect(await screen.findByRole('tab', { name: 'One tap' })).toBeSelected();
  expect(phone.api.getRequests('POST .*')).toEqual([]);
});

describe('the ID card', () => {
  it('shows an error for a wrong checksum', async () => {
    await launchWithCredentials('/id-card');
    await fillField('ID card number', '110105194912310021');

    await tapControl('Submit for verification');

    expect(await screen.findByText(/isn’t a valid ID number/)).toBeOnTheScreen();
  });

  it('shows the failure when it cannot be turned off', async () => {
    const phone = createPhone();
    const card = {
      id: generateId(),
      kind: 'idCard',
      lastFourCharacters: '002X',
      isVerified: true,
      isAllowed: true,
    };
    phone.api.stubRoute('GET /bindings/:id/cards', buildPage([card]));
    await phone.launchApp('/doors?tab=cards');

    await fireEvent(await screen.findByRole('switch'), 'valueChange', false);

    expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    expect(phone.api.getRequests('PATCH .*')).toMatchObject([{ body: { isAllowed: false } }]);
  });
});
