import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { fastify } from 'fastify';
import { PREVIEW_DIRECTORY, runExpo } from '../../dev/expo-cli';
import { buildGateUnit } from '../../dev/gate-unit-build';
import { createMigratedDatabase } from '../../test/server/template-database';
import { writeScreenshotIndex } from './screenshot-index';

const PREVIEW_OUTPUT_DIRECTORY = fileURLToPath(new URL('../../artifacts/preview', import.meta.url));

/** Builds the gate unit and the preview, and migrates the template database that each test clones. */
export default async function setUpRun() {
  await runExpo(['export', '--platform', 'web', '--output-dir', PREVIEW_OUTPUT_DIRECTORY], {
    cwd: PREVIEW_DIRECTORY,
  });

  await buildGateUnit();

  const previewServer = fastify({ forceCloseConnections: true });
  await previewServer.register(staticFiles, { root: PREVIEW_OUTPUT_DIRECTORY });
  previewServer.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  process.env.PREVIEW_URL = await previewServer.listen({ host: '127.0.0.1', port: 0 });

  const templateDatabase = await createMigratedDatabase();
  process.env.TEMPLATE_DATABASE_NAME = templateDatabase.name;

  return async () => {
    await previewServer.close();
    await templateDatabase.drop();
    await writeScreenshotIndex();
  };
}
