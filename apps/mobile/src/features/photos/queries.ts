import { useMutation } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import type { Mutation } from '../../api/query-types';
import { useServices } from '../../services/services';

/** Uploads the local photo at a URI, and resolves with its ID. */
export function useUploadPhoto(): Mutation<string, string> {
  const { uploadApi, localFiles } = useServices();
  return useMutation({
    // Uploads run one at a time, so that on a slow connection each finishes within its timeout.
    scope: { id: 'photoUpload' },
    async mutationFn(uri) {
      const formData = new FormData();
      formData.append('file', await localFiles.openFile(uri));
      const { id } = await getData(uploadApi.POST('/api/v1/photos', { body: formData }));
      return id;
    },
  });
}
