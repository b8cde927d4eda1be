import { MAX_PHOTO_BYTES, uploadedPhotoSchema } from '@homeward/contracts/photos';
import { hoursToMilliseconds } from 'date-fns';
import type { ServerContext } from '../../context';
import { getSession } from '../../http/authorization';
import type { Api } from '../../http/http-server';
import { FILE_UPLOAD_SCHEMA, readUploadedFile } from '../../http/uploads';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { storePhoto } from './service';

const UPLOAD_LIMIT: RateLimit = {
  name: 'photoUploadsPerDay',
  maxHitCount: 300,
  windowMs: hoursToMilliseconds(24),
  errorCode: 'tooManyRequests',
};

export function registerPhotoRoutes(api: Api, context: ServerContext): void {
  api.post(
    '/photos',
    {
      config: { access: 'signedIn' },
      schema: {
        ...FILE_UPLOAD_SCHEMA,
        description: 'Uploads one JPEG, PNG or WebP file.',
        response: { 200: uploadedPhotoSchema },
      },
    },
    async (request) => {
      const { userId } = getSession(request);
      await consumeRateLimit(context, UPLOAD_LIMIT, userId);
      const upload = await readUploadedFile(request, MAX_PHOTO_BYTES, 'photoTooLarge');
      return { id: await storePhoto(context, userId, upload) };
    },
  );
}
