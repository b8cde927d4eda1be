import type { ServerEvent } from '@homeward/contracts/realtime';
import { useEffect, useEffectEvent } from 'react';
import { useServices, useSessionToken } from '../services/services';
import { useResumeCount } from '../services/use-resume-count';
import { invalidateTopics, useIsOnline } from './query-client';

export function useServerEvents(listener: (event: ServerEvent) => void): void {
  const { realtimeClient } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtimeClient.subscribeToEvents((event) => handleEvent(event)),
    [realtimeClient],
  );
}

/** Keeps the WebSocket open, and the cached queries equal to the server's data. */
export function useRealtimeConnection(): void {
  const { realtimeClient, queryClient } = useServices();
  const sessionToken = useSessionToken();
  const resumeCount = useResumeCount();
  const isOnline = useIsOnline();

  // A connection rarely survives a suspended app or a network change, so both start a new one.
  useEffect(
    () => (sessionToken ? realtimeClient.openConnection(sessionToken) : undefined),
    [realtimeClient, sessionToken, resumeCount, isOnline],
  );

  useServerEvents((event) => {
    if (event.type === 'ready') void queryClient.invalidateQueries();
    if (event.type === 'dataChanged') void invalidateTopics(queryClient, event.topics);
  });
}
