import createApiQueries from 'openapi-react-query';
import { createApiClient, createUploadOptions } from '../api/api-client';
import { createQueryClient } from '../api/query-client';
import { persistQueryCache } from '../api/query-persistence';
import { RealtimeClient } from '@homeward/contracts/realtime-client';
import type { AppDependencies } from '../dependencies';
import { createI18n } from '../i18n/create-i18n';
import type { Services } from './services';
import { credentialsSchema, loadPersistedStore, preferencesSchema } from './stores';

const REQUEST_TIMEOUT_MS = 15_000;
const LONG_REQUEST_TIMEOUT_MS = 120_000;

/** Reads local storage only, so the first screen never waits for the network. */
export async function loadServices(dependencies: AppDependencies): Promise<Services> {
  const { config, device, network, secureStorage, storage } = dependencies;
  const queryClient = createQueryClient(network);
  const [credentialStore, preferenceStore, persister] = await Promise.all([
    loadPersistedStore(secureStorage, 'credentials', credentialsSchema),
    loadPersistedStore(storage, 'preferences', preferencesSchema),
    persistQueryCache(queryClient, storage),
  ]);

  function clearSession(): void {
    credentialStore.setState(credentialsSchema.parse({}));
    preferenceStore.setState({ selectedBindingId: null });
    queryClient.clear();
    void persister.removeClient();
  }

  const apiOptions = {
    apiUrl: config.apiUrl,
    fetch: network.fetch,
    getSessionToken: () => credentialStore.getState().sessionToken,
    onUnauthenticated: clearSession,
  };
  const api = createApiClient({ ...apiOptions, timeoutMs: REQUEST_TIMEOUT_MS });
  const longTimeoutOptions = { ...apiOptions, timeoutMs: LONG_REQUEST_TIMEOUT_MS };

  if (!credentialStore.getState().sessionToken) queryClient.clear();
  return {
    ...dependencies,
    api,
    apiQueries: createApiQueries(api),
    credentialStore,
    i18n: await createI18n(preferenceStore, device),
    longTimeoutApi: createApiClient(longTimeoutOptions),
    preferenceStore,
    queryClient,
    realtimeClient: new RealtimeClient({
      ...config,
      WebSocket: network.WebSocket,
      onUnauthenticated: clearSession,
    }),
    clearSession,
    createUploadOptions: (upload) => createUploadOptions(longTimeoutOptions, network, upload),
  };
}
