import type { CareState } from '@homeward/contracts/special-care';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Mutation, Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useOwnCare(): Query<CareState> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/care',
      { params: { path: useBindingPath() } },
      { meta: { topics: ['specialCare'], isPersisted: true } },
    ),
  );
}

export function useSetCareConsent(): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (isGranted) =>
      api.PUT('/api/v1/bindings/{bindingId}/care/consent', { params, body: { isGranted } }),
    meta: { topics: ['specialCare'] },
  });
}

export function useCheckIn(): Mutation {
  const { api, haptics } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: () => api.POST('/api/v1/bindings/{bindingId}/care/check-ins', { params }),
    onSettled: (_data, error) => haptics.playFeedback(error ? 'error' : 'success'),
    meta: { topics: ['specialCare'] },
  });
}

/** Takes a number of days. 0 ends the pause. */
export function usePauseChecks(): Mutation<number> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (dayCount) =>
      api.PUT('/api/v1/bindings/{bindingId}/care/pause', { params, body: { dayCount } }),
    meta: { topics: ['specialCare'] },
  });
}
