import type { FacePhotoProblem } from '@homeward/contracts/faces';
import type { DetectedFace } from '../../ports/face-recognizer';

/** Stricter than the model's usual 0.6, because a false match casts suspicion on somebody. */
const MAX_MATCH_DISTANCE = 0.5;
const MIN_FACE_WIDTH_PIXELS = 120;
const MIN_FACE_WIDTH_FRACTION = 0.22;
const MIN_BRIGHTNESS = 50;
const MAX_ROLL_DEGREES = 20;

export function getFaceCountProblem(faces: DetectedFace[]): FacePhotoProblem | null {
  if (faces.length === 0) return 'faceNotFound';
  return faces.length > 1 ? 'multipleFaces' : null;
}

export function getEnrollmentProblem(faces: DetectedFace[]): FacePhotoProblem | null {
  const [face] = faces;
  if (!face || faces.length > 1) return getFaceCountProblem(faces);
  if (face.widthPixels < MIN_FACE_WIDTH_PIXELS) return 'faceTooSmall';
  if (face.widthFraction < MIN_FACE_WIDTH_FRACTION) return 'faceTooSmall';
  if (face.brightness < MIN_BRIGHTNESS) return 'faceTooDark';
  if (Math.abs(face.rollDegrees) > MAX_ROLL_DEGREES) return 'faceTilted';
  return null;
}

function getDistance(first: number[], second: number[]): number {
  if (first.length !== second.length) return Infinity;
  return Math.hypot(...first.map((value, index) => value - (second[index] ?? 0)));
}

/** Returns the most similar candidate that is likely to be the same person. */
export function findMatchingFace<Candidate extends { embedding: number[] }>(
  embedding: number[],
  candidates: Candidate[],
): Candidate | undefined {
  const matches = candidates
    .map((candidate) => ({ candidate, distance: getDistance(embedding, candidate.embedding) }))
    .filter(({ distance }) => distance < MAX_MATCH_DISTANCE)
    .sort((first, second) => first.distance - second.distance);
  return matches[0]?.candidate;
}
