import {
  DOOR_OPEN_TIMEOUT_MS,
  type GuardScan,
  type StaffOpenEvent,
} from '@homeward/contracts/access';
import type { Door } from '@homeward/contracts/doors';
import { useMutation } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { getData } from '../../api/api-client';
import type { Mutation } from '../../api/query-types';
import { runWithTimeout } from '../../api/timeout';
import { usePreference, useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';
import { useCompoundDoors } from '../doors/queries';

/** Returns the door that the guard chose last, or else the compound's first. */
export function useScanDoor(): Door | undefined {
  const doors = useCompoundDoors().data;
  const [scanDoorId] = usePreference('scanDoorId');
  return doors?.find(({ id }) => id === scanDoorId) ?? doors?.[0];
}

export function useSubmitScan(doorId: string): Mutation<GuardScan['credential'], StaffOpenEvent> {
  const { api, haptics } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (credential) =>
      runWithTimeout(DOOR_OPEN_TIMEOUT_MS, (signal) =>
        getData(
          api.POST('/api/v1/compounds/{compoundId}/scans', {
            params,
            body: { doorId, credential, requestId: nanoid() },
            signal,
          }),
        ),
      ),
    onSettled: (event) => haptics.playFeedback(event?.result === 'ok' ? 'success' : 'error'),
  });
}
