import type { NewStaffMember, StaffMember } from '@homeward/contracts/staff';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const STAFF_PATH = '/api/v1/compounds/{compoundId}/staff';
const MEMBER_PATH = `${STAFF_PATH}/{bindingId}`;
const meta: MutationMeta = { topics: ['staff', 'bindings'] };

export function useStaff(): PagedQuery<StaffMember> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    STAFF_PATH,
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta },
  );
}

export function useStaffMember(bindingId: string): Query<StaffMember> {
  const { apiQueries } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  // A form must not start from cached roles and doors, because saving replaces them all.
  return useQuery(apiQueries.queryOptions('get', MEMBER_PATH, { params }, { gcTime: 0 }));
}

/** Updates the staff binding `bindingId`, or creates one without it. */
export function useSaveStaffMember(bindingId: string | undefined): Mutation<NewStaffMember> {
  const { api } = useServices();
  const path = useCompoundPath();
  return useMutation({
    async mutationFn(body) {
      if (bindingId) await api.PUT(MEMBER_PATH, { params: { path: { ...path, bindingId } }, body });
      else await api.POST(STAFF_PATH, { params: { path }, body });
    },
    meta,
  });
}

export function useRemoveStaffMember(bindingId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), bindingId } };
  return useMutation({
    mutationFn: () => api.DELETE(MEMBER_PATH, { params }),
    meta,
  });
}
