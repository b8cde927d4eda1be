import type { Compound, CompoundDetail } from '@homeward/contracts/compounds';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';

export function useCompoundSearch(search: string): PagedQuery<Compound> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds',
    { params: { query: { search } } },
    { ...PAGINATION, placeholderData: keepPreviousData },
  );
}

export function useCompound(compoundId: string): Query<CompoundDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}',
      {
        params: { path: { compoundId } },
      },
      { meta: { topics: ['roster', 'compoundSettings'] } },
    ),
  );
}
