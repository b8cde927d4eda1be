import type { AccessCard, CardDecision, CardVerification } from '@homeward/contracts/cards';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath, useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

const RESIDENT_CARDS_PATH = '/api/v1/compounds/{compoundId}/residents/{bindingId}/cards';
const meta: MutationMeta = { topics: ['credentials'] };

export function useOwnCards(): Query<AccessCard[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/cards',
      { params: { path: useBindingPath() } },
      { select: selectItems<AccessCard>, meta: { ...meta, isPersisted: true } },
    ),
  );
}

export function useSubmitIdCard(): Mutation<{ cardNumber: string }> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (body) => api.PUT('/api/v1/bindings/{bindingId}/id-card', { params, body }),
    meta,
  });
}

export function useSetCardAllowed(cardId: string): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), cardId } };
  return useMutation({
    mutationFn: (isAllowed) =>
      api.PATCH('/api/v1/bindings/{bindingId}/cards/{cardId}', { params, body: { isAllowed } }),
    meta,
  });
}

export function useRemoveOwnCard(cardId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), cardId } };
  return useMutation({
    mutationFn: () => api.DELETE('/api/v1/bindings/{bindingId}/cards/{cardId}', { params }),
    meta,
  });
}

export function useResidentCards(bindingId: string): Query<AccessCard[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      RESIDENT_CARDS_PATH,
      { params: { path: { ...useCompoundPath(), bindingId } } },
      { select: selectItems<AccessCard>, meta },
    ),
  );
}

export function useEnrollFob(bindingId: string): Mutation<{ cardNumber: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: (body) => api.POST(RESIDENT_CARDS_PATH, { params, body }),
    meta,
  });
}

export function useRemoveResidentCard(): Mutation<string> {
  const { api } = useServices();
  const path = useCompoundPath();
  return useMutation({
    mutationFn: (cardId) =>
      api.DELETE('/api/v1/compounds/{compoundId}/cards/{cardId}', {
        params: { path: { ...path, cardId } },
      }),
    meta,
  });
}

export function useCardVerifications(): PagedQuery<CardVerification> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/card-verifications',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta },
  );
}

export function useCardVerificationCount(): number {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/card-verifications/count',
      { params: { path: useCompoundPath() } },
      { enabled: useHasStaffRole('customerService'), meta },
    ),
  );
  return data?.count ?? 0;
}

export function useReviewCard(cardId: string): Mutation<CardDecision> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), cardId } };
  return useMutation({
    mutationFn: (decision) =>
      api.POST('/api/v1/compounds/{compoundId}/cards/{cardId}/review', {
        params,
        body: { decision },
      }),
    meta,
  });
}
