import type { CompoundMap } from '@homeward/contracts/maps';
import { useQuery } from '@tanstack/react-query';
import type { Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useCompoundMap(): Query<CompoundMap> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/map',
      { params: { path: useBindingPath() } },
      { meta: { topics: ['map'], isPersisted: true } },
    ),
  );
}
