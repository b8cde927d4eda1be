import type {
  ConnectionTest,
  DefaultDoorChange,
  DoorRemoval,
  DoorSettings,
  DoorUpdate,
  NewDoor,
  UnitDoors,
} from '@homeward/contracts/door-settings';
import type { DeviceHealth } from '@homeward/contracts/doors';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const DOORS_PATH = '/api/v1/compounds/{compoundId}/door-settings';
const DOOR_PATH = `${DOORS_PATH}/{doorId}`;
const DEFAULT_DOORS_PATH = '/api/v1/compounds/{compoundId}/default-doors';
const meta: MutationMeta = { topics: ['doors'] };

export function useDoorSettingsList(): PagedQuery<DoorSettings> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    DOORS_PATH,
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta },
  );
}

export function useDoorSettings(doorId: string): Query<DoorSettings> {
  const { apiQueries } = useServices();
  const params = { path: { ...useCompoundPath(), doorId } };
  // A form must not start from cached units, because saving replaces them all.
  return useQuery(apiQueries.queryOptions('get', DOOR_PATH, { params }, { gcTime: 0 }));
}

export function useUnitDoors(): Query<UnitDoors[]> {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  return useQuery(
    apiQueries.queryOptions(
      'get',
      DEFAULT_DOORS_PATH,
      { params },
      { select: selectItems<UnitDoors>, staleTime: 0, meta },
    ),
  );
}

export function useAddDoor(): Mutation<NewDoor> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({ mutationFn: (body) => api.POST(DOORS_PATH, { params, body }), meta });
}

export function useUpdateDoor(doorId: string): Mutation<DoorUpdate> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), doorId } };
  return useMutation({ mutationFn: (body) => api.PUT(DOOR_PATH, { params, body }), meta });
}

export function useRemoveDoor(doorId: string): Mutation<DoorRemoval> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), doorId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${DOOR_PATH}/remove`, { params, body }),
    meta,
  });
}

export function useTestConnection(): Mutation<ConnectionTest, { health: DeviceHealth }> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) =>
      getData(api.POST('/api/v1/compounds/{compoundId}/connection-tests', { params, body })),
  });
}

export function useChangeDefaultDoors(): Mutation<DefaultDoorChange> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => api.POST(`${DEFAULT_DOORS_PATH}/changes`, { params, body }),
    meta,
  });
}
