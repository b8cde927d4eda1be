import { getLocales } from 'expo-localization';
import { Linking } from 'react-native';
import { createNativeDevice } from './device';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn() }));

it.each([
  ['zh', 'zh'],
  ['en', 'en'],
  ['ko', 'en'],
])('maps the languageCode %s to %s', (languageCode, expectedLanguage) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect(createNativeDevice().getLanguage()).toBe(expectedLanguage);
});

it('dials a number without its separators', async () => {
  await createNativeDevice().openDialer('(0571) 0000-8800,12');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:057100008800,12');
});
