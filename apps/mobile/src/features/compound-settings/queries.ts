import type {
  CompoundSettings,
  CompoundSettingsDetail,
  SetupStatus,
} from '@homeward/contracts/compound-settings';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Mutation, Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';
import { REQUIRED_STEPS } from './setup-steps';

const SETTINGS_PATH = '/api/v1/compounds/{compoundId}/settings';

export function useCompoundSettings(): Query<CompoundSettingsDetail> {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  return useQuery(
    // The form saves every setting, so it must not start from cached values.
    apiQueries.queryOptions('get', SETTINGS_PATH, { params }, { gcTime: 0 }),
  );
}

export function useSaveCompoundSettings(): Mutation<CompoundSettings> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (body) => api.PUT(SETTINGS_PATH, { params, body }),
    meta: { topics: ['compoundSettings', 'bindings'] },
  });
}

export function useSetupStatus(): Query<SetupStatus> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/compounds/{compoundId}/setup-status',
      { params: { path: useCompoundPath() } },
      {
        enabled: useHasStaffRole('admin'),
        meta: { topics: ['roster', 'compoundSettings', 'doors', 'gateUnits'], isPersisted: true },
      },
    ),
  );
}

export function useIsSetupIncomplete(): boolean {
  const status = useSetupStatus().data;
  return status !== undefined && REQUIRED_STEPS.some(({ name }) => !status[name]);
}
