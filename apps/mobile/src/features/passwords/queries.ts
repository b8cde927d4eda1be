import { useMutation, useQuery } from '@tanstack/react-query';
import type { Mutation, Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

const PASSWORD_PATH = '/api/v1/bindings/{bindingId}/password';

export function useOwnPassword(): Query<{ password: string }> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      PASSWORD_PATH,
      { params: { path: useBindingPath() } },
      { meta: { topics: ['credentials'] } },
    ),
  );
}

export function useRegeneratePassword(): Mutation {
  const { api } = useServices();
  const path = useBindingPath();
  return useMutation({
    mutationFn: () => api.POST(PASSWORD_PATH, { params: { path } }),
    meta: { topics: ['credentials'] },
  });
}
