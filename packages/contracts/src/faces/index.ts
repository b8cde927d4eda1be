import { z } from 'zod';
import { idSchema } from '../common';

/** A guardian consents for a child under 14. */
const faceConsenterSchema = z.enum(['self', 'guardian']);
export type FaceConsenter = z.infer<typeof faceConsenterSchema>;

export const faceVerificationSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('photo'), photoId: idSchema, consenter: faceConsenterSchema }),
  z.object({ method: z.literal('inPerson') }),
]);
export type FaceVerification = z.infer<typeof faceVerificationSchema>;
