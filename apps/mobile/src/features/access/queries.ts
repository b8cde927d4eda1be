import {
  DOOR_OPEN_TIMEOUT_MS,
  type OpenEvent,
  type OpenEventFilter,
  type StaffOpenEvent,
} from '@homeward/contracts/access';
import { onlineManager } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { type ApiClient, getData } from '../../api/api-client';
import { type ClientErrorCode, getErrorCode } from '../../api/api-error';
import { type PagedQuery, PAGINATION } from '../../api/query-types';
import { runWithTimeout } from '../../api/timeout';
import { useServices } from '../../services/services';
import { useBindingPath, useCompoundPath } from '../bindings/binding-selection';

/** After `unconfirmed` the door may have opened. */
export type OpenFailure =
  | { kind: 'noConnection' | 'deviceFailure' | 'unconfirmed' }
  | { kind: 'refused'; code: ClientErrorCode };

const RESULT_FAILURES = {
  ok: null,
  failed: { kind: 'deviceFailure' },
  timeout: { kind: 'unconfirmed' },
} as const;

/** Sends one open request, and resolves within 5 s: with null if the door opened. */
export async function sendOpenRequest(
  api: ApiClient,
  { doorId, ...claims }: { doorId: string; bindingId: string; callId?: string },
): Promise<OpenFailure | null> {
  if (!onlineManager.isOnline()) return { kind: 'noConnection' };

  const request = { params: { path: { doorId } }, body: { ...claims, requestId: nanoid() } };
  try {
    const { result } = await runWithTimeout(DOOR_OPEN_TIMEOUT_MS, (signal) =>
      getData(api.POST('/api/v1/doors/{doorId}/open', { ...request, signal })),
    );
    return RESULT_FAILURES[result];
  } catch (error) {
    const code = getErrorCode(error);
    return code === 'noResponse' || code === 'internalError'
      ? { kind: 'unconfirmed' }
      : { kind: 'refused', code };
  }
}

/** The server pushes no event for each open, so the list is fetched again whenever it appears. */
export function useCompoundOpenEvents(filter: OpenEventFilter): PagedQuery<StaffOpenEvent> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/compounds/{compoundId}/open-events',
    { params: { path: useCompoundPath(), query: filter } },
    { ...PAGINATION, staleTime: 0 },
  );
}

export function useOpenEvents(): PagedQuery<OpenEvent> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/open-events',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['openEvents'], isPersisted: true } },
  );
}
