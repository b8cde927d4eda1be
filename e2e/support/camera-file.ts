import { fileURLToPath } from 'node:url';

/** What Chromium's fake camera shows. */
export const CAMERA_FILE_PATH = fileURLToPath(
  new URL('../../artifacts/camera.mjpeg', import.meta.url),
);
