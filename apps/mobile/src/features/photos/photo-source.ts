import { reportAs } from '@homeward/contracts/common';
import { z } from 'zod';

const photoSourceSchema = z.union([
  z.object({ uri: z.string() }),
  z.object({ id: z.string(), path: z.string() }),
]);

/** A file on the phone, or a photo that the server serves at `path` below /api/v1. */
export type PhotoSource = z.infer<typeof photoSourceSchema>;

/** The schema of a `PhotoField`'s value. */
export function createPhotosSchema(maxCount: number): z.ZodArray<typeof photoSourceSchema> {
  return z.array(photoSourceSchema).max(maxCount, reportAs('tooManyPhotos'));
}

export function getPhotoKey(photo: PhotoSource): string {
  return 'uri' in photo ? photo.uri : photo.id;
}
