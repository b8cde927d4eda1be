// Recognition can wait in a queue, so never call these functions inside a transaction.
import type { FacePhotoProblem } from '@homeward/contracts/faces';
import { hoursToMilliseconds } from 'date-fns';
import { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import type { DetectedFace } from '../../ports/face-recognizer';
import { listUnattachedUploadIds } from '../photos/repository';
import { deletePhotos, readPhoto } from '../photos/service';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { insertEmbedding } from './repository';
import { getEnrollmentProblem, getFaceCountProblem } from './rules';

const FACE_CHECK_LIMIT: RateLimit = {
  name: 'faceChecksPerHour',
  maxHitCount: 60,
  windowMs: hoursToMilliseconds(1),
  errorCode: 'tooManyRequests',
};

const embeddingSchema = z.array(z.number());

export type RecognitionContext = Context<
  'database' | 'clock' | 'keyring' | 'realtimeBus' | 'fileStorage' | 'faceRecognizer' | 'logger'
>;

export function decryptEmbedding({ keyring }: Context<'keyring'>, encrypted: Buffer): number[] {
  return embeddingSchema.parse(JSON.parse(keyring.decryptBytes(encrypted).toString()));
}

export async function detectFaces(
  { faceRecognizer, logger }: Context<'faceRecognizer' | 'logger'>,
  jpeg: Buffer,
): Promise<DetectedFace[]> {
  try {
    return await faceRecognizer.detectFaces(jpeg);
  } catch (error) {
    logger.warn({ err: error }, 'Face detection failed');
    throw new ApiError('faceCheckUnavailable', 'The face recognizer is overloaded or has failed');
  }
}

/** Stores the embedding of a single face. It is deleted with the photo. */
async function analyzeUpload(
  context: RecognitionContext,
  userId: string,
  photoId: string,
): Promise<DetectedFace[]> {
  const { database, keyring } = context;
  if (!(await listUnattachedUploadIds(database, userId)).includes(photoId)) {
    throw new ApiError(
      'photoInvalid',
      `photoId must be an unattached upload of the caller, received ${photoId}`,
    );
  }
  await consumeRateLimit(context, FACE_CHECK_LIMIT, userId);

  const faces = await detectFaces(context, await readPhoto(context, photoId));
  const [face] = faces;
  if (face && faces.length === 1) {
    const encryptedEmbedding = keyring.encryptBytes(Buffer.from(JSON.stringify(face.embedding)));
    await insertEmbedding(database, { photoId, encryptedEmbedding });
  }
  return faces;
}

function refusePhoto(photoId: string, problem: FacePhotoProblem): never {
  throw new ApiError(problem, `photoId ${photoId} must show exactly one usable face`);
}

/** Deletes the upload and throws, unless a face terminal is likely to accept it. */
export async function checkEnrollmentPhoto(
  context: RecognitionContext,
  userId: string,
  photoId: string,
): Promise<void> {
  const problem = getEnrollmentProblem(await analyzeUpload(context, userId, photoId));
  if (!problem) return;
  await runTransaction(context, (transaction) => deletePhotos(transaction, [photoId]));
  refusePhoto(photoId, problem);
}

/** Accepts any photo with one face, because staff rarely have a good one of a blocked person. */
export async function checkBlockListPhoto(
  context: RecognitionContext,
  userId: string,
  photoId: string,
): Promise<void> {
  const problem = getFaceCountProblem(await analyzeUpload(context, userId, photoId));
  if (problem) refusePhoto(photoId, problem);
}
