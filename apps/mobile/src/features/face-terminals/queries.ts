import type { TerminalStatus, TerminalSummary } from '@homeward/contracts/face-terminals';
import { useQuery } from '@tanstack/react-query';
import { type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

export function isFailure(
  status: TerminalStatus,
): status is Exclude<TerminalStatus, 'ready' | 'connecting'> {
  return status !== 'ready' && status !== 'connecting';
}

export function useFaceTerminals(): Query<TerminalSummary[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/face-terminals',
      { params: { path: useCompoundPath() } },
      {
        select: selectItems<TerminalSummary>,
        meta: { topics: ['faceTerminals'], isPersisted: true },
      },
    ),
  );
}

export function useFailingTerminalCount(): number {
  return useFaceTerminals().data?.filter(({ status }) => isFailure(status)).length ?? 0;
}
