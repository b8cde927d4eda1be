import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (executablePath) return executablePath;
  throw new Error(
    `None of ${CHROMIUM_NAMES.join(', ')} is on PATH. Install one, or set CHROMIUM_PATH.`,
  );
}

const screenshotProject = { testDir: './screenshots' };

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../artifacts/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Shanghai',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    {
      ...screenshotProject,
      name: 'screenshots-zh-light',
      use: { locale: 'zh-CN', deviceScaleFactor: 2 },
    },
    {
      ...screenshotProject,
      name: 'screenshots-en-dark',
      use: { colorScheme: 'dark', deviceScaleFactor: 2 },
    },
    {
      ...screenshotProject,
      name: 'screenshots-zh-large',
      use: {
        locale: 'zh-CN',
        isLargeText: true,
        viewport: { width: 360, height: 640 },
        deviceScaleFactor: 2,
      },
    },
  ],
});
