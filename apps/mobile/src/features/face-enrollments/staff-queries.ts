import type { FaceDecision, FaceReview } from '@homeward/contracts/face-enrollments';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath, useHasStaffRole } from '../bindings/binding-selection';

const REVIEWS_PATH = '/api/v1/compounds/{compoundId}/face-reviews';
const meta: MutationMeta = { topics: ['applications'] };

export function useFaceReviews(): PagedQuery<FaceReview> {
  const { useInfiniteQuery } = useServices().apiQueries;
  const params = { path: useCompoundPath() };
  return useInfiniteQuery('get', REVIEWS_PATH, { params }, { ...PAGINATION, meta });
}

export function useFaceReviewCount(): number {
  const { apiQueries } = useServices();
  const params = { path: useCompoundPath() };
  const options = { enabled: useHasStaffRole('customerService'), meta };
  const query = useQuery(
    apiQueries.queryOptions('get', `${REVIEWS_PATH}/count`, { params }, options),
  );
  return query.data?.count ?? 0;
}

export function useFaceReview(facePhotoId: string): Query<FaceReview> {
  const { apiQueries } = useServices();
  const params = { path: { ...useCompoundPath(), facePhotoId } };
  return useQuery(
    apiQueries.queryOptions('get', `${REVIEWS_PATH}/{facePhotoId}`, { params }, { meta }),
  );
}

export function useDecideFaceReview(facePhotoId: string): Mutation<FaceDecision> {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), facePhotoId } };
  return useMutation({
    mutationFn: (body) => api.POST(`${REVIEWS_PATH}/{facePhotoId}/decision`, { params, body }),
    meta,
  });
}
