import { countSchema, createPageSchema, idSchema } from '@homeward/contracts/common';
import { compoundParamsSchema } from '@homeward/contracts/compounds';
import { photoQuerySchema } from '@homeward/contracts/photos';
import {
  staffTicketActionSchema,
  staffTicketDetailSchema,
  staffTicketParamsSchema,
  staffTicketSchema,
  ticketAssigneeSchema,
  ticketAssignmentSchema,
  ticketQueueQuerySchema,
  ticketReplySchema,
} from '@homeward/contracts/tickets';
import type { ServerContext } from '../../context';
import { toSinglePage } from '../../database/pagination';
import { getActor } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { CREATED_RECORD_RESPONSE, NO_CONTENT_RESPONSE, sendJpeg } from '../../http/responses';
import { countUnfinishedTickets, listAssignees, listTicketQueue } from './queue-repository';
import { getStaffTicket, readTicketPhoto } from './read-service';
import { assignTicket, changeTicketStatus, replyToTicket } from './service';

export function registerStaffTicketRoutes(api: Api, context: ServerContext): void {
  const config = { access: 'customerService' } as const;
  const params = staffTicketParamsSchema;
  const { database } = context;

  api.get(
    '/compounds/:compoundId/tickets',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        querystring: ticketQueueQuerySchema,
        response: { 200: createPageSchema(staffTicketSchema) },
      },
    },
    (request) => listTicketQueue(database, getActor(request), request.query),
  );

  api.get(
    '/compounds/:compoundId/tickets/count',
    { config, schema: { params: compoundParamsSchema, response: { 200: countSchema } } },
    (request) => countUnfinishedTickets(database, request.params.compoundId),
  );

  api.get(
    '/compounds/:compoundId/ticket-assignees',
    {
      config,
      schema: {
        params: compoundParamsSchema,
        response: { 200: createPageSchema(ticketAssigneeSchema) },
      },
    },
    async (request) => toSinglePage(await listAssignees(database, request.params.compoundId)),
  );

  api.get(
    '/compounds/:compoundId/tickets/:ticketId',
    { config, schema: { params, response: { 200: staffTicketDetailSchema } } },
    (request) => getStaffTicket(context, getActor(request), request.params.ticketId),
  );

  api.get(
    '/compounds/:compoundId/tickets/:ticketId/photos/:photoId',
    {
      config,
      schema: { params: params.extend({ photoId: idSchema }), querystring: photoQuerySchema },
    },
    async (request, reply) =>
      sendJpeg(
        reply,
        await readTicketPhoto(context, getActor(request), request.params, request.query.size),
      ),
  );

  api.post(
    '/compounds/:compoundId/tickets/:ticketId/replies',
    { config, schema: { params, body: ticketReplySchema, response: CREATED_RECORD_RESPONSE } },
    (request) => replyToTicket(context, getActor(request), request.params.ticketId, request.body),
  );

  api.put(
    '/compounds/:compoundId/tickets/:ticketId/assignee',
    { config, schema: { params, body: ticketAssignmentSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { assigneeBindingId } = request.body;
      await assignTicket(context, getActor(request), request.params.ticketId, assigneeBindingId);
      return reply.status(204).send();
    },
  );

  api.post(
    '/compounds/:compoundId/tickets/:ticketId/status-changes',
    { config, schema: { params, body: staffTicketActionSchema, response: NO_CONTENT_RESPONSE } },
    async (request, reply) => {
      const { ticketId } = request.params;
      await changeTicketStatus(context, getActor(request), ticketId, request.body.action);
      return reply.status(204).send();
    },
  );
}
