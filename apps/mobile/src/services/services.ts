import type { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';
import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';
import type { ApiClient, ApiQueries, UploadOptions } from '../api/api-client';
import type { RealtimeClient } from '@homeward/contracts/realtime-client';
import type { AppDependencies } from '../dependencies';
import type { FileUpload } from '../ports/network';
import type { Credentials, Preferences } from './stores';

/** The injected dependencies, and the objects that the app builds on them once. */
export interface Services extends AppDependencies {
  api: ApiClient;
  apiQueries: ApiQueries;
  credentialStore: StoreApi<Credentials>;
  i18n: I18n;
  /** Like `api`, for downloads and for requests that the server needs longer to answer. */
  longTimeoutApi: ApiClient;
  preferenceStore: StoreApi<Preferences>;
  queryClient: QueryClient;
  realtimeClient: RealtimeClient;
  /** Deletes the credentials and every cached response from the phone. */
  clearSession: () => void;
  createUploadOptions: (upload: FileUpload) => UploadOptions;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside AppProviders');
  return services;
}

export function useSessionToken(): string | null {
  return useStore(useServices().credentialStore, (credentials) => credentials.sessionToken);
}

export function usePreference<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferenceStore } = useServices();
  const value = useStore(preferenceStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferenceStore.setState({ [name]: newValue })];
}
