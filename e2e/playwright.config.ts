import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from '../dev/chromium';
import { CAMERA_FILE_PATH } from './support/camera-file';

const screenshotProject = { testDir: './screenshots', timeout: 180_000 };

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
    launchOptions: getChromiumOptions(`--use-file-for-fake-video-capture=${CAMERA_FILE_PATH}`),
  },
  projects: [
    { name: 'acceptance', testDir: './acceptance' },
    { name: 'integration', testDir: './integration' },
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
    {
      name: 'screenshots-route-coverage',
      testDir: './route-coverage',
      dependencies: ['screenshots-zh-light'],
    },
  ],
});
