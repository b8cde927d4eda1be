import { z } from 'zod';
import { createLineSchema, idSchema, reportAs } from '../common';

/** A playlist URL works for this long. */
export const STREAM_TOKEN_LIFETIME_MS = 5 * 60_000;

const MAX_CAMERA_NAME_LENGTH = 30;
const MAX_STREAM_URL_LENGTH = 500;

export const cameraParamsSchema = z.object({ compoundId: idSchema, cameraId: idSchema });

/** `host` is the only part of the stream URL that reaches a phone. */
export const cameraSchema = z.object({ id: idSchema, name: z.string(), host: z.string() });
export type Camera = z.infer<typeof cameraSchema>;

/** The host is an IP address, because a name could resolve outside the device subnets. */
export const streamUrlSchema = z
  .string()
  .trim()
  .max(MAX_STREAM_URL_LENGTH, reportAs('tooLong'))
  .regex(
    /^rtsps?:\/\/([^\s/?#]+@)?\d{1,3}(\.\d{1,3}){3}(:\d{1,5})?(\/[!-~]*)?$/,
    reportAs('invalidStreamUrl'),
  );

export const newCameraSchema = z.object({
  name: createLineSchema(MAX_CAMERA_NAME_LENGTH),
  streamUrl: streamUrlSchema,
});
export type NewCamera = z.infer<typeof newCameraSchema>;

/** An absent `streamUrl` keeps the stored one. */
export const cameraUpdateSchema = newCameraSchema.partial({ streamUrl: true });
export type CameraUpdate = z.infer<typeof cameraUpdateSchema>;

export const cameraViewSchema = z.object({ playlistUrl: z.string() });
