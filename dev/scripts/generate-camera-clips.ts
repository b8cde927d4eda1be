// Renders the demo cameras' clips. It needs ffmpeg, so the clips are committed.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { execa } from 'execa';
import sharp from 'sharp';
import { CLIP_DURATION_SECONDS, CLIP_NAMES, getClipPath } from '../fakes/fake-camera-gateway';
import { COURTYARD_SVG, PEDESTRIAN_SVG } from '../pictures/courtyard';

const CLIP_FILTERS = {
  day: 'null',
  close: 'crop=426:240:200:120,scale=640:360',
  night: 'hflip,crop=512:288:0:72,scale=640:360,hue=s=0,eq=brightness=-0.18',
};

const frameDirectory = await mkdtemp(path.join(tmpdir(), 'homeward-clips-'));
await sharp(Buffer.from(COURTYARD_SVG)).toFile(path.join(frameDirectory, 'scene.png'));
await sharp(Buffer.from(PEDESTRIAN_SVG)).toFile(path.join(frameDirectory, 'pedestrian.png'));

for (const clipName of CLIP_NAMES) {
  const filters = `overlay=x=t/${CLIP_DURATION_SECONDS}*(W+w)-w:y=262,${CLIP_FILTERS[clipName]},format=yuv420p`;
  await execa({
    cwd: frameDirectory,
  })`ffmpeg -y -loop 1 -framerate 10 -i scene.png -i pedestrian.png
    -filter_complex ${filters} -t ${CLIP_DURATION_SECONDS} -c:v libx264 -profile:v baseline -f mpegts ${getClipPath(clipName)}`;
}
await rm(frameDirectory, { recursive: true });
