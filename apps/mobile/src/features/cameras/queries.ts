import {
  type Camera,
  type CameraUpdate,
  newCameraSchema,
  STREAM_TOKEN_LIFETIME_MS,
} from '@homeward/contracts/cameras';
import { type MutationMeta, useMutation, useQuery } from '@tanstack/react-query';
import { getData } from '../../api/api-client';
import { type Mutation, type PagedQuery, PAGINATION, type Query } from '../../api/query-types';
import { useServices } from '../../services/services';
import { useCompoundPath } from '../bindings/binding-selection';

const CAMERAS_PATH = '/api/v1/compounds/{compoundId}/cameras';
const CAMERA_PATH = `${CAMERAS_PATH}/{cameraId}`;
const URL_RENEWAL_INTERVAL_MS = 0.9 * STREAM_TOKEN_LIFETIME_MS;
const meta: MutationMeta = { topics: ['cameras'] };

export function useCameras(): PagedQuery<Camera> {
  const { useInfiniteQuery } = useServices().apiQueries;
  return useInfiniteQuery(
    'get',
    CAMERAS_PATH,
    { params: { path: useCompoundPath() } },
    { ...PAGINATION, meta: { ...meta, isPersisted: true } },
  );
}

export function useCamera(cameraId: string): Query<Camera> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'get',
      CAMERA_PATH,
      { params: { path: { ...useCompoundPath(), cameraId } } },
      { meta },
    ),
  );
}

/** Gets a playlist URL for each viewing, and a new one before it expires. */
export function useCameraView(cameraId: string): Query<{ playlistUrl: string }> {
  const { apiQueries } = useServices();
  return useQuery(
    apiQueries.queryOptions(
      'post',
      `${CAMERA_PATH}/views`,
      { params: { path: { ...useCompoundPath(), cameraId } } },
      { gcTime: 0, refetchInterval: URL_RENEWAL_INTERVAL_MS, meta },
    ),
  );
}

/** Updates the camera `cameraId`, or creates one without it. */
export function useSaveCamera(cameraId: string | undefined): Mutation<CameraUpdate, Camera> {
  const { api } = useServices();
  const path = useCompoundPath();
  return useMutation({
    mutationFn: (body) =>
      cameraId
        ? getData(api.PUT(CAMERA_PATH, { params: { path: { ...path, cameraId } }, body }))
        : getData(api.POST(CAMERAS_PATH, { params: { path }, body: newCameraSchema.parse(body) })),
    meta,
  });
}

export function useRemoveCamera(cameraId: string): Mutation {
  const { api } = useServices();
  const params = { path: { ...useCompoundPath(), cameraId } };
  return useMutation({
    mutationFn: () => api.DELETE(CAMERA_PATH, { params }),
    meta,
  });
}
