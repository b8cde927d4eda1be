import type { FaceEnrollment } from '@homeward/contracts/face-enrollments';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Mutation, Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { type CapturedFace, useUploadFacePhoto } from '../faces/queries';

export function useFaceEnrollment(bindingId: string): Query<FaceEnrollment> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      '/api/v1/bindings/{bindingId}/face-enrollment',
      { params: { path: { bindingId } } },
      { meta: { topics: ['bindings', 'doors', 'faceEnrollments'], isPersisted: true } },
    ),
  );
}

export function useSubmitFacePhoto(bindingId: string): Mutation<CapturedFace> {
  const { longTimeoutApi } = useServices();
  const uploadFacePhoto = useUploadFacePhoto();
  return useMutation({
    // The photo can wait in the recognizer's queue.
    mutationFn: async (face) =>
      longTimeoutApi.PUT('/api/v1/bindings/{bindingId}/face-photo', {
        params: { path: { bindingId } },
        body: await uploadFacePhoto(face),
      }),
    meta: { topics: ['bindings'] },
  });
}
