import type { Notice, NoticeDetail } from '@homeward/contracts/notices';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

export function useNotices(): PagedQuery<Notice> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/notices',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['notices'], isPersisted: true } },
  );
}

export function useUnreadNoticeCount(): number | undefined {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/notices/unread-count',
      { params: { path: useBindingPath() } },
      { meta: { topics: ['notices'], isPersisted: true } },
    ),
  );
  return data?.count;
}

export function useNotice(noticeId: string): Query<NoticeDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/notices/{noticeId}',
      { params: { path: { ...useBindingPath(), noticeId } } },
      { meta: { topics: ['notices'], isPersisted: true } },
    ),
  );
}

export function useMarkNoticeRead(): Mutation<string> {
  const { api } = useServices();
  const { bindingId } = useBindingPath();
  return useMutation({
    mutationFn: (noticeId) =>
      api.PUT('/api/v1/bindings/{bindingId}/notices/{noticeId}/read', {
        params: { path: { bindingId, noticeId } },
      }),
    meta: { topics: ['notices', 'notifications'] },
  });
}
