import type { Application, approvalSchema } from '@homeward/contracts/approvals';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

export function useApplications(): PagedQuery<Application> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/applications',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['applications'], isPersisted: true } },
  );
}

export function useApplicationCount(): number {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/applications/count',
      { params: { path: useCompoundPath() } },
      {
        enabled: useHasStaffRole('customerService'),
        meta: { topics: ['applications'], isPersisted: true },
      },
    ),
  );
  return data?.count ?? 0;
}

export function useApplication(bindingId: string): Query<Application> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/applications/{bindingId}',
      { params: { path: { ...useCompoundPath(), bindingId } } },
      { meta: { topics: ['applications'] } },
    ),
  );
}

export function useApproveApplication(
  bindingId: string,
): Mutation<z.output<typeof approvalSchema>> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/applications/{bindingId}/approve', { params, body }),
    meta: { topics: ['applications', 'residents'] },
  });
}

export function useRejectApplication(bindingId: string): Mutation<{ reason: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/applications/{bindingId}/reject', { params, body }),
    meta: { topics: ['applications'] },
  });
}

export function useRosterMatches(): PagedQuery<Application> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/roster-matches',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['applications'] } },
  );
}

export function useApproveRosterMatches(): Mutation<{ bindingIds: string[] }, { count: number }> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/compounds/{compoundId}/roster-matches/approve', { params, body })),
    meta: { topics: ['applications', 'residents'] },
  });
}
