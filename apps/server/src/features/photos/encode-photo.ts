import { MAX_PHOTO_PIXELS, STORED_PHOTO_EDGE_PIXELS } from '@homeward/contracts/photos';
import sharp from 'sharp';
import { ApiError } from '../../http/api-error';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const JPEG_QUALITY = 82;
const THUMBNAIL_EDGE_PIXELS = 320;

function rejectInvalidPhoto(): never {
  throw new ApiError('photoInvalid', 'photo must be a complete JPEG, PNG or WebP image');
}

/** Returns an upright JPEG without metadata. The limits are checked before any pixel is decoded. */
export async function encodePhoto(upload: Buffer): Promise<Buffer> {
  if (upload.length === 0) rejectInvalidPhoto();
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });

  const { format, width, height } = await image.metadata().catch(rejectInvalidPhoto);
  if (!ACCEPTED_FORMATS.includes(format)) rejectInvalidPhoto();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(
      'photoTooLarge',
      `photo must have at most ${MAX_PHOTO_PIXELS} pixels, received ${width}x${height}`,
    );
  }

  return image
    .autoOrient()
    .resize(STORED_PHOTO_EDGE_PIXELS, STORED_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(rejectInvalidPhoto);
}

/** Scales a stored photo down until its shorter edge fits a tile. */
export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
      fit: 'outside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
