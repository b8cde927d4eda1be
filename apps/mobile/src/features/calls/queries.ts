import { type CallRecord, type IncomingCall, selectLaterState } from '@homeward/contracts/calls';
import { type QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION } from '../../api/query-types';
import { useServerEvents } from '../../api/use-realtime';
import { useServices } from '../../services/services';
import { useBindingPath } from '../bindings/binding-selection';

const LIVE_CALLS_KEY = ['liveCalls'];

/** `expiryTime` is in epoch milliseconds on the phone's clock. */
export type LiveCall = IncomingCall & { expiryTime: number };

function toLiveCall(call: IncomingCall): LiveCall {
  return { ...call, expiryTime: Date.now() + call.remainingMs };
}

function storeCall(queryClient: QueryClient, call: IncomingCall): void {
  queryClient.setQueryData<LiveCall[]>(LIVE_CALLS_KEY, (calls = []) => [
    ...calls.filter(({ id, expiryTime }) => id !== call.id && expiryTime > Date.now()),
    selectLaterState(
      calls.find(({ id }) => id === call.id),
      toLiveCall(call),
    ),
  ]);
  // A response that is already on its way can be older than this state.
  if (queryClient.isFetching({ queryKey: LIVE_CALLS_KEY }))
    void queryClient.invalidateQueries({ queryKey: LIVE_CALLS_KEY });
}

/** Events keep the list current. It is fetched at launch and after each reconnect. */
export function useLiveCalls(): LiveCall[] {
  const { api, queryClient } = useServices();
  useServerEvents((event) => {
    if (event.type === 'incomingCallChanged') storeCall(queryClient, event.call);
  });

  const { data: calls = [] } = useQuery({
    queryKey: LIVE_CALLS_KEY,
    queryFn: async ({ signal }) =>
      (await getData(api.GET('/api/v1/calls', { signal }))).items.map(toLiveCall),
  });
  return calls;
}

export function useAnswerCall(callId: string, peerId: string): Mutation<void, IncomingCall> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: () =>
      getData(
        api.POST('/api/v1/calls/{callId}/answer', {
          params: { path: { callId } },
          body: { peerId },
        }),
      ),
    onSuccess: (call) => storeCall(queryClient, call),
  });
}

export function useLeaveCall(callId: string, peerId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.POST('/api/v1/calls/{callId}/leave', { params: { path: { callId } }, body: { peerId } }),
  });
}

export function useCallRecords(): PagedQuery<CallRecord> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    '/api/v1/bindings/{bindingId}/calls',
    { params: { path: useBindingPath() } },
    { ...PAGINATION, meta: { topics: ['callHistory'], isPersisted: true } },
  );
}
