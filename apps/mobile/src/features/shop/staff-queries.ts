import type {
  Order,
  OrderStatus,
  ProductSubmission,
  Vendor,
  VendorContent,
} from '@homeward/contracts/shop';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

export function useVendors(): Query<Vendor[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/vendors',
      { params: { path: useCompoundPath() } },
      { select: selectItems<Vendor>, meta: { topics: ['shop'] } },
    ),
  );
}

/** Adds a vendor when `vendorId` is undefined. */
export function useSaveVendor(vendorId: string | undefined): Mutation<VendorContent> {
  const { api } = useServices();
  const path = useCompoundPath();
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (body): Promise<unknown> =>
      vendorId
        ? api.PUT('/api/v1/compounds/{compoundId}/vendors/{vendorId}', {
            params: { path: { ...path, vendorId } },
            body,
          })
        : api.POST('/api/v1/compounds/{compoundId}/vendors', {
            params: { path },
            body: { ...body, requestId },
          }),
    meta: { topics: ['shop'] },
  });
}

/** Adds a product when `productId` is undefined. */
export function useSaveProduct(
  productId: string | undefined,
): Mutation<Omit<ProductSubmission, 'requestId'>> {
  const { api } = useServices();
  const path = useCompoundPath();
  const requestId = useRequestId();
  return useMutation({
    mutationFn(submission): Promise<unknown> {
      const body = { ...submission, requestId };
      return productId
        ? api.PUT('/api/v1/compounds/{compoundId}/products/{productId}', {
            params: { path: { ...path, productId } },
            body,
          })
        : api.POST('/api/v1/compounds/{compoundId}/products', { params: { path }, body });
    },
    meta: { topics: ['shop'] },
  });
}

export function useCompoundOrders(status: OrderStatus): PagedQuery<Order> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/orders',
    { params: { path: useCompoundPath(), query: { status } } },
    { ...PAGINATION, meta: { topics: ['bills'] } },
  );
}

export function useUndeliveredOrderCount(): number {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/orders/count',
      { params: { path: useCompoundPath() } },
      { enabled: useHasStaffRole('customerService'), meta: { topics: ['bills'] } },
    ),
  );
  return data?.count ?? 0;
}

export function useDeliverOrder(orderId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), orderId } };
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/compounds/{compoundId}/orders/{orderId}/deliver', { params }),
    meta: { topics: ['bills'] },
  });
}
