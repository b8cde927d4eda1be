import type {
  AddressedBill,
  Bill,
  BillDetail,
  BillFilter,
  BillQuery,
  BillSummary,
} from '@homeward/contracts/bills';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath, useCompoundPath } from '../bindings/binding-selection';

const BILL_PATH = '/api/v1/bindings/{bindingId}/bills/{billId}';
const PAYMENT_PATH = '/api/v1/bindings/{bindingId}/bills/{billId}/payment';

export function useBillSummary(): Query<BillSummary> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/bill-summary',
      { params: { path: useBindingPath() } },
      { meta: { topics: ['bills', 'bindings'], isPersisted: true } },
    ),
  );
}

export function useOwnBills(filter: BillFilter): PagedQuery<Bill> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/bills',
    { params: { path: useBindingPath(), query: { filter } } },
    { ...PAGINATION, meta: { topics: ['bills', 'bindings'], isPersisted: true } },
  );
}

export function useCompoundBills(query: Omit<BillQuery, 'limit'>): PagedQuery<AddressedBill> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/bills',
    { params: { path: useCompoundPath(), query } },
    { ...PAGINATION, placeholderData: keepPreviousData, meta: { topics: ['bills'] } },
  );
}

export function useBill(billId: string): Query<BillDetail> {
  const { apiQueries } = useServices();
  const params = { path: { ...useBindingPath(), billId } };
  return useQuery(
    apiQueries.queryOptions(
      'get',
      BILL_PATH,
      { params },
      { meta: { topics: ['bills', 'bindings'] } },
    ),
  );
}

export function useStartPayment(billId: string): Mutation<void, BillDetail> {
  const { api, apiQueries, queryClient } = useServices();
  const params = { path: { ...useBindingPath(), billId } };
  return useMutation({
    mutationFn: () => getData(api.PUT(PAYMENT_PATH, { params })),
    onSuccess: (bill) =>
      queryClient.setQueryData(
        apiQueries.queryOptions('get', BILL_PATH, { params }).queryKey,
        bill,
      ),
    meta: { topics: ['bills'] },
  });
}

export function useCancelPayment(billId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), billId } };
  return useMutation({
    mutationFn: () => api.DELETE(PAYMENT_PATH, { params }),
    meta: { topics: ['bills'] },
  });
}
