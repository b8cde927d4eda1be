// The photos are cropped at run time from the samples in the model's package.
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { findMatchingFace, getEnrollmentProblem } from '../features/faces/rules';
import { createFaceApiRecognizer } from './face-api-recognizer';

import.meta.jest.setTimeout(60_000);

const recognizer = createFaceApiRecognizer();
const require = createRequire(import.meta.url);

/** The identities are model-labelled. */
const PORTRAITS = {
  firstPerson: { sampleNumber: 1, left: 700, top: 340 },
  firstPersonElsewhere: { sampleNumber: 2, left: 1353, top: 43 },
  secondPerson: { sampleNumber: 5, left: 263, top: 767 },
};

function openSample(sampleNumber: number) {
  return sharp(require.resolve(`@vladmandic/face-api/demo/sample${sampleNumber}.jpg`));
}

function cropPortrait({ sampleNumber, left, top }) {
  return openSample(sampleNumber).extract({ left, top, width: 400, height: 500 });
}

async function detectFaces(image) {
  return recognizer.detectFaces(await image.jpeg().toBuffer());
}

it('matches two photos of one person', async () => {
  const [face] = await detectFaces(cropPortrait(PORTRAITS.firstPerson));
  const [otherFace] = await detectFaces(cropPortrait(PORTRAITS.firstPersonElsewhere));

  expect(findMatchingFace(face.embedding, [otherFace])).toBe(otherFace);
});

it('tells two people apart', async () => {
  const [face] = await detectFaces(cropPortrait(PORTRAITS.firstPerson));
  const [otherFace] = await detectFaces(cropPortrait(PORTRAITS.secondPerson));

  expect(findMatchingFace(face.embedding, [otherFace])).toBeUndefined();
});

it.each([
  [null, 'an upright portrait', cropPortrait(PORTRAITS.secondPerson)],
  [
    'faceNotFound',
    'a background',
    openSample(1).extract({ left: 0, top: 0, width: 300, height: 200 }),
  ],
  ['multipleFaces', 'a group', openSample(3)],
  ['faceTooSmall', 'a tiny portrait', cropPortrait(PORTRAITS.secondPerson).resize(140)],
  ['faceTooDark', 'a dark portrait', cropPortrait(PORTRAITS.secondPerson).linear(0.4, 0)],
  ['faceTilted', 'a tilted head', cropPortrait(PORTRAITS.firstPerson)],
])('reports %s for %s', async (expectedProblem, _description, image) => {
  expect(getEnrollmentProblem(await detectFaces(image))).toBe(expectedProblem);
});

it('leaves the main thread idle while it works', async () => {
  const jpeg = await openSample(3).toBuffer();
  const start = performance.eventLoopUtilization();

  await recognizer.detectFaces(jpeg);

  expect(performance.eventLoopUtilization(start).utilization).toBeLessThan(0.5);
});
