import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { blockListMatchSchema } from '../person-lists';

export const FACE_ALERT_RETENTION_DAYS = 30;

export const snapshotMatchingSchema = z.object({ matchesSnapshots: z.boolean() });
export type SnapshotMatching = z.infer<typeof snapshotMatchingSchema>;

export const faceAlertParamsSchema = z.object({ compoundId: idSchema, alertId: idSchema });

const faceAlertVerdictSchema = z.enum(['confirmed', 'dismissed']);
export type FaceAlertVerdict = z.infer<typeof faceAlertVerdictSchema>;

export const faceAlertReviewSchema = z.object({ verdict: faceAlertVerdictSchema });

/** A gate unit's snapshot that resembles a block-list photo. */
export const faceAlertSchema = z.object({
  id: idSchema,
  doorName: z.string(),
  match: blockListMatchSchema,
  createdAt: timestampSchema,
  /** Null until a guard has compared the pictures. A dismissed alert has no snapshot. */
  verdict: faceAlertVerdictSchema.nullable(),
  reviewerName: z.string().nullable(),
});
export type FaceAlert = z.input<typeof faceAlertSchema>;
