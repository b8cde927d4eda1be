import type { ExpoConfig } from 'expo/config';
import englishStrings from './locales/en.json';

const APPLICATION_ID = 'cn.homeward.app';

const config: ExpoConfig = {
  name: '归家',
  slug: 'homeward',
  scheme: 'homeward',
  version: '0.1.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { zh: './locales/zh.json', en: './locales/en.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { ...englishStrings.ios, CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the cached lists, which hold personal data, off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#0B5D4B' },
    // The camera, WebRTC and loudspeaker libraries have no config plugin here.
    permissions: [
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.WAKE_LOCK',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-audio', { enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: ['zh', 'en'] }],
    [
      'expo-location',
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: '#0B5D4B' },
    ],
  ],
};

export default config;
