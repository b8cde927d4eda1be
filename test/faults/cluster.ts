import { startProductionProcess } from '../../dev/production-process';
import { startSmtpInbox } from '../../dev/simulators/smtp-inbox';
import { runConcurrently } from '../repetition';

import type { TestServer } from '../server/test-server';
import { startTcpProxy } from './tcp-proxy';

const INSTANCE_COUNT = 2;
const POSTGRESQL_PORT = 5432;

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two production processes on the database of `server`. They reach it and SMTP through proxies. */
export async function startCluster(server: TestServer) {
  const inbox = await startSmtpInbox();
  const smtpProxy = await startTcpProxy(inbox.url);
  const databaseProxy = await startTcpProxy(server.context.config.databaseUrl, POSTGRESQL_PORT);
  const variables = {
    DATABASE_URL: databaseProxy.url,
    SMTP_URL: smtpProxy.url,
    FILE_STORAGE_DIRECTORY: server.fileDirectory,
  };
  const instances = await runConcurrently(INSTANCE_COUNT, () => startProductionProcess(variables));
  server.addCleanup(async () => {
    await Promise.all(instances.map((instance) => instance.stop()));
    await Promise.all([inbox.stop(), smtpProxy.stop(), databaseProxy.stop()]);
  });

  return {
    instances,
    smtpProxy,
    databaseProxy,
    /** Starts it again, as a service manager does. */
    async killInstance(index: number) {
      await instances[index].stop('SIGKILL');
      const { port } = new URL(instances[index].url);
      instances[index] = await startProductionProcess({ ...variables, PORT: port });
    },
  };
}
