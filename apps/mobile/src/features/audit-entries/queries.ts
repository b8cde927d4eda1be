import type { AuditEntry, AuditFilter } from '@homeward/contracts/audit-entries';
import { type PagedQuery, PAGINATION } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

export function useAuditEntries(filter: AuditFilter): PagedQuery<AuditEntry> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/audit-entries',
    { params: { path: useCompoundPath(), query: filter } },
    { ...PAGINATION, staleTime: 0 },
  );
}
