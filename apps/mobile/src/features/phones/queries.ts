import type { PhoneEntry, PhoneEntryContent } from '@homeward/contracts/phones';
import { useMutation } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { useBindingPath, useCompoundPath } from '../bindings/binding-selection';

export function usePhoneEntries(): PagedQuery<PhoneEntry> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/phone-entries',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['phones'], isPersisted: true } },
  );
}

export function useAddPhoneEntry(): Mutation<PhoneEntryContent> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (content) =>
      api.POST('/api/v1/compounds/{compoundId}/phone-entries', {
        params,
        body: { ...content, requestId },
      }),
    meta: { topics: ['phones'] },
  });
}

export function useEditPhoneEntry(entryId: string): Mutation<PhoneEntryContent> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), entryId } };
  return useMutation({
    mutationFn: (body) =>
      api.PUT('/api/v1/compounds/{compoundId}/phone-entries/{entryId}', { params, body }),
    meta: { topics: ['phones'] },
  });
}

export function useDeletePhoneEntry(entryId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), entryId } };
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/compounds/{compoundId}/phone-entries/{entryId}', { params }),
    meta: { topics: ['phones'] },
  });
}
