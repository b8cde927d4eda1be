import { useEffect, useRef, useState } from 'react';
import { getErrorCode } from '../../api/api-error';
import { useServices } from '../../services/services';
import type { PhotoSource } from './photo-source';
import { useUploadPhoto } from './queries';

export interface UploadState {
  isPending: boolean;
  /** The fraction of the file's bytes that have been sent. */
  sentFraction: number;
  error?: unknown;
}

export interface PhotoUploads {
  statesByUri: Partial<Record<string, UploadState>>;
  /** Uploads in the background, while the user fills in the rest of the form. */
  startUpload: (uri: string) => void;
  /** Waits for the uploads, repeats the failed ones, then calls `submit` with the photos' IDs. */
  submitWithPhotos: <Result>(
    photos: PhotoSource[],
    submit: (photoIds: string[]) => Promise<Result>,
  ) => Promise<Result>;
}

/** Uploads each of a form's photos once, and deletes the local files when the form closes. */
export function usePhotoUploads(): PhotoUploads {
  const { localFiles } = useServices();
  const uploadPhoto = useUploadPhoto();
  const [statesByUri, setStatesByUri] = useState<PhotoUploads['statesByUri']>({});
  /** Null marks a file that has to be uploaded again. */
  const photoIdsByUri = useRef(new Map<string, Promise<string> | null>());

  useEffect(() => {
    const uploads = photoIdsByUri.current;
    return () => {
      for (const uri of uploads.keys()) localFiles.deleteFile(uri);
    };
  }, [localFiles]);

  function setUploadState(uri: string, state: UploadState): void {
    setStatesByUri((states) => ({ ...states, [uri]: state }));
  }

  function ensureUploaded(uri: string): Promise<string> {
    const earlierUpload = photoIdsByUri.current.get(uri);
    if (earlierUpload) return earlierUpload;

    const upload = uploadPhoto.mutateAsync({
      uri,
      onProgress: (sentFraction) => setUploadState(uri, { isPending: true, sentFraction }),
    });
    photoIdsByUri.current.set(uri, upload);
    setUploadState(uri, { isPending: true, sentFraction: 0 });
    upload.then(
      () => setUploadState(uri, { isPending: false, sentFraction: 1 }),
      (error: unknown) => {
        photoIdsByUri.current.set(uri, null);
        setUploadState(uri, { isPending: false, sentFraction: 0, error });
      },
    );
    return upload;
  }

  return {
    statesByUri,
    startUpload: (uri) => void ensureUploaded(uri),
    async submitWithPhotos(photos, submit) {
      const photoIds = await Promise.all(
        photos.map(async (photo) => ('uri' in photo ? ensureUploaded(photo.uri) : photo.id)),
      );
      try {
        return await submit(photoIds);
      } catch (error) {
        // The server has deleted the uploads of a form that stayed open for a day.
        if (getErrorCode(error) === 'photoInvalid') {
          for (const uri of photoIdsByUri.current.keys()) photoIdsByUri.current.set(uri, null);
        }
        throw error;
      }
    },
  };
}
