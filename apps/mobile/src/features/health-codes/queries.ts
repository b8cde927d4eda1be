import type { HealthCode, HealthCodeUpdate } from '@homeward/contracts/health-codes';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Mutation, Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath, useCompoundPath } from '../bindings/binding-selection';

const STAFF_PATH = '/api/v1/compounds/{compoundId}/residents/{bindingId}/health-code';

export function useOwnHealthCode(): Query<HealthCode> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/health-code',
      { params: { path: useBindingPath() } },
      { meta: { topics: ['credentials'], isPersisted: true } },
    ),
  );
}

export function useResidentHealthCode(bindingId: string): Query<HealthCode> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      STAFF_PATH,
      { params: { path: { ...useCompoundPath(), bindingId } } },
      { meta: { topics: ['credentials'] } },
    ),
  );
}

export function useSetHealthCode(bindingId: string): Mutation<HealthCodeUpdate> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) => api.PUT(STAFF_PATH, { params, body }),
    meta: { topics: ['credentials'] },
  });
}
