import { modelName } from 'expo-device';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Linking } from 'react-native';
import type { Device } from '../ports/device';

export function createNativeDevice(): Device {
  void SplashScreen.preventAutoHideAsync();

  return {
    modelName,
    getLanguage: () => (getLocales()[0].languageCode === 'zh' ? 'zh' : 'en'),
    hideSplashScreen: SplashScreen.hide,
    async openDialer(phoneNumber) {
      await Linking.openURL(`tel:${phoneNumber.replace(/[^\d+,]/g, '')}`);
    },
  };
}
