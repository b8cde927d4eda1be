import type { Attendee, PostContent } from '@homeward/contracts/posts';
import { useMutation } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

export function useAttendees(postId: string): PagedQuery<Attendee> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/posts/{postId}/attendees',
    { params: { path: { ...useCompoundPath(), postId } } },
    { ...PAGINATION, meta: { topics: ['posts'] } },
  );
}

export function usePublishPost(): Mutation<PostContent> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (content) =>
      api.POST('/api/v1/compounds/{compoundId}/posts', { params, body: { content, requestId } }),
    meta: { topics: ['posts'] },
  });
}

export function useEditPost(postId: string): Mutation<PostContent> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), postId } };
  return useMutation({
    mutationFn: (body) =>
      api.PUT('/api/v1/compounds/{compoundId}/posts/{postId}', { params, body }),
    meta: { topics: ['posts'] },
  });
}

export function useWithdrawPost(postId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), postId } };
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/compounds/{compoundId}/posts/{postId}/withdraw', { params }),
    meta: { topics: ['posts'] },
  });
}
