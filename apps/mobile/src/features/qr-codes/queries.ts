import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import type { Query } from '../../api/query-types';
import { type Services, useServices } from '../../services/services';
import { isActiveResident } from '../bindings/binding-rules';
import { useBinding } from '../bindings/binding-selection';
import { useBindings } from '../bindings/queries';

/** The key goes to secure storage. The query's cache holds only that it arrived. */
function getQrKeyOptions(
  { api, credentialStore }: Services,
  bindingId: string,
): UseQueryOptions<boolean> {
  return {
    queryKey: ['qrKey', bindingId],
    meta: { topics: ['credentials'] },
    async queryFn({ signal }) {
      const { key, serverTime } = await getData(
        api.GET('/api/v1/bindings/{bindingId}/qr-key', { params: { path: { bindingId } }, signal }),
      );
      // Signing out aborts the query, and must leave no key behind.
      if (signal.aborted) return false;
      credentialStore.setState(({ qrKeys }) => ({
        qrKeys: { ...qrKeys, [bindingId]: key },
        clockOffsetMs: Date.parse(serverTime) - Date.now(),
      }));
      return true;
    },
  };
}

export function useQrKeyRequest(): Query<boolean> {
  return useQuery(getQrKeyOptions(useServices(), useBinding().id));
}

/** Fetches every resident binding's key in advance, so that its first QR code also works with no signal. */
export function useQrKeySync(): void {
  const services = useServices();
  const residentBindings = useBindings().data?.filter(isActiveResident) ?? [];
  useQueries({ queries: residentBindings.map((binding) => getQrKeyOptions(services, binding.id)) });
}
