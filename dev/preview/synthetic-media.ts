// Stands in for a camera and a microphone in a browser, so that calls work on any computer.
import { loadSvg } from './svg-images';

const FRAME_INTERVAL_MS = 50;
const SWAY_PIXELS = 4;

export async function openSyntheticCamera(svg: string): Promise<MediaStream> {
  const { image, canvas } = await loadSvg(svg);
  const stream = canvas.captureStream();

  const timer = setInterval(() => {
    if (!stream.active) clearInterval(timer);
    const offset = SWAY_PIXELS * (Math.sin(Date.now() / 700) - 1);
    canvas
      .getContext('2d')
      ?.drawImage(image, offset, 0, image.width + 2 * SWAY_PIXELS, image.height);
  }, FRAME_INTERVAL_MS);
  return stream;
}

export function openSilentMicrophone(): Promise<MediaStream> {
  return Promise.resolve(new AudioContext().createMediaStreamDestination().stream);
}
