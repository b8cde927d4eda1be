import type { Overview } from '@homeward/contracts/overview';
import { useQuery } from '@tanstack/react-query';
import type { Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const REFETCH_INTERVAL_MS = 60_000;

export function useOverview(): Query<Overview> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/overview',
      { params: { path: useCompoundPath() } },
      {
        refetchInterval: REFETCH_INTERVAL_MS,
        meta: { topics: ['doors', 'alarms', 'tickets'], isPersisted: true },
      },
    ),
  );
}
