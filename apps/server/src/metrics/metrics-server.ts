import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Server } from '../server';
import { DATABASE_GAUGES } from './database-gauges';

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.5, 1, 5];

function createRegistry({ http, context }: Server): Registry {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  function addGauge(name: string, help: string, getValue: () => number | Promise<number>): void {
    const gauge: Gauge = new Gauge({
      name: `homeward_${name}`,
      help,
      registers: [registry],
      collect: async () => gauge.set(await getValue()),
    });
  }

  addGauge('websockets', 'Open WebSockets', () => http.websocketServer.clients.size);
  for (const { name, help, query } of DATABASE_GAUGES) {
    addGauge(name, help, async () => (await query.execute(context.database)).rows[0]?.value ?? 0);
  }

  const requestDuration = new Histogram({
    name: 'homeward_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    buckets: DURATION_BUCKETS_SECONDS,
    registers: [registry],
  });
  http.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    // The route's pattern holds no ID or token.
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1_000);
    done();
  });
  return registry;
}

/**
 * Serves /metrics on a port of its own, so the public proxy cannot expose it. Call it before
 * `server.listen`. It resolves with its URL, and closes with `server`.
 */
export function startMetricsServer(
  server: Server,
  address: { host: string; port: number },
): Promise<string> {
  const registry = createRegistry(server);
  const metricsHttp = fastify();
  metricsHttp.get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
  server.http.addHook('onClose', () => metricsHttp.close());
  return metricsHttp.listen(address);
}
