import type { ContactCandidate } from '@homeward/contracts/emergency-contacts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useContactCandidates(): Query<ContactCandidate[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/emergency-contacts',
      { params: { path: useBindingPath() } },
      {
        select: selectItems<ContactCandidate>,
        meta: { topics: ['emergencyContacts', 'household'], isPersisted: true },
      },
    ),
  );
}

export function useSetContactSelection(contactBindingId: string): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), contactBindingId } };
  return useMutation({
    mutationFn: (isSelected) =>
      api.PUT('/api/v1/bindings/{bindingId}/emergency-contacts/{contactBindingId}', {
        params,
        body: { isSelected },
      }),
    meta: { topics: ['emergencyContacts'] },
  });
}
