import { execa, type ResultPromise } from 'execa';

export const MOBILE_DIRECTORY = new URL('../apps/mobile/', import.meta.url);
export const PREVIEW_DIRECTORY = new URL('./preview/', import.meta.url);

interface ExpoOptions {
  cwd: URL;
  env?: Record<string, string>;
}

/** Runs the Expo CLI without network access, telemetry or prompts. It ends with this process. */
export function runExpo(
  args: string[],
  { cwd, env }: ExpoOptions,
): ResultPromise<{ stdin: 'ignore' }> {
  return execa('expo', args, {
    cwd,
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
      ...env,
    },
    preferLocal: true,
    stdin: 'ignore',
  });
}
