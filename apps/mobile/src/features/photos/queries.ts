import { useMutation } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import type { Mutation } from '../../api/query-types';
import type { FileUpload } from '../../ports/network';
import { useServices } from '../../services/services';

/** Uploads a local photo, and resolves with its ID. */
export function useUploadPhoto(): Mutation<FileUpload, string> {
  const { api, createUploadOptions } = useServices();

  return useMutation({
    // Uploads run one at a time, so that on a slow connection each finishes within its timeout.
    scope: { id: 'photoUpload' },
    async mutationFn(upload) {
      const { id } = await getData(api.POST('/api/v1/photos', createUploadOptions(upload)));
      return id;
    },
  });
}
