import type {
  NewResident,
  Residence,
  ResidenceContent,
  ResidenceDetail,
  ResidenceQuery,
  RosterOwner,
} from '@homeward/contracts/roster';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const RESIDENCES_PATH = '/api/v1/compounds/{compoundId}/roster/residences';
const RESIDENCE_PATH = `${RESIDENCES_PATH}/{residenceId}`;

export function useResidences(query: Omit<ResidenceQuery, 'limit'>): PagedQuery<Residence> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    RESIDENCES_PATH,
    { params: { path: useCompoundPath(), query } },
    { ...PAGINATION, placeholderData: keepPreviousData, meta: { topics: ['roster', 'residents'] } },
  );
}

/** Loads the residence that the route's `residenceId` names. */
export function useRouteResidence(): Query<ResidenceDetail> {
  const { apiQueries } = useServices();
  const { residenceId } = useLocalSearchParams<{ residenceId: string }>();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useQuery(
    apiQueries.queryOptions(
      'get',
      RESIDENCE_PATH,
      { params },
      { meta: { topics: ['roster', 'residents'] } },
    ),
  );
}

export function useAddResidence(): Mutation<ResidenceContent, { id: string }> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => getData(api.POST(RESIDENCES_PATH, { params, body })),
    meta: { topics: ['roster'] },
  });
}

export function useEditResidence(residenceId: string): Mutation<ResidenceContent> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useMutation({
    mutationFn: (body) => api.PUT(RESIDENCE_PATH, { params, body }),
    meta: { topics: ['roster'] },
  });
}

export function useDeleteResidence(residenceId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useMutation({
    mutationFn: () => api.DELETE(RESIDENCE_PATH, { params }),
    meta: { topics: ['roster'] },
  });
}

export function useAddResident(residenceId: string): Mutation<NewResident, { id: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useMutation({
    mutationFn: (body) => getData(api.POST(`${RESIDENCE_PATH}/members`, { params, body })),
    meta: { topics: ['residents'] },
  });
}

export function useRecordMoveOut(residenceId: string): Mutation<{ bindingIds: string[] }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${RESIDENCE_PATH}/move-outs`, { params, body }),
    meta: { topics: ['residents'] },
  });
}

export function useRecordSale(residenceId: string): Mutation<{ newOwners: RosterOwner[] }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), residenceId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${RESIDENCE_PATH}/sales`, { params, body }),
    meta: { topics: ['roster', 'residents'] },
  });
}
