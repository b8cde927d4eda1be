import type { MapUpdate } from '@homeward/contracts/map-editor';
import { useMutation } from '@tanstack/react-query';
import type { Mutation } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

export function useSaveMap(): Mutation<MapUpdate> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => api.PUT('/api/v1/compounds/{compoundId}/map', { params, body }),
    meta: { topics: ['map'] },
  });
}
