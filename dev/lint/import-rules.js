import { noFeatureCycleRule } from './no-feature-cycle.js';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const ENTRY_POINTS = [
  'apps/gate-unit/src/main.ts',
  'apps/mobile/index.ts',
  'apps/server/src/cli.ts',
  'apps/server/src/production-dependencies.ts',
];

const DEVELOPMENT_CODE = {
  regex: '/dev/|^@homeward/preview',
  message: 'Production code must not import dev/.',
};
const TEST_CODE = { regex: '^@homeward/test', message: 'Only tests import test/.' };
const OTHER_APP = {
  regex: '^@homeward/(mobile|server|gate-unit)',
  message: 'The apps share only the contracts.',
};
const ADAPTER = { regex: '/adapters/', message: 'Only entry points construct adapters.' };
const FEATURE = { regex: '/features(/|$)', message: 'Shared layers import no feature.' };
const EXTERNAL_SYSTEM = {
  group: [
    '@aws-sdk/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'digest-fetch',
    'expo-*',
    '!expo-image',
    '!expo-linear-gradient',
    '!expo-router',
    '!expo-status-bar',
    'nodemailer',
    'react-native-vision-camera*',
    'react-native-webrtc',
    'react-native-webview',
  ],
  message: 'Only adapters import native-only modules or talk to outside systems.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const FOREIGN_CODE = [DEVELOPMENT_CODE, TEST_CODE, OTHER_APP];

/** For a file that several entries match, the last one applies. */
export const IMPORT_RULES = [
  restrictImports(['apps/**', 'packages/**'], [...FOREIGN_CODE, ADAPTER, EXTERNAL_SYSTEM]),
  restrictImports(
    ['apps/mobile/src/{api,ui}/**', 'apps/server/src/{database,http,jobs,realtime}/**'],
    [...FOREIGN_CODE, ADAPTER, EXTERNAL_SYSTEM, FEATURE],
  ),
  restrictImports(['apps/*/src/adapters/**', ...ENTRY_POINTS], FOREIGN_CODE),
  restrictImports(TEST_FILES, [DEVELOPMENT_CODE, OTHER_APP]),
  {
    files: ['apps/*/src/features/*/**'],
    ignores: TEST_FILES,
    plugins: { homeward: { rules: { 'no-feature-cycle': noFeatureCycleRule } } },
    rules: { 'homeward/no-feature-cycle': 'error' },
  },
];
