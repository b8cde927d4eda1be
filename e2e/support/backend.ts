import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { upsertUser } from '@homeward/server/features/accounts/repository';
import { checkDoorHealth } from '@homeward/server/features/doors/health-service';
import { createSession } from '@homeward/server/features/sessions/service';
import { createTemporaryDatabase } from '../../dev/database';
import { DEMO_ACCOUNTS, type DemoAccountName } from '../../dev/seed/demo-accounts';
import type { DoorBehavior } from '../../dev/simulators/door-simulator';
import { startDevelopmentStack } from '../../dev/stack';
import { createApiClient } from '../../test/server/api-client';
import { waitUntil } from '../../test/wait-until';

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** The development stack on its own database and port. */
export async function startBackend(port: number, serverVariables = {}) {
  const temporaryDatabase = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'homeward-files-'));

  const stack = await startDevelopmentStack({
    DATABASE_URL: temporaryDatabase.url,
    FILE_STORAGE_DIRECTORY: fileDirectory,
    PORT: String(port),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...serverVariables,
  });
  const { context } = stack.server;

  function getDoor(doorName: string) {
    return stack.doors.find((door) => door.name === doorName);
  }

  async function createSessionToken(accountName: DemoAccountName, deviceName = 'HUAWEI Mate 70') {
    const phoneNumber = `+86${DEMO_ACCOUNTS[accountName].phoneNumber}`;
    return createSession(context, await upsertUser(context.database, { phoneNumber }), deviceName);
  }

  return {
    ...stack,
    context,
    database: context.database,
    getDoor,
    createSessionToken,

    /** An API client for a demo account, with the paths of its first binding. */
    async connectAs(accountName: DemoAccountName) {
      const client = createApiClient({ url: stack.apiUrl }, await createSessionToken(accountName));
      const [binding] = (await client.get('/bindings')).body.items;
      return {
        ...client,
        bindingId: binding.id,
        compoundId: binding.compound.id,
        path: `/bindings/${binding.id}`,
        compoundPath: `/compounds/${binding.compound.id}`,
      };
    },

    async setDoorBehavior(doorName: string, behavior: DoorBehavior) {
      await getDoor(doorName).simulator.setBehavior(behavior);
      await checkDoorHealth(context);
    },

    /** `recipient` is an email address or a national phone number. */
    async waitForCode(recipient: string) {
      const email = await waitUntil(() =>
        stack.inbox.emails.find(
          ({ to, subject }) => to.startsWith(recipient) && /^\d{6}/.test(subject),
        ),
      );
      return email.subject.slice(0, 6);
    },

    async stop() {
      await stack.stop();
      await temporaryDatabase.drop();
      await rm(fileDirectory, { recursive: true });
    },
  };
}
