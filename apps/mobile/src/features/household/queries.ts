import type { StatusChangeAction } from '@homeward/contracts/bindings';
import type {
  HouseholdMember,
  HouseholdMemberDetail,
  MemberUpdate,
  NewMember,
} from '@homeward/contracts/household';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type Query, selectItems } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

const MEMBERS_PATH = '/api/v1/bindings/{bindingId}/members';
const meta: MutationMeta = { topics: ['household'] };

export function useMembers(): Query<HouseholdMember[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      MEMBERS_PATH,
      { params: { path: useBindingPath() } },
      { select: selectItems<HouseholdMember>, meta: { ...meta, isPersisted: true } },
    ),
  );
}

export function useMember(memberId: string): Query<HouseholdMemberDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      `${MEMBERS_PATH}/{memberId}`,
      { params: { path: { ...useBindingPath(), memberId } } },
      { meta },
    ),
  );
}

export function useAddMember(): Mutation<NewMember> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({ mutationFn: (body) => api.POST(MEMBERS_PATH, { params, body }), meta });
}

export function useUpdateMember(memberId: string): Mutation<MemberUpdate> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), memberId } };
  return useMutation({
    mutationFn: (body) => api.PUT(`${MEMBERS_PATH}/{memberId}`, { params, body }),
    meta,
  });
}

export function useChangeMemberStatus(memberId: string): Mutation<StatusChangeAction> {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), memberId } };
  return useMutation({
    mutationFn: (action) =>
      api.POST(`${MEMBERS_PATH}/{memberId}/status-changes`, { params, body: { action } }),
    meta,
  });
}

export function useSetLivesInResidence(): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: useBindingPath() };
  return useMutation({
    mutationFn: (livesInResidence) =>
      api.PUT('/api/v1/bindings/{bindingId}/occupancy', { params, body: { livesInResidence } }),
    meta,
  });
}
