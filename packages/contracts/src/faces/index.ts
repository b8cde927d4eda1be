import { z } from 'zod';
import { idSchema } from '../common';

/** Why a photo cannot be used. Each is also an error code, which the app shows as advice. */
export const facePhotoProblemSchema = z.enum([
  'faceNotFound',
  'multipleFaces',
  'faceTooSmall',
  'faceTooDark',
  'faceTilted',
]);
export type FacePhotoProblem = z.infer<typeof facePhotoProblemSchema>;

export const faceSubmissionSchema = z.object({
  photoId: idSchema,
  /** A guardian consents for a child under 14. */
  consenter: z.enum(['self', 'guardian']),
});
export type FaceSubmission = z.infer<typeof faceSubmissionSchema>;

export const faceVerificationSchema = z.discriminatedUnion('method', [
  faceSubmissionSchema.extend({ method: z.literal('photo') }),
  z.object({ method: z.literal('inPerson') }),
]);
export type FaceVerification = z.infer<typeof faceVerificationSchema>;
