import type { Topic } from '@homeward/contracts/realtime';
import { focusManager, MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import type { Network } from '../ports/network';
import { isAppActive, subscribeToAppState } from '../services/use-is-app-active';
import { getErrorCode } from './api-error';

const STALE_TIME_MS = 30_000;
const CACHE_TIME_MS = 24 * 60 * 60 * 1000;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** The query is refetched when a mutation or a server event names one of these. */
      topics?: Topic[];
      /** Keeps the data across launches, for offline use. Never set it on a credential. */
      isPersisted?: boolean;
    };
    mutationMeta: {
      /** The topics to refetch after the mutation succeeds. It stays pending until they have. */
      topics?: Topic[];
    };
  }
}

export function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly string[],
): Promise<void> {
  return queryClient.invalidateQueries({
    predicate: (query) => query.meta?.topics?.some((topic) => topics.includes(topic)) ?? false,
  });
}

function subscribeToOnlineState(listener: () => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  const isTransient = ['noResponse', 'internalError'].includes(getErrorCode(error));
  return failureCount === 0 && isTransient && onlineManager.isOnline();
}

export function createQueryClient(network: Network): QueryClient {
  onlineManager.setEventListener(network.subscribeToConnectivity);
  focusManager.setEventListener((setFocused) =>
    subscribeToAppState(() => setFocused(isAppActive())),
  );

  const queryClient: QueryClient = new QueryClient({
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _result, mutation) =>
        invalidateTopics(queryClient, mutation.meta?.topics ?? []),
    }),
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        gcTime: CACHE_TIME_MS,
        retry: shouldRetryQuery,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // By default an offline mutation is paused and sent later, which could open a door unattended.
      mutations: { networkMode: 'always', retry: false },
    },
  });
  return queryClient;
}
