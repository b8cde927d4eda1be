import type {
  NotificationCategory,
  NotificationPreference,
  ReceivedNotification,
} from '@homeward/contracts/notifications';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { useServices } from '../../services/services';

export function useNotifications(): PagedQuery<ReceivedNotification> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/notifications',
    {},
    { ...PAGINATION, meta: { topics: ['notifications'], isPersisted: true } },
  );
}

export function useNotification(notificationId: string): Query<ReceivedNotification> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions('get', '/api/v1/notifications/{notificationId}', {
      params: { path: { notificationId } },
    }),
  );
}

export function useUnreadNotificationCount(): number {
  const { apiQueries } = useServices();
  const { data } = useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/notifications/unread-count',
      {},
      { meta: { topics: ['notifications'], isPersisted: true } },
    ),
  );
  return data?.count ?? 0;
}

/** Marks the notifications about `path`, or all of them when it is absent. */
export function useMarkNotificationsRead(): Mutation<{ path?: string }> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) => api.POST('/api/v1/notifications/read', { body }),
    meta: { topics: ['notifications'] },
  });
}

export function useNotificationPreferences(): Query<NotificationPreference[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/notification-preferences',
      {},
      {
        select: selectItems<NotificationPreference>,
        meta: { topics: ['notificationPreferences'], isPersisted: true },
      },
    ),
  );
}

export function useSetEmailEnabled(category: NotificationCategory): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: { category } };
  return useMutation({
    mutationFn: (isEmailEnabled) =>
      api.PUT('/api/v1/notification-preferences/{category}', { params, body: { isEmailEnabled } }),
    meta: { topics: ['notificationPreferences'] },
  });
}
