import type {
  FaceAlert,
  FaceAlertVerdict,
  SnapshotMatching,
} from '@homeward/contracts/face-alerts';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

const ALERTS_PATH = '/api/v1/compounds/{compoundId}/face-alerts';
const SETTING_PATH = '/api/v1/compounds/{compoundId}/snapshot-matching';
/** Removing a block-list entry removes its alerts. */
const meta: MutationMeta = { topics: ['faceAlerts', 'personLists'] };

export function useFaceAlerts(): PagedQuery<FaceAlert> {
  const { useInfiniteQuery } = useServices().apiQueries;
  const params = { path: useCompoundPath() };
  return useInfiniteQuery('get', ALERTS_PATH, { params }, { ...PAGINATION, meta });
}

export function useFaceAlertCount(): number {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  const options = { enabled: useHasStaffRole('guard'), meta };
  const query = useQuery(
    apiQueries.queryOptions('get', `${ALERTS_PATH}/count`, { params }, options),
  );
  return query.data?.count ?? 0;
}

export function useFaceAlert(alertId: string): Query<FaceAlert> {
  const { apiQueries } = useServices();
  const params = { path: { ...useCompoundPath(), alertId } };
  return useQuery(apiQueries.queryOptions('get', `${ALERTS_PATH}/{alertId}`, { params }, { meta }));
}

export function useReviewFaceAlert(alertId: string): Mutation<FaceAlertVerdict> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), alertId } };
  return useMutation({
    mutationFn: (verdict) =>
      api.POST(`${ALERTS_PATH}/{alertId}/review`, { params, body: { verdict } }),
    meta,
  });
}

export function useSnapshotMatching(): Query<SnapshotMatching> {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  return useQuery(apiQueries.queryOptions('get', SETTING_PATH, { params }, { meta }));
}

export function useSetSnapshotMatching(): Mutation<boolean> {
  const { api } = useServices();
  const params = { path: useCompoundPath() };
  return useMutation({
    mutationFn: (matchesSnapshots) => api.PUT(SETTING_PATH, { params, body: { matchesSnapshots } }),
    meta,
  });
}
