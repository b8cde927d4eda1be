import type { NewOrder, Order, Product, ProductDetail } from '@homeward/contracts/shop';
import { useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { invalidateTopics } from '../../api/query-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useProducts(): PagedQuery<Product> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/products',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['shop', 'bills'], isPersisted: true } },
  );
}

export function useProduct(productId: string): Query<ProductDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/products/{productId}',
      { params: { path: { ...useBindingPath(), productId } } },
      { meta: { topics: ['shop', 'bills'] } },
    ),
  );
}

/** An order changes with its bill, so it belongs to the topic `bills`. */
export function useOwnOrders(): PagedQuery<Order> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/orders',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['bills'], isPersisted: true } },
  );
}

export function useOrder(orderId: string): Query<Order> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/orders/{orderId}',
      { params: { path: { ...useBindingPath(), orderId } } },
      { meta: { topics: ['bills'] } },
    ),
  );
}

export function usePlaceOrder(): Mutation<Omit<NewOrder, 'requestId'>, { id: string }> {
  const { api, queryClient } = useServices();
  const params = { path: useBindingPath() };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (order) =>
      getData(
        api.POST('/api/v1/bindings/{bindingId}/orders', { params, body: { ...order, requestId } }),
      ),
    // A refusal means that the cached price or stock is out of date.
    onError: () => void invalidateTopics(queryClient, ['shop']),
    meta: { topics: ['bills'] },
  });
}

export function useCancelOrder(orderId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), orderId } };
  return useMutation({
    mutationFn: () => api.POST('/api/v1/bindings/{bindingId}/orders/{orderId}/cancel', { params }),
    meta: { topics: ['bills'] },
  });
}
