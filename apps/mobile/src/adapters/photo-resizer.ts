import { STORED_PHOTO_EDGE_PIXELS } from '@homeward/contracts/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const JPEG_QUALITY = 0.85;

/** Writes a scaled-down JPEG copy to the cache and returns its URI. The server cannot read HEIC. */
export async function resizePhoto(uri: string): Promise<string> {
  const manipulation = ImageManipulator.manipulate(uri);
  const original = await manipulation.renderAsync();
  const scale = Math.min(1, STORED_PHOTO_EDGE_PIXELS / Math.max(original.width, original.height));

  const resized = await manipulation
    .resize({ width: Math.round(original.width * scale) })
    .renderAsync();
  const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  for (const nativeObject of [resized, original, manipulation]) nativeObject.release();
  return jpeg.uri;
}
