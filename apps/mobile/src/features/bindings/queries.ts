import type { Binding, bindingApplicationSchema } from '@homeward/contracts/bindings';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { z } from 'zod';
import { getData } from '../../api/api-client';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';

export function useBindings(): Query<Binding[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings',
      {},
      { select: selectItems<Binding>, meta: { topics: ['bindings'], isPersisted: true } },
    ),
  );
}

export function useSubmitApplication(): Mutation<
  z.output<typeof bindingApplicationSchema>,
  { id: string }
> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => getData(api.POST('/api/v1/bindings', { body })),
    meta: { topics: ['bindings'] },
  });
}

export function useLeaveBinding(bindingId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/bindings/{bindingId}', { params: { path: { bindingId } } }),
    meta: { topics: ['bindings'] },
  });
}
