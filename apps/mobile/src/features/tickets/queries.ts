import type {
  NewTicket,
  OwnTicketQuery,
  Ticket,
  TicketDetail,
  TicketReply,
} from '@homeward/contracts/tickets';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useOwnTickets(query: Pick<OwnTicketQuery, 'group' | 'filter'>): PagedQuery<Ticket> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/tickets',
    { params: { path: useBindingPath(), query } },
    { ...PAGINATION, meta: { topics: ['tickets'], isPersisted: true } },
  );
}

export function useOwnTicket(ticketId: string): Query<TicketDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/tickets/{ticketId}',
      { params: { path: { ...useBindingPath(), ticketId } } },
      { meta: { topics: ['tickets'] } },
    ),
  );
}

export function useCreateTicket(): Mutation<NewTicket, { id: string }> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/bindings/{bindingId}/tickets', { params, body })),
    meta: { topics: ['tickets'] },
  });
}

export function useReplyAsResident(ticketId: string): Mutation<TicketReply> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), ticketId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/bindings/{bindingId}/tickets/{ticketId}/replies', { params, body }),
    meta: { topics: ['tickets'] },
  });
}

export function useChangeOwnTicketStatus(ticketId: string): Mutation<'close' | 'reopen'> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), ticketId } };
  return useMutation({
    mutationFn: (action) =>
      api.POST('/api/v1/bindings/{bindingId}/tickets/{ticketId}/status-changes', {
        params,
        body: { action },
      }),
    meta: { topics: ['tickets'] },
  });
}

export function useRateTicket(ticketId: string): Mutation<number> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), ticketId } };
  return useMutation({
    mutationFn: (rating) =>
      api.POST('/api/v1/bindings/{bindingId}/tickets/{ticketId}/rating', {
        params,
        body: { rating },
      }),
    meta: { topics: ['tickets'] },
  });
}
