import { RealtimeClient } from '@homeward/contracts/realtime-client';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { KEY_STORAGE_NAME } from '../api';
import { useDependencies } from '../dependencies';

/** Stays connected between calls, so that a call's first signals are not lost. */
export function useRealtimeClient(): RealtimeClient {
  const { apiUrl, storage } = useDependencies();
  const queryClient = useQueryClient();
  const [client] = useState(
    () =>
      new RealtimeClient({
        apiUrl,
        WebSocket,
        onUnauthenticated: () => void queryClient.invalidateQueries(),
      }),
  );
  useEffect(
    () => client.openConnection(storage.getItem(KEY_STORAGE_NAME) ?? ''),
    [client, storage],
  );
  return client;
}
