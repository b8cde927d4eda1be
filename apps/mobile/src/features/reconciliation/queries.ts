import type {
  Credit,
  CreditDetail,
  CreditQuery,
  CreditRefund,
} from '@homeward/contracts/reconciliation';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

const CREDIT_PATH = '/api/v1/compounds/{compoundId}/credits/{creditId}';
const meta: MutationMeta = { topics: ['bills'] };

function useCreditParams(creditId: string): { path: { compoundId: string; creditId: string } } {
  return { path: { ...useCompoundPath(), creditId } };
}

export function useReviewQueue(filter: CreditQuery['filter']): PagedQuery<Credit> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/credits',
    { params: { path: useCompoundPath(), query: { filter } } },
    { ...PAGINATION, meta },
  );
}

export function useWaitingCreditCount(): number {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/credits/count',
      { params: { path: useCompoundPath() } },
      { enabled: useHasStaffRole('finance'), meta: { ...meta, isPersisted: true } },
    ),
  );
  return data?.count ?? 0;
}

export function useCredit(creditId: string): Query<CreditDetail> {
  const { apiQueries } = useServices();
  const params = useCreditParams(creditId);
  return useQuery(apiQueries.queryOptions('get', CREDIT_PATH, { params }, { meta }));
}

export function useApplyCredit(creditId: string): Mutation<{ billId: string }> {
  const { api } = useServices();
  const params = useCreditParams(creditId);
  return useMutation({
    mutationFn: (body) => api.POST(`${CREDIT_PATH}/apply`, { params, body }),
    meta,
  });
}

export function useRefundCredit(creditId: string): Mutation<CreditRefund> {
  const { api } = useServices();
  const params = useCreditParams(creditId);
  return useMutation({
    mutationFn: (body) => api.POST(`${CREDIT_PATH}/refund`, { params, body }),
    meta,
  });
}

export function useArchiveCredit(creditId: string): Mutation<{ isArchived: boolean }> {
  const { api } = useServices();
  const params = useCreditParams(creditId);
  return useMutation({
    mutationFn: (body) => api.PATCH(CREDIT_PATH, { params, body }),
    meta,
  });
}
