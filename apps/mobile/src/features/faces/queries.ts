import type { FaceSubmission } from '@homeward/contracts/faces';
import { useMutation } from '@tanstack/react-query';
import type { Mutation } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useUploadPhoto } from '../photos/queries';

export interface CapturedFace {
  facePhotoUri: string;
  isGuardian: boolean;
}

/** Call the returned function only after the user has consented. */
export function useUploadFacePhoto(): (face: CapturedFace) => Promise<FaceSubmission> {
  const uploadPhoto = useUploadPhoto();
  return async ({ facePhotoUri, isGuardian }) => ({
    photoId: await uploadPhoto.mutateAsync({ uri: facePhotoUri }),
    consenter: isGuardian ? 'guardian' : 'self',
  });
}

export function useDeleteFacePhoto(bindingId: string): Mutation {
  const { api } = useServices();
  return useMutation({
    mutationFn: () =>
      api.DELETE('/api/v1/bindings/{bindingId}/face-photo', { params: { path: { bindingId } } }),
    meta: { topics: ['bindings'] },
  });
}
