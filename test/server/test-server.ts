import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { ServerDependencies } from '@homeward/server/context';
import { createProductionDependencies } from '@homeward/server/production-dependencies';
import { createServer } from '@homeward/server/server';
import { loadDevelopmentConfig } from '../../dev/config';
import { createTemporaryDatabase } from '../../dev/database';
import { createFakeFaceRecognizer } from '../../dev/fakes/fake-face-recognizer';
import { createApiClient } from './api-client';
import { FakeClock, FakeEmailSender } from './fakes';
import { runDueJobs } from './jobs';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * Starts the real server on its own database. Call it once, at the top of a test file. Workers do
 * not run: a test calls `runDueJobs`, or a periodic task's function.
 */
export async function startTestServer(overrides: Partial<ServerDependencies> = {}, variables = {}) {
  const database = await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_NAME);
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'homeward-files-'));
  const config = loadDevelopmentConfig({
    DATABASE_URL: database.url,
    FILE_STORAGE_DIRECTORY: fileDirectory,
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...variables,
  });
  const clock = new FakeClock();
  const emailSender = new FakeEmailSender();
  const dependencies = {
    ...createProductionDependencies(config),
    clock,
    emailSender,
    faceRecognizer: createFakeFaceRecognizer(),
    ...overrides,
  };
  const cleanups: (() => unknown)[] = [];

  async function startInstance() {
    const instance = await createServer(dependencies);
    return { ...instance, url: await instance.listen() };
  }
  const server = await startInstance();

  afterEach(async () => {
    for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
    clock.setTime();
    emailSender.isAvailable = true;
  });
  afterAll(async () => {
    await server.close();
    await database.drop();
    await rm(fileDirectory, { recursive: true });
  });

  return {
    ...server,
    clock,
    emailSender,
    fileDirectory,
    database: server.context.database,
    anonymous: createApiClient(server),
    runDueJobs: () => runDueJobs(server.context),
    /** Runs `cleanup` when the current test ends. */
    addCleanup: (cleanup: () => unknown) => cleanups.push(cleanup),
    /** Starts another instance on the same database, until the current test ends. */
    async startOtherInstance() {
      const instance = await startInstance();
      cleanups.push(instance.close);
      return instance;
    },
  };
}
