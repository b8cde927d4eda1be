import type { NewBuilding, RosterBuilding } from '@homeward/contracts/roster';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const BUILDINGS_PATH = '/api/v1/compounds/{compoundId}/roster/buildings';
const BUILDING_PATH = `${BUILDINGS_PATH}/{buildingId}`;
const UNIT_PATH = '/api/v1/compounds/{compoundId}/roster/units/{unitId}';
const meta: MutationMeta = { topics: ['roster'] };

export function useBuildings(): Query<RosterBuilding[]> {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  return useQuery(
    apiQueries.queryOptions(
      'get',
      BUILDINGS_PATH,
      { params },
      { select: selectItems<RosterBuilding>, meta },
    ),
  );
}

export function useAddBuilding(): Mutation<NewBuilding> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => api.POST(BUILDINGS_PATH, { params, body }),
    meta,
  });
}

export function useRenameBuilding(buildingId: string): Mutation<{ name: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), buildingId } };
  return useMutation({
    mutationFn: (body) => api.PUT(BUILDING_PATH, { params, body }),
    meta,
  });
}

export function useDeleteBuilding(buildingId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), buildingId } };
  return useMutation({
    mutationFn: () => api.DELETE(BUILDING_PATH, { params }),
    meta,
  });
}

export function useAddUnit(buildingId: string): Mutation<{ name: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), buildingId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${BUILDING_PATH}/units`, { params, body }),
    meta,
  });
}

export function useRenameUnit(unitId: string): Mutation<{ name: string }> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), unitId } };
  return useMutation({
    mutationFn: (body) => api.PUT(UNIT_PATH, { params, body }),
    meta,
  });
}

export function useDeleteUnit(unitId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), unitId } };
  return useMutation({
    mutationFn: () => api.DELETE(UNIT_PATH, { params }),
    meta,
  });
}
