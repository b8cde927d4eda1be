import { createPhone, tapControl } from '@homeward/test/app/phone';
import { act, screen } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

beforeEach(() => createPhone().launchApp('/me'));

it('dismisses the keyboard when it opens', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await tapControl(/Language/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

it('hides the screen behind it from screen readers', async () => {
  await tapControl(/Language/);

  expect(screen.queryByRole('button', { name: 'Sign out' })).toBeNull();
});

it('exposes the screen again after Close', async () => {
  await tapControl(/Language/);

  await tapControl('Close');

  expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
});

it("closes on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await tapControl(/Language/);
  const [, pressBackButton] = addBackListener.mock.lastCall;

  await act(pressBackButton);

  expect(screen.queryByRole('radio', { name: 'English' })).toBeNull();
});
