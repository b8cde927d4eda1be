import type {
  AllowEntry,
  BlockEntry,
  PersonEntry,
  PersonEntryDetail,
  PersonList,
} from '@homeward/contracts/person-lists';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const ENTRIES_PATH = '/api/v1/compounds/{compoundId}/person-entries';
const meta: MutationMeta = { topics: ['personLists'] };

export function usePersonEntries(list: PersonList): PagedQuery<PersonEntry> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    ENTRIES_PATH,
    { params: { path: useCompoundPath(), query: { list } } },
    { ...PAGINATION, meta: { ...meta, isPersisted: true } },
  );
}

export function usePersonEntry(entryId: string): Query<PersonEntryDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      `${ENTRIES_PATH}/{entryId}`,
      { params: { path: { ...useCompoundPath(), entryId } } },
      { meta },
    ),
  );
}

export function useRemovePersonEntry(entryId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), entryId } };
  return useMutation({
    mutationFn: () => api.DELETE(`${ENTRIES_PATH}/{entryId}`, { params }),
    meta,
  });
}

export function useBlockPerson(): Mutation<BlockEntry, { id: string }> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/compounds/{compoundId}/block-list', { params, body })),
    meta,
  });
}

/** Updates the entry `entryId`, or creates one without it. */
export function useSaveAllowEntry(
  entryId: string | undefined,
): Mutation<AllowEntry, { id: string }> {
  const { api } = useServices();
  const path = useCompoundPath();
  return useMutation({
    mutationFn: (body) =>
      entryId
        ? getData(
            api.PUT('/api/v1/compounds/{compoundId}/allow-list/{entryId}', {
              params: { path: { ...path, entryId } },
              body,
            }),
          )
        : getData(
            api.POST('/api/v1/compounds/{compoundId}/allow-list', { params: { path }, body }),
          ),
    meta,
  });
}
