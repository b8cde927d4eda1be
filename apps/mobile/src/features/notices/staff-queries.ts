import type {
  NoticeContent,
  NoticeEdit,
  StaffNotice,
  StaffNoticeDetail,
} from '@homeward/contracts/notices';
import { useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useRequestId } from '../../api/use-request-id';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

export function useStaffNotices(): PagedQuery<StaffNotice> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/notices',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['notices'], isPersisted: true } },
  );
}

export function useStaffNotice(noticeId: string): Query<StaffNoticeDetail> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/notices/{noticeId}',
      { params: { path: { ...useCompoundPath(), noticeId } } },
      { meta: { topics: ['notices'] } },
    ),
  );
}

export function usePublishNotice(): Mutation<NoticeContent> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  const requestId = useRequestId();
  return useMutation({
    mutationFn: (content) =>
      api.POST('/api/v1/compounds/{compoundId}/notices', {
        params,
        body: { ...content, requestId },
      }),
    meta: { topics: ['notices'] },
  });
}

export function useEditNotice(noticeId: string): Mutation<NoticeEdit> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), noticeId } };
  return useMutation({
    mutationFn: (body) =>
      api.PUT('/api/v1/compounds/{compoundId}/notices/{noticeId}', { params, body }),
    meta: { topics: ['notices'] },
  });
}

export function useWithdrawNotice(noticeId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), noticeId } };
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/compounds/{compoundId}/notices/{noticeId}/withdraw', { params }),
    meta: { topics: ['notices'] },
  });
}
