import { z } from 'zod';
import { idSchema } from '../common';

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 25_000_000;
/** The app and the server both scale a photo down until its longer edge fits this length. */
export const STORED_PHOTO_EDGE_PIXELS = 1600;

export const uploadedPhotoSchema = z.object({ id: idSchema });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuerySchema>['size'];
