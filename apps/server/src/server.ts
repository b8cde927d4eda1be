import type { ServerContext, ServerDependencies } from './context';
import { createKeyring } from './crypto/keyring';
import { createDatabase } from './database/database';
import { migrateDatabase } from './database/migrate';
import { createAuthorizer, FEATURES } from './features';
import { type Api, createHttpServer } from './http/http-server';
import { abandonedJobTask } from './jobs/abandoned-jobs';
import { startJobRunners } from './jobs/job-runners';
import { startScheduler } from './jobs/scheduler';
import type { Worker } from './jobs/worker';
import { ConnectionRegistry } from './realtime/connection-registry';
import { startRealtimeBus } from './realtime/realtime-bus';
import { registerRealtimeRoute } from './realtime/realtime-route';

export interface Server {
  http: Api;
  context: ServerContext;
  /** Resolves with the server's URL. */
  listen: () => Promise<string>;
  /** Starts the job queue and the periodic tasks. */
  startWorkers: () => void;
  /** Finishes the requests and jobs in progress, then releases every connection. */
  close: () => Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const { config, logger, clock } = dependencies;
  await migrateDatabase(config.databaseUrl, logger);

  const database = createDatabase(config, logger);
  const connections = new ConnectionRegistry();
  const authorizer = createAuthorizer({ database, clock });
  const realtimeBus = await startRealtimeBus({ config, logger, database }, connections, authorizer);
  const keyring = createKeyring(config.serverSecret);
  const context: ServerContext = { ...dependencies, database, keyring, realtimeBus };

  const http = await createHttpServer(context, authorizer);
  registerRealtimeRoute(http, context, { authorizer, connections, features: FEATURES });
  for (const feature of FEATURES) feature.registerPages?.(http, context);
  await http.register(
    (api: Api, _options, done) => {
      for (const feature of FEATURES) feature.registerRoutes?.(api, context);
      done();
    },
    { prefix: '/api/v1' },
  );

  const workers: Worker[] = [];
  return {
    http,
    context,
    listen: () => http.listen({ host: config.host, port: config.port }),
    startWorkers() {
      const jobs = FEATURES.flatMap((feature) => feature.jobs ?? []);
      const periodicTasks = FEATURES.flatMap((feature) => feature.periodicTasks ?? []);
      workers.push(
        startJobRunners(context, jobs),
        startScheduler(context, [...periodicTasks, abandonedJobTask]),
      );
    },
    async close() {
      await http.close();
      await Promise.all(workers.map((worker) => worker.stop()));
      await realtimeBus.stop();
      await database.destroy();
    },
  };
}
