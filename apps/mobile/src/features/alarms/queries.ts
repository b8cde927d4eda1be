import type {
  Alarm,
  AlarmClosure,
  AlarmMarker,
  AlarmSummary,
  AlarmType,
} from '@homeward/contracts/alarms';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { invalidateTopics } from '../../api/query-client';
import {
  type Mutation,
  type PagedQuery,
  PAGINATION,
  type Query,
  selectItems,
} from '../../api/query-types';
import { type Services, useServices } from '../../services/services';
import { useBindingPath, useCompoundPath } from '../bindings/binding-selection';

/** Neighbors get no WebSocket event about an alarm, so their open map polls. */
const MARKER_POLL_INTERVAL_MS = 5_000;

/** WebSocket events are delivered at most once, so whoever waits for one also polls. */
const FALLBACK_POLL_INTERVAL_MS = 15_000;

/** The open alarms, in all of the user's compounds, whose details the user can see. */
export function useOpenAlarms({ shouldPoll = false } = {}): Query<Alarm[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/alarms/open',
      {},
      {
        select: selectItems<Alarm>,
        refetchInterval: shouldPoll && FALLBACK_POLL_INTERVAL_MS,
        meta: { topics: ['alarms'] },
      },
    ),
  );
}

/** The current compound's open alarms that the user can accept or close. */
export function useAlarmsToHandle(): Alarm[] {
  const { compoundId } = useCompoundPath();
  const alarms = useOpenAlarms().data ?? [];
  return alarms.filter((alarm) => alarm.canHandle && alarm.compoundId === compoundId);
}

export function useAlarm(alarmId: string): Query<Alarm> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/alarms/{alarmId}',
      { params: { path: { alarmId } } },
      {
        refetchInterval: ({ state }) => state.data?.closedAt === null && FALLBACK_POLL_INTERVAL_MS,
        meta: { topics: ['alarms'] },
      },
    ),
  );
}

/** Lets the status screen show a confirmed alarm without waiting for another request. */
export function cacheAlarm({ apiQueries, queryClient }: Services, alarm: Alarm): void {
  const { queryKey } = apiQueries.queryOptions('get', '/api/v1/alarms/{alarmId}', {
    params: { path: { alarmId: alarm.id } },
  });
  queryClient.setQueryData(queryKey, alarm);
  void invalidateTopics(queryClient, ['alarms']);
}

export function useAlarmMarkers(): Query<AlarmMarker[]> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/alarm-markers',
      { params: { path: useBindingPath() } },
      {
        select: selectItems<AlarmMarker>,
        staleTime: 0,
        refetchInterval: useIsFocused() && MARKER_POLL_INTERVAL_MS,
        meta: { topics: ['alarms'] },
      },
    ),
  );
}

export function useOwnAlarms(): PagedQuery<AlarmSummary> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/alarms',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['alarms'], isPersisted: true } },
  );
}

export function useClosedAlarms(): PagedQuery<AlarmSummary> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/alarms/closed',
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { topics: ['alarms'], isPersisted: true } },
  );
}

export function useChangeAlarmType(alarmId: string): Mutation<AlarmType> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (type) =>
      api.PATCH('/api/v1/alarms/{alarmId}', { params: { path: { alarmId } }, body: { type } }),
    meta: { topics: ['alarms'] },
  });
}

export function useReportMistake(alarmId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/alarms/{alarmId}/mistake-report', { params: { path: { alarmId } } }),
    meta: { topics: ['alarms'] },
  });
}

export function useAcceptAlarm({ id: alarmId, compoundId }: Alarm): Mutation {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/compounds/{compoundId}/alarms/{alarmId}/accept', {
        params: { path: { compoundId, alarmId } },
      }),
    // After a refusal, the refetch shows who accepted or closed the alarm first.
    onError: () => void invalidateTopics(queryClient, ['alarms']),
    meta: { topics: ['alarms'] },
  });
}

export function useCloseAlarm({ id: alarmId, compoundId }: Alarm): Mutation<AlarmClosure> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (body) =>
      api.POST('/api/v1/compounds/{compoundId}/alarms/{alarmId}/close', {
        params: { path: { compoundId, alarmId } },
        body,
      }),
    meta: { topics: ['alarms'] },
  });
}
