import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import { errorResponseSchema } from '@homeward/contracts/common';
import { fastify, type FastifyBaseLogger, type FastifyInstance, type FastifySchema } from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import type { Context } from '../context';
import { type Authorizer, getCallerId, registerAuthorization } from './authorization';
import { handleError } from './error-handler';
import { createSerializer } from './responses';

const MAX_JSON_BODY_BYTES = 128 * 1024;
const MAX_WEBSOCKET_MESSAGE_BYTES = 32 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;
/** Anonymous requests are counted per IP address, which a whole compound can share. */
const SHARED_ADDRESS_LIMIT_FACTOR = 10;

export type Api = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;

function addErrorResponse(schema: FastifySchema = {}): FastifySchema {
  return { ...schema, response: Object.assign({ default: errorResponseSchema }, schema.response) };
}

export async function createHttpServer(
  { config, logger, database }: Context<'config' | 'logger' | 'database'>,
  authorizer: Authorizer,
): Promise<Api> {
  const loggerInstance: FastifyBaseLogger = logger;
  const http = fastify({
    loggerInstance,
    trustProxy: config.trustedProxies,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  http.setValidatorCompiler(validatorCompiler);
  http.setSerializerCompiler(createSerializer);
  http.setErrorHandler(handleError);
  http.addHook('onRequest', (_request, reply, done) => {
    void reply.header('cache-control', 'no-store');
    done();
  });

  // Otherwise a connection that is busy at shutdown stays open for the whole keep-alive timeout.
  http.addHook('preClose', (done) => {
    http.server.keepAliveTimeout = 1;
    done();
  });

  await http.register(helmet);
  await http.register(websocket, { options: { maxPayload: MAX_WEBSOCKET_MESSAGE_BYTES } });
  registerAuthorization(http, authorizer);
  await http.register(rateLimit, {
    hook: 'preParsing',
    timeWindow: '1 minute',
    keyGenerator: (request) => getCallerId(request) ?? request.ip,
    max: (request) =>
      config.requestsPerMinute * (getCallerId(request) ? 1 : SHARED_ADDRESS_LIMIT_FACTOR),
  });
  await http.register(multipart);
  await http.register(swagger, {
    transform: (route) => jsonSchemaTransform({ ...route, schema: addErrorResponse(route.schema) }),
    openapi: {
      info: { title: 'Homeward API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
  });

  const infrastructureRoute = { config: { access: 'public' }, schema: { hide: true } } as const;
  http.get('/api/v1/openapi.json', infrastructureRoute, () => http.swagger());
  http.get('/healthz', { ...infrastructureRoute, logLevel: 'warn' }, async () => {
    await sql`select 1`.execute(database);
    return { status: 'ok' };
  });
  return http;
}
