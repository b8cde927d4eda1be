import closeWithGrace from 'close-with-grace';
import { loadConfig } from './config';
import { startMetricsServer } from './metrics/metrics-server';
import { createProductionDependencies } from './production-dependencies';
import { createServer } from './server';

const SHUTDOWN_TIMEOUT_MS = 20_000;

const dependencies = createProductionDependencies(loadConfig());
const server = await createServer(dependencies);

closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
  if (err) dependencies.logger.fatal({ err }, 'Uncaught error');
  dependencies.logger.info({ signal }, 'Shutting down');
  await server.close();
});

const { metricsAddress } = dependencies.config;
if (metricsAddress) await startMetricsServer(server, metricsAddress);
await server.listen();
server.startWorkers();
