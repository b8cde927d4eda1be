import type {
  StaffTicket,
  StaffTicketDetail,
  TicketAction,
  TicketAssignee,
  TicketQueueQuery,
  TicketReply,
} from '@homeward/contracts/tickets';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

export function useTicketQueue(
  query: Pick<TicketQueueQuery, 'group' | 'filter'>,
): PagedQuery<StaffTicket> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/tickets',
    { params: { path: useCompoundPath(), query } },
    { ...PAGINATION, meta: { topics: ['tickets'], isPersisted: true } },
  );
}

export function useUnfinishedTicketCount(): number | undefined {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/tickets/count',
      { params: { path: useCompoundPath() } },
      {
        enabled: useHasStaffRole('customerService'),
        meta: { topics: ['tickets'], isPersisted: true },
      },
    ),
  );
  return data?.count;
}

export function useStaffTicket(ticketId: string): Query<StaffTicketDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/tickets/{ticketId}',
      { params: { path: { ...useCompoundPath(), ticketId } } },
      { meta: { topics: ['tickets'] } },
    ),
  );
}

export function useTicketAssignees(): Query<TicketAssignee[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/ticket-assignees',
      { params: { path: useCompoundPath() } },
      { select: selectItems<TicketAssignee> },
    ),
  );
}

export function useAssignTicket(ticketId: string): Mutation<string> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), ticketId } };
  return useMutation({
    mutationFn: (assigneeBindingId) =>
      api.PUT('/api/v1/compounds/{compoundId}/tickets/{ticketId}/assignee', {
        params,
        body: { assigneeBindingId },
      }),
    meta: { topics: ['tickets'] },
  });
}

export function useChangeTicketStatus(ticketId: string): Mutation<TicketAction> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), ticketId } };
  return useMutation({
    mutationFn: (action) =>
      api.POST('/api/v1/compounds/{compoundId}/tickets/{ticketId}/status-changes', {
        params,
        body: { action },
      }),
    meta: { topics: ['tickets'] },
  });
}

export function useReplyAsStaff(ticketId: string): Mutation<TicketReply> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), ticketId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/tickets/{ticketId}/replies', { params, body }),
    meta: { topics: ['tickets'] },
  });
}
