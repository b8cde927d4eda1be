import type { FaceRecognizer } from '@homeward/server/ports/face-recognizer';
import sharp from 'sharp';

/** Colors within half of this distance are the same person. */
const COLOR_SCALE = 32;
const MIN_CHROMA = 12;

/**
 * For drawings, which the real model does not recognize. The color at the bottom center, a
 * portrait's shirt, identifies the person. A picture that is gray there has no face.
 */
export function createFakeFaceRecognizer(): FaceRecognizer {
  return {
    async detectFaces(jpeg) {
      const { width, height } = await sharp(jpeg).metadata();
      const region = { left: Math.floor(width / 2), top: height - 1, width: 1, height: 1 };
      const color = [...(await sharp(jpeg).extract(region).raw().toBuffer())];
      const brightness = Math.max(...color);
      if (brightness - Math.min(...color) < MIN_CHROMA) return [];

      const embedding = color.map((channel) => channel / COLOR_SCALE);
      return [{ embedding, brightness, widthPixels: 300, widthFraction: 0.5, rollDegrees: 0 }];
    },
  };
}
