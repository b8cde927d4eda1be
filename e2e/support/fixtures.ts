import {
  type BrowserContext,
  type ConsoleMessage,
  expect,
  test as baseTest,
} from '@playwright/test';
import { getFreePort } from '../../dev/free-port';
import type { DemoAccountName } from '../../dev/seed/demo-accounts';
import { type Backend, startBackend } from './backend';
import { createPhone } from './phone';

interface PhoneOptions {
  path?: string;
  /** See dev/preview/settings.ts. */
  previewSettings?: object;
}

interface Fixtures {
  isLargeText: boolean;
  serverVariables: Record<string, string>;
  apiPort: number;
  backend: Backend;
  /** Opens the preview in its own browser context, signed in unless `accountName` is null. */
  openPhone: (
    accountName: DemoAccountName | null,
    options?: PhoneOptions,
  ) => ReturnType<typeof createPhone>;
}

export const EMPTY_PAGE = { items: [], nextCursor: null };

function isAppWarning(message: ConsoleMessage) {
  return (
    ['warning', 'error'].includes(message.type()) &&
    // The browser's own reports of failed requests have no arguments.
    message.args().length > 0
  );
}

/**
 * react-native-web calls `onLayout` from a timer, so FlashList can receive the layout of a row that
 * it has just removed. The same error during a render is logged, and still fails the test.
 */
function isStaleLayoutError(error: Error) {
  return error.message === 'index out of bounds, not enough layouts';
}

export const test = baseTest.extend<Fixtures>({
  isLargeText: [false, { option: true }],
  serverVariables: {},

  // Playwright reads a fixture's dependencies from its destructuring pattern.
  // eslint-disable-next-line no-empty-pattern
  apiPort: async ({}, runTest) => runTest(await getFreePort()),

  async backend({ apiPort, serverVariables }, runTest) {
    const backend = await startBackend(apiPort, serverVariables);
    await runTest(backend);
    await backend.stop();
  },

  async openPhone({ browser, backend, locale, isLargeText }, runTest) {
    const contexts: BrowserContext[] = [];
    const pageErrors: unknown[] = [];

    await runTest(async (accountName, { path = '/', previewSettings } = {}) => {
      const storedValues = {
        previewSettings: { apiUrl: backend.apiUrl, ...previewSettings },
        ':plain:preferences': { isLargeText },
        ':secure:credentials': {
          sessionToken: accountName && (await backend.createSessionToken(accountName)),
        },
      };
      const localStorage = Object.entries(storedValues).map(([name, value]) => ({
        name,
        value: JSON.stringify(value),
      }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);

      const page = await context.newPage();
      page.on('pageerror', (error) => {
        if (!isStaleLayoutError(error)) pageErrors.push(error);
      });
      page.on('console', (message) => {
        if (isAppWarning(message)) pageErrors.push(message.text());
      });
      const phone = await createPhone(page, locale.startsWith('zh') ? 'zh' : 'en');
      await phone.openPath(path);
      return phone;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});
