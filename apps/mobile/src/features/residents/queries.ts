import type { StatusChangeAction } from '@homeward/contracts/bindings';
import type { Resident, ResidentDetail, residentUpdateSchema } from '@homeward/contracts/residents';
import { keepPreviousData, type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const meta: MutationMeta = { topics: ['residents'] };

export function useResidents(search: string): PagedQuery<Resident> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/residents',
    { params: { path: useCompoundPath(), query: { search } } },
    {
      ...PAGINATION,
      placeholderData: keepPreviousData,
      meta: { ...meta, isPersisted: search === '' },
    },
  );
}

export function useResident(bindingId: string): Query<ResidentDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/residents/{bindingId}',
      { params: { path: { ...useCompoundPath(), bindingId } } },
      { meta },
    ),
  );
}

export function useUpdateResident(
  bindingId: string,
): Mutation<z.output<typeof residentUpdateSchema>> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) =>
      api.PUT('/api/v1/compounds/{compoundId}/residents/{bindingId}', { params, body }),
    meta,
  });
}

export function useChangeResidentStatus(bindingId: string): Mutation<StatusChangeAction> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (action) =>
      api.POST('/api/v1/compounds/{compoundId}/residents/{bindingId}/status-changes', {
        params,
        body: { action },
      }),
    meta,
  });
}
