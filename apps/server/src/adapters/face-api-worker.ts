// Runs in a worker thread.
import { createRequire } from 'node:module';
import path from 'node:path';
import { setBackend } from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import faceApi from '@vladmandic/face-api/dist/face-api.node-wasm.js';
import sharp from 'sharp';
import type { DetectedFace } from '../ports/face-recognizer';

/** The detector misses some close faces at the first size, and distant ones at the second. */
const DETECTOR_INPUT_SIZES = [416, 224];
const CHANNEL_COUNT = 3;
const HIGHLIGHT_QUANTILE = 0.9;

interface RgbImage {
  pixels: Buffer;
  width: number;
  height: number;
}

type Detection = faceApi.WithFaceDescriptor<
  faceApi.WithFaceLandmarks<{ detection: faceApi.FaceDetection }>
>;

async function loadModels(): Promise<void> {
  const manifestPath = createRequire(import.meta.url).resolve('@vladmandic/face-api/package.json');
  const modelDirectory = path.join(path.dirname(manifestPath), 'model');
  const { tinyFaceDetector, faceLandmark68Net, faceRecognitionNet } = faceApi.nets;
  await setBackend('wasm');
  for (const model of [tinyFaceDetector, faceLandmark68Net, faceRecognitionNet])
    await model.loadFromDisk(modelDirectory);
}

async function decodeImage(jpeg: Uint8Array): Promise<RgbImage> {
  const { data, info } = await sharp(jpeg)
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

async function runModels({ pixels, width, height }: RgbImage): Promise<Detection[]> {
  const tensor = faceApi.tf.tensor3d(pixels, [height, width, CHANNEL_COUNT], 'int32');
  try {
    for (const inputSize of DETECTOR_INPUT_SIZES) {
      const detections = await faceApi
        .detectAllFaces(tensor, new faceApi.TinyFaceDetectorOptions({ inputSize }))
        .withFaceLandmarks()
        .withFaceDescriptors()
        .run();
      if (detections.length > 0) return detections;
    }
    return [];
  } finally {
    tensor.dispose();
  }
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / Math.max(1, values.length);
}

/** Samples the landmarks, so that the background does not count. Brows and eyes are always dark. */
function measureBrightness({ pixels, width, height }: RgbImage, points: faceApi.Point[]): number {
  const channelValues = points
    .filter(({ x, y }) => x >= 0 && x < width && y >= 0 && y < height)
    .map(({ x, y }) => (Math.floor(y) * width + Math.floor(x)) * CHANNEL_COUNT)
    .flatMap((offset) => [...pixels.subarray(offset, offset + CHANNEL_COUNT)]);
  channelValues.sort((first, second) => first - second);
  return channelValues[Math.floor(channelValues.length * HIGHLIGHT_QUANTILE)] ?? 0;
}

function getCenter(points: faceApi.Point[]): { x: number; y: number } {
  return { x: getMean(points.map(({ x }) => x)), y: getMean(points.map(({ y }) => y)) };
}

function measureRollDegrees(landmarks: faceApi.FaceLandmarks68): number {
  const leftEye = getCenter(landmarks.getLeftEye());
  const rightEye = getCenter(landmarks.getRightEye());
  return (Math.atan2(rightEye.y - leftEye.y, rightEye.x - leftEye.x) * 180) / Math.PI;
}

export async function detectFaces(jpeg: Uint8Array): Promise<DetectedFace[]> {
  if (!faceApi.nets.faceRecognitionNet.isLoaded) await loadModels();
  const image = await decodeImage(jpeg);
  const detections = await runModels(image);

  return detections.map(({ descriptor, detection: { box }, landmarks }) => ({
    embedding: Array.from(descriptor),
    widthPixels: box.width,
    widthFraction: box.width / Math.min(image.width, image.height),
    brightness: measureBrightness(image, landmarks.positions),
    rollDegrees: measureRollDegrees(landmarks),
  }));
}
