import type { Door, GrantedDoor } from '@homeward/contracts/doors';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBinding, useBindingPath, useCompoundPath } from '../bindings/binding-selection';

/** Until the user chooses a favorite, it is the first building door. */
function putFavoriteFirst(doors: GrantedDoor[], favoriteDoorId: string | null): GrantedDoor[] {
  const favorite =
    doors.find(({ id }) => id === favoriteDoorId) ?? doors.find(({ kind }) => kind === 'door');
  return favorite ? [favorite, ...doors.filter((door) => door !== favorite)] : doors;
}

/** The first door is the favorite. */
export function useGrantedDoors(): Query<GrantedDoor[]> {
  const { favoriteDoorId } = useBinding();
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/doors',
      { params: { path: useBindingPath() } },
      {
        select: (page) => putFavoriteFirst(page.items, favoriteDoorId),
        meta: { topics: ['doors', 'openEvents'], isPersisted: true },
      },
    ),
  );
}

export function useCompoundDoors(): Query<Door[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/doors',
      { params: { path: useCompoundPath() } },
      { select: selectItems<Door>, meta: { topics: ['doors'], isPersisted: true } },
    ),
  );
}

export function useSetFavoriteDoor(): Mutation<string> {
  const { api } = useServices();
  const path = useBindingPath();
  return useMutation({
    mutationFn: (doorId) =>
      api.PUT('/api/v1/bindings/{bindingId}/favorite-door', { params: { path }, body: { doorId } }),
    meta: { topics: ['bindings'] },
  });
}
