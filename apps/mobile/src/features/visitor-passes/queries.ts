import type {
  passRequestSchema,
  VisitorPass,
  VisitorPassDetail,
} from '@homeward/contracts/visitor-passes';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useVisitorPasses(): PagedQuery<VisitorPass> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/visitor-passes',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['visitorPasses'], isPersisted: true } },
  );
}

export function useVisitorPass(passId: string): Query<VisitorPassDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/visitor-passes/{passId}',
      { params: { path: { ...useBindingPath(), passId } } },
      { meta: { topics: ['visitorPasses'] } },
    ),
  );
}

export function useCreatePass(): Mutation<z.input<typeof passRequestSchema>, { id: string }> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/bindings/{bindingId}/visitor-passes', { params, body })),
    meta: { topics: ['visitorPasses'] },
  });
}

export function useRevokePass(passId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), passId } };
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/bindings/{bindingId}/visitor-passes/{passId}/revoke', { params }),
    meta: { topics: ['visitorPasses'] },
  });
}
