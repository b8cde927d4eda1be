import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';
import { fastify } from 'fastify';
import { PREVIEW_DIRECTORY, runExpo } from './expo-cli';
import { LOOPBACK_HOST } from './simulators/listen';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../artifacts/preview', import.meta.url));

/** Serves a release build of the preview on a free port, for tests and benchmarks. */
export async function startPreviewServer(): Promise<{ url: string; stop: () => Promise<void> }> {
  await runExpo(['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: PREVIEW_DIRECTORY,
  });

  const http = fastify({ forceCloseConnections: true });
  await http.register(staticFiles, { root: OUTPUT_DIRECTORY });
  http.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
  return { url: await http.listen({ host: LOOPBACK_HOST, port: 0 }), stop: () => http.close() };
}
