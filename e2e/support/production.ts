import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import type { Browser, BrowserContext } from '@playwright/test';
import { execa } from 'execa';
import { createTemporaryDatabase } from '../../dev/database';
import { startProductionProcess } from '../../dev/production-process';
import { LOOPBACK_HOST } from '../../dev/simulators/listen';
import { startSmtpInbox } from '../../dev/simulators/smtp-inbox';
import { waitUntil } from '../../test/wait-until';
import { test as baseTest } from './fixtures';
import { createPhone } from './phone';

const CLI_PATH = fileURLToPath(new URL('../../apps/server/src/cli.ts', import.meta.url));

/** A phone has no origin, so production sends no CORS headers. The preview needs them. */
async function addCorsHeaders(context: BrowserContext, apiUrl: string) {
  await context.route(`${apiUrl}/**`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      headers: {
        ...response.headers(),
        'access-control-allow-origin': '*',
        'access-control-expose-headers': '*',
      },
    });
  });
}

/** The production entry point on an empty database, with a local SMTP inbox. */
async function startProduction(browser: Browser, port: number) {
  const database = await createTemporaryDatabase();
  const inbox = await startSmtpInbox();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'homeward-files-'));
  const variables = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${port}`,
    SERVER_SECRET: 'the secret of one end-to-end test run',
    FILE_STORAGE_DIRECTORY: fileDirectory,
    PORT: String(port),
  };
  const server = await startProductionProcess(variables);
  const contexts: BrowserContext[] = [];

  return {
    /** Resolves with the command's output, and rejects if it fails. */
    async runCli(...commandArguments: string[]) {
      const { stdout } = await execa(
        process.execPath,
        ['--import', 'tsx', CLI_PATH, ...commandArguments],
        { env: variables },
      );
      return stdout;
    },

    /** Opens the preview, signed out. */
    async openPhone() {
      const localStorage = [
        { name: 'previewSettings', value: JSON.stringify({ apiUrl: server.url }) },
      ];
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
      });
      contexts.push(context);
      await addCorsHeaders(context, server.url);
      const phone = await createPhone(await context.newPage(), 'en');
      await phone.openPath('/');
      return phone;
    },

    async waitForCode(phoneNumber: string) {
      const email = await waitUntil(() =>
        inbox.emails.find(
          ({ to, subject }) => to.startsWith(phoneNumber) && /^\d{6}/.test(subject),
        ),
      );
      return email.subject.slice(0, 6);
    },

    async stop() {
      for (const context of contexts) {
        await context.unrouteAll({ behavior: 'ignoreErrors' });
        await context.close();
      }
      await server.stop();
      await inbox.stop();
      await database.drop();
      await rm(fileDirectory, { recursive: true });
    },
  };
}

export const test = baseTest.extend<{ production: Awaited<ReturnType<typeof startProduction>> }>({
  async production({ browser, apiPort }, runTest) {
    const production = await startProduction(browser, apiPort);
    await runTest(production);
    await production.stop();
  },
});
