import { useMutation } from '@tanstack/react-query';
import type { Mutation } from '../../api/query-types';
import { useServices } from '../../services/services';

export function useDeleteFacePhoto(bindingId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/bindings/{bindingId}/face-photo', { params: { path: { bindingId } } }),
    meta: { topics: ['bindings'] },
  });
}
