import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

/** Logs the route pattern instead of the URL, whose path or query can hold a token or a name. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, route: request.routeOptions.url, ip: request.ip };
}

/** Omits other error properties, such as the row values in a PostgreSQL error's `detail`. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { req: serializeRequest, err: serializeError } }, destination);
}
