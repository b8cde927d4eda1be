import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  type Persister,
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../ports/key-value-storage';
import { API_SCHEMA_HASH } from './schema.generated';

const MAX_AGE_MS = 90 * 24 * 60 * 60 * 1000;

/** Unlike the default, keeps a query whose last refetch failed: offline, every refetch does. */
function shouldPersistQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && Date.now() - state.dataUpdatedAt < MAX_AGE_MS;
}

/** An error does not survive JSON, and describes an earlier launch. */
function omitErrors(key: string, value: unknown): unknown {
  return value instanceof Error ? null : value;
}

/** Restores the cache, then writes it after each change. A changed API schema discards it. */
export async function persistQueryCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): Promise<Persister> {
  const persister = createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    serialize: (client) => JSON.stringify(client, omitErrors),
  });
  const options = { queryClient, persister, buster: API_SCHEMA_HASH };

  // The library has already deleted a cache that it cannot read.
  await persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(() => undefined);
  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      shouldDehydrateMutation: () => false,
    },
  });
  return persister;
}
