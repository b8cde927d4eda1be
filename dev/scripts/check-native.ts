// Exports the Android and iOS bundles, and checks their contents, their size and the permissions.
import { existsSync } from 'node:fs';
import { readdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import mobilePackage from '../../apps/mobile/package.json' with { type: 'json' };
import { MOBILE_DIRECTORY, runExpo } from '../expo-cli';

const OUTPUT_DIRECTORY = path.resolve('artifacts/native');
const MAX_BUNDLE_BYTES = 9_000_000;
const DEVELOPMENT_SOURCE_PATTERN = /\/(dev|test|e2e)\/|\.test\.|fake|simulator/i;
const BROWSER_PACKAGE_PATTERN = /\/node_modules\/(react-native-web|react-dom)\//;
const USES_PERMISSION_PATTERN = /(?<=<uses-permission\s+android:name=")[^"]+/g;

const EXPECTED_PERMISSIONS = {
  android: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WAKE_LOCK',
  ],
  ios: [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ],
};

const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const manifestPermissionSchema = z.object({
  $: z.object({ 'android:name': z.string(), 'tools:node': z.string().optional() }),
});
const nativeConfigSchema = z.object({
  ios: z.object({ infoPlist: z.record(z.string(), z.unknown()) }),
  _internal: z.object({
    modResults: z.object({
      android: z.object({
        manifest: z.object({
          manifest: z.object({ 'uses-permission': z.array(manifestPermissionSchema) }),
        }),
      }),
    }),
  }),
});

function reportProblem(problem: string): void {
  console.error(problem);
  process.exitCode = 1;
}

function isDevelopmentSource(source: string): boolean {
  const pattern = source.includes('/node_modules/')
    ? BROWSER_PACKAGE_PATTERN
    : DEVELOPMENT_SOURCE_PATTERN;
  return pattern.test(source);
}

async function checkBundle(platform: string): Promise<void> {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const [bundleName = ''] = (await readdir(bundleDirectory)).sort();
  const bundlePath = path.join(bundleDirectory, bundleName);
  const { size } = await stat(bundlePath);
  const { sources } = sourceMapSchema.parse(
    JSON.parse(await readFile(`${bundlePath}.map`, 'utf8')),
  );

  console.log(
    `${platform}: ${bundleName}, ${(size / 1e6).toFixed(2)} MB, ${sources.length} modules`,
  );
  if (size > MAX_BUNDLE_BYTES)
    reportProblem(`The ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
  if (!sources.some((source) => source.endsWith('/adapters/native-dependencies.ts'))) {
    reportProblem(`The ${platform} bundle lacks the native adapters`);
  }
  for (const source of sources.filter(isDevelopmentSource)) {
    reportProblem(`The ${platform} bundle contains ${source}`);
  }
}

/** Gradle merges each library's manifest into the app's, which `expo config` does not show. */
async function readLibraryPermissions(): Promise<string[]> {
  const manifestPaths = Object.keys(mobilePackage.dependencies)
    .map((name) => path.resolve('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) => readFile(manifestPath, 'utf8')),
  );
  return manifests.flatMap((manifest) => manifest.match(USES_PERMISSION_PATTERN) ?? []);
}

async function readPermissions(): Promise<typeof EXPECTED_PERMISSIONS> {
  const { stdout } = await runExpo(['config', '--type', 'introspect', '--json'], {
    cwd: MOBILE_DIRECTORY,
  });
  const { ios, _internal: internal } = nativeConfigSchema.parse(JSON.parse(stdout));
  const elements = internal.modResults.android.manifest.manifest['uses-permission'];
  const androidNames = new Set(await readLibraryPermissions());
  for (const { $: attributes } of elements) {
    if (attributes['tools:node'] === 'remove') androidNames.delete(attributes['android:name']);
    else androidNames.add(attributes['android:name']);
  }

  return {
    android: [...androidNames].map((name) => name.replace('android.permission.', '')),
    ios: Object.keys(ios.infoPlist).filter((key) =>
      /UsageDescription$|^UIBackgroundModes$/.test(key),
    ),
  };
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags], {
  cwd: MOBILE_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://homeward.example' },
});

const permissions = await readPermissions();
for (const platform of ['android', 'ios'] as const) {
  await checkBundle(platform);
  const [actual, expected] = [permissions, EXPECTED_PERMISSIONS].map((names) =>
    names[platform].toSorted().join(', '),
  );
  if (actual !== expected) reportProblem(`${platform} declares ${actual}; expected ${expected}`);
}
