import { loadConfig } from '../../config';
import type { ServerContext } from '../../context';
import { createLogger } from '../../logger';

/** Calls `operation` with the production context. It listens on no port, and logs to stderr. */
export async function runWithServerContext(
  operation: (context: ServerContext) => Promise<void>,
): Promise<void> {
  const config = loadConfig();
  // Loaded on demand, so that the commands that need no database start quickly.
  const { createProductionDependencies } = await import('../../production-dependencies');
  const { createServer } = await import('../../server');
  const server = await createServer({
    ...createProductionDependencies(config),
    logger: createLogger('warn', process.stderr),
  });

  try {
    await operation(server.context);
  } finally {
    await server.close();
  }
}
