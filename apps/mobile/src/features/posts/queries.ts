import type { Post, PostDetail, PostKind } from '@homeward/contracts/posts';
import { useMutation, useQuery } from '@tanstack/react-query';
import { invalidateTopics } from '../../api/query-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function usePosts(kind: PostKind): PagedQuery<Post> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/posts',
    { params: { path: useBindingPath(), query: { kind } } },
    { ...PAGINATION, meta: { topics: ['posts'], isPersisted: true } },
  );
}

export function usePost(postId: string): Query<PostDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/posts/{postId}',
      { params: { path: { ...useBindingPath(), postId } } },
      { meta: { topics: ['posts'] } },
    ),
  );
}

export function useJoinEvent(postId: string): Mutation {
  const { api, queryClient } = useServices();
  const params = { path: { ...useBindingPath(), postId } };
  return useMutation({
    mutationFn: () => api.PUT('/api/v1/bindings/{bindingId}/posts/{postId}/attendance', { params }),
    // A refusal means that the cached attendee count is out of date.
    onError: () => void invalidateTopics(queryClient, ['posts']),
    meta: { topics: ['posts'] },
  });
}

export function useLeaveEvent(postId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useBindingPath(), postId } };
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/bindings/{bindingId}/posts/{postId}/attendance', { params }),
    meta: { topics: ['posts'] },
  });
}
