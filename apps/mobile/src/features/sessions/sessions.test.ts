import { buildAccount } from '@homeward/test/app/builders';
import { advanceTime, createPhone, fillField, tapControl } from '@homeward/test/app/phone';
import { buildErrorResponse } from '@homeward/test/app/stub-api';
import { screen } from '@testing-library/react-native';

describe('signing in', () => {
  async function launchSignIn(options = {}) {
    const phone = createPhone({ isSignedIn: false, ...options });
    phone.api.stubRoute('POST /sign-in-codes');
    phone.api.stubRoute('POST /sessions', { sessionToken: 'new-token' });
    await phone.launchApp();
    return phone;
  }

  async function requestCode(phoneNumber = '138 0000 0001') {
    await fillField('Phone number', phoneNumber);
    await tapControl(/I have read/, 'checkbox');
    await tapControl('Get code');
  }

  it('requests no code without the privacy consent', async () => {
    const phone = await launchSignIn();
    await fillField('Phone number', '13800000001');

    await tapControl('Get code');

    expect(await screen.findByText(/accept the privacy policy first/)).toBeOnTheScreen();
    expect(phone.api.getRequests('POST /sign-in-codes')).toEqual([]);
  });

  it('shows an error beside an incomplete phone number', async () => {
    await launchSignIn();

    await requestCode('1380000');

    expect(await screen.findByText('Enter an 11-digit mobile number')).toBeOnTheScreen();
  });

  it('keeps the session token in secure storage only', async () => {
    const phone = await launchSignIn();
    await requestCode();

    await fillField('6-digit code', '123456');
    await phone.closeApp();

    expect(phone.secureStorage.values.get('credentials')).toContain('new-token');
    expect([...phone.storage.values.values()].join()).not.toContain('new-token');
  });

  it('stays on the code screen after a wrong code', async () => {
    const phone = await launchSignIn();
    phone.api.stubRoute('POST /sessions', buildErrorResponse('verificationCodeInvalid'));
    await requestCode();

    await fillField('6-digit code', '000000');

    expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  });

  it('asks a new user for a name', async () => {
    const phone = await launchSignIn({ bindings: [] });
    phone.api.stubRoute('GET /account', buildAccount({ displayName: null }));
    await requestCode();

    await fillField('6-digit code', '123456');

    expect(await screen.findByText('What’s your name?')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  async function signOutOfPhone() {
    const phone = createPhone();
    phone.api.stubRoute('DELETE /sessions/current');
    await phone.launchApp('/me');
    await advanceTime(2_000);
    await tapControl('Sign out');
    await tapControl('Sign out');
    await advanceTime(2_000);
    return phone;
  }

  it('deletes the token and every cached response', async () => {
    const phone = await signOutOfPhone();

    const storedValues = [...phone.secureStorage.values.values(), ...phone.storage.values.values()];
    expect(storedValues.join()).not.toMatch(/test-token|Laurel Court|Test Resident/);
  });

  it('closes the WebSocket', async () => {
    const phone = await signOutOfPhone();

    expect(phone.realtime.countOpenSockets()).toBe(0);
  });

  it('happens when the server refuses the session', async () => {
    const phone = createPhone();
    phone.api.stubRoute('GET /account', buildErrorResponse('unauthenticated'));

    await phone.launchApp();

    expect(await screen.findByText('Welcome home')).toBeOnTheScreen();
  });
});
