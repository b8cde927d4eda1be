import { z } from 'zod';
import { applicationSchema } from '../approvals';
import { idSchema, timestampSchema } from '../common';
import { doorSchema } from '../doors';

export const faceRejectionReasonSchema = z.enum(['unclear', 'wrongPerson', 'visitOffice']);

const facePhotoSchema = z.object({
  id: idSchema,
  status: z.enum(['pending', 'approved', 'rejected']),
  rejectionReason: faceRejectionReasonSchema.nullable(),
  consentedAt: timestampSchema,
});
export type FacePhoto = z.input<typeof facePhotoSchema>;

const faceDoorSchema = doorSchema.pick({ id: true, name: true, kind: true }).extend({
  /** The state of the approved photo at this door. */
  status: z.enum(['sending', 'enrolled', 'refused', 'unavailable']),
});
export type FaceDoor = z.infer<typeof faceDoorSchema>;

export const faceEnrollmentSchema = z.object({
  /** At most one of each status. An approved photo keeps working until its replacement is. */
  photos: z.array(facePhotoSchema),
  /** The binding's doors that have a face terminal. */
  doors: z.array(faceDoorSchema),
});
export type FaceEnrollment = z.input<typeof faceEnrollmentSchema>;

export const faceReviewParamsSchema = z.object({ compoundId: idSchema, facePhotoId: idSchema });

/** A resident's pending photo as staff see it. `id` is the face photo's ID. */
export const faceReviewSchema = applicationSchema
  .pick({
    id: true,
    role: true,
    displayName: true,
    phoneNumber: true,
    address: true,
    blockListMatch: true,
    createdAt: true,
  })
  .extend({
    hasGuardianConsent: z.boolean(),
    /** The approved photo that this one would replace. */
    currentFacePhotoId: idSchema.nullable(),
  });
export type FaceReview = z.input<typeof faceReviewSchema>;

export const faceDecisionSchema = z.discriminatedUnion('decision', [
  z.object({ decision: z.literal('approve') }),
  z.object({ decision: z.literal('reject'), reason: faceRejectionReasonSchema }),
]);
export type FaceDecision = z.infer<typeof faceDecisionSchema>;
