import type { Session } from '@homeward/contracts/sessions';
import { useMutation } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION } from '../../api/query-types';
import { runWithTimeout } from '../../api/timeout';
import { useFormat } from '../../i18n/use-format';
import { useServices } from '../../services/services';

const SIGN_OUT_TIMEOUT_MS = 3_000;

export function useRequestSignInCode(): Mutation<{ phoneNumber: string; channel?: 'phone' }> {
  const { api } = useServices();
  const { language } = useFormat();
  return useMutation({
    mutationFn: (request) => api.POST('/api/v1/sign-in-codes', { body: { ...request, language } }),
  });
}

export function useSignIn(phoneNumber: string): Mutation<string> {
  const { api, credentialStore, device } = useServices();
  const { language } = useFormat();
  return useMutation({
    async mutationFn(signInCode) {
      const body = { phoneNumber, signInCode, language, deviceName: device.modelName };
      credentialStore.setState(await getData(api.POST('/api/v1/sessions', { body })));
    },
  });
}

/** Signs out on the phone even when the server cannot be reached. */
export function useSignOut(): Mutation {
  const { api, clearSession } = useServices();
  return useMutation({
    mutationFn: () =>
      runWithTimeout(SIGN_OUT_TIMEOUT_MS, (signal) =>
        api.DELETE('/api/v1/sessions/current', { signal }),
      ),
    onSettled: clearSession,
  });
}

export function useSessions(): PagedQuery<Session> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/sessions',
    {},
    { ...PAGINATION, meta: { topics: ['sessions'], isPersisted: true } },
  );
}

export function useRevokeSession(sessionId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/sessions/{sessionId}', { params: { path: { sessionId } } }),
    meta: { topics: ['sessions'] },
  });
}
