import { createPhone, tapControl } from '@homeward/test/app/phone';
import { Keyboard } from 'react-native';

it('dismisses the keyboard when a sheet opens', async () => {
  await createPhone().launchApp('/me');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await tapControl(/Language/);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
