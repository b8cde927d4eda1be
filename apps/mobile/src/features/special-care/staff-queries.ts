import type {
  CareFlag,
  CareFlagRequest,
  CareState,
  WelfareCheck,
} from '@homeward/contracts/special-care';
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

export function useCareFlags(): PagedQuery<CareFlag> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/care-flags',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['specialCare', 'residents'] } },
  );
}

export function useResidentCare(bindingId: string): Query<CareState> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/care-flags/{bindingId}',
      { params: { path: { ...useCompoundPath(), bindingId } } },
      // A form starts from this data, so it must not come from an earlier visit's cache.
      { gcTime: 0, meta: { topics: ['specialCare'] } },
    ),
  );
}

export function useSaveCareFlag(bindingId: string): Mutation<CareFlagRequest> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) =>
      api.PUT('/api/v1/compounds/{compoundId}/care-flags/{bindingId}', { params, body }),
    meta: { topics: ['specialCare'] },
  });
}

export function useRemoveCareFlag(bindingId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/compounds/{compoundId}/care-flags/{bindingId}', { params }),
    meta: { topics: ['specialCare'] },
  });
}

export function useOpenWelfareChecks(): WelfareCheck[] {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/welfare-checks/open',
      { params: { path: useCompoundPath() } },
      {
        enabled: useHasStaffRole('customerService'),
        select: selectItems<WelfareCheck>,
        meta: { topics: ['specialCare'] },
      },
    ),
  );
  return data ?? [];
}

export function useClosedWelfareChecks(): PagedQuery<WelfareCheck> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/welfare-checks/closed',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['specialCare'] } },
  );
}

export function useWelfareCheck(welfareCheckId: string): Query<WelfareCheck> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/welfare-checks/{welfareCheckId}',
      { params: { path: { ...useCompoundPath(), welfareCheckId } } },
      { meta: { topics: ['specialCare'] } },
    ),
  );
}

export function useCloseWelfareCheck(welfareCheckId: string): Mutation<{ note: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), welfareCheckId } };
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/welfare-checks/{welfareCheckId}/close', {
        params,
        body,
      }),
    meta: { topics: ['specialCare'] },
  });
}
