import { idSchema } from '@homeward/contracts/common';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { ServerContext } from '../../context';
import type { Api } from '../../http/http-server';
import { createOpenDeadline } from '../access/deadline';
import { authenticateTerminal, handleTerminalEvent } from './event-service';
import { EVENT_ROUTE_PREFIX } from './terminal';

const MULTIPART_LIMITS = { parts: 8, fieldSize: 64 * 1024, fileSize: 2 * 1024 * 1024 };

const eventParamsSchema = z.object({ doorId: idSchema, secret: z.string() });

/** Returns each part that could be the event, because firmware names and types it differently. */
async function readTextParts(request: FastifyRequest): Promise<string[]> {
  if (!request.isMultipart()) return typeof request.body === 'string' ? [request.body] : [];

  const texts: string[] = [];
  try {
    for await (const part of request.parts({ limits: MULTIPART_LIMITS })) {
      if (part.type === 'field')
        texts.push(typeof part.value === 'string' ? part.value : JSON.stringify(part.value));
      else if (part.mimetype.startsWith('image/')) part.file.resume();
      else texts.push((await part.toBuffer()).toString());
    }
  } catch (error) {
    request.log.debug({ err: error }, 'Multipart body is malformed');
  }
  return texts;
}

/** Answers 200 to every body, because a terminal resends an event until it gets that status. */
export function registerTerminalEventRoute(api: Api, context: ServerContext): void {
  const { parseEvent, formatDecision } = context.faceTerminal;

  void api.register((scope: Api, _options, done) => {
    scope.removeContentTypeParser('application/json');
    scope.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, onParsed) =>
      onParsed(null, body.toString()),
    );

    scope.post(
      `${EVENT_ROUTE_PREFIX}/:doorId/:secret`,
      // A terminal cannot send a bearer token, so the handler authenticates it.
      { config: { access: 'public' }, schema: { hide: true, params: eventParamsSchema } },
      async (request, reply) => {
        const sender = { ...request.params, ipAddress: request.ip };
        const terminal = await authenticateTerminal(context, sender);
        const [event] = (await readTextParts(request)).flatMap((text) => parseEvent(text) ?? []);
        if (!event) return {};

        const deadline = createOpenDeadline(reply);
        const decision = await handleTerminalEvent(context, terminal, event, deadline);
        return event.needsDecision ? formatDecision(event, decision) : {};
      },
    );
    done();
  });
}
