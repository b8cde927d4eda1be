import { bindingParamsSchema } from '@homeward/contracts/bindings';
import { createPageSchema, idSchema } from '@homeward/contracts/common';
import { photoQuerySchema } from '@homeward/contracts/photos';
import {
  newTicketSchema,
  ownTicketActionSchema,
  ownTicketParamsSchema,
  ownTicketQuerySchema,
  ticketDetailSchema,
  ticketRatingSchema,
  ticketReplySchema,
  ticketSchema,
} from '@homeward/contracts/tickets';
import type { ServerContext } from '../../context';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { getOwnTicket, readTicketPhoto } from './read-service';
import { listOwnTickets } from './repository';
import { changeTicketStatus, createTicket, rateTicket, replyToTicket } from './service';

export function registerResidentTicketRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'resident' } as const;
  const params = ownTicketParamsSchema;

  api.get(
    '/bindings/:bindingId/tickets',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        querystring: ownTicketQuerySchema,
        response: { 200: createPageSchema(ticketSchema) },
      },
    },
    (request) => listOwnTickets(context.database, request.params.bindingId, request.query),
  );

  api.post(
    '/bindings/:bindingId/tickets',
    {
      config,
      schema: {
        params: bindingParamsSchema,
        body: newTicketSchema,
        response: CREATED_RECORD_RESPONSE,
      },
    },
    (request) => createTicket(context, getActor(request), request.body),
  );

  api.get(
    '/bindings/:bindingId/tickets/:ticketId',
    { config, schema: { params, response: { 200: ticketDetailSchema } } },
    (request) => getOwnTicket(context, getActor(request), request.params.ticketId),
  );

  api.get(
    '/bindings/:bindingId/tickets/:ticketId/photos/:photoId',
    {
      config,
      schema: { params: params.extend({ photoId: idSchema }), querystring: photoQuerySchema },
    },
    async (request, reply) => {
      const author = getActor(request);
      return sendJpeg(
        reply,
        await readTicketPhoto(context, author, request.params, request.query.size),
      );
    },
  );

  api.post(
    '/bindings/:bindingId/tickets/:ticketId/replies',
    { config, schema: { params, body: ticketReplySchema, response: CREATED_RECORD_RESPONSE } },
    (request) => replyToTicket(context, getActor(request), request.params.ticketId, request.body),
  );

  api.post(
    '/bindings/:bindingId/tickets/:ticketId/status-changes',
    { config, schema: { params, body: ownTicketActionSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const author = getActor(request);
      await changeTicketStatus(context, author, request.params.ticketId, request.body.action);
      return reply.status(204).send();
    },
  );

  api.post(
    '/bindings/:bindingId/tickets/:ticketId/rating',
    { config, schema: { params, body: ticketRatingSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const author = getActor(request);
      await rateTicket(context, author, request.params.ticketId, request.body.rating);
      return reply.status(204).send();
    },
  );
}
