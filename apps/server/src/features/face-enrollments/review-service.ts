import type { FaceDecision } from '@homeward/contracts/face-enrollments';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import {
  type BindingContext,
  publishBindingChanged,
  requireLockedBinding,
} from '../bindings/service';
import { approveFacePhoto, findPendingFacePhoto, rejectFacePhoto } from '../faces/service';
import { notifyUsers } from '../notifications/service';
import { readPhoto } from '../photos/service';
import { buildFacePhotoReviewed } from './messages';
import { findStoredFacePhoto } from './review-repository';

/** Fails if the resident has replaced the photo, so that staff decide only on what they saw. */
export function reviewFacePhoto(
  context: BindingContext,
  reviewer: Actor,
  facePhotoId: string,
  review: FaceDecision,
): Promise<void> {
  const key = { compoundId: reviewer.compoundId, facePhotoId };
  return runTransaction(context, async (transaction) => {
    const { bindingId } = requireFound(await findStoredFacePhoto(transaction.database, key), key);
    const binding = await requireLockedBinding(transaction, { ...key, bindingId });
    const pendingPhoto = await findPendingFacePhoto(transaction, bindingId);
    if (pendingPhoto?.id !== facePhotoId)
      throw new ApiError('notFound', `facePhotoId ${facePhotoId} is not pending`);

    if (review.decision === 'approve') await approveFacePhoto(transaction, bindingId);
    else await rejectFacePhoto(transaction, pendingPhoto, review.reason);

    await notifyUsers(transaction, [binding.userId], buildFacePhotoReviewed(binding, review));
    await publishBindingChanged(transaction, binding);
    await recordAuditEntry(transaction, reviewer, {
      action: review.decision === 'approve' ? 'facePhotoApproved' : 'facePhotoRejected',
      subjectId: bindingId,
    });
  });
}

export async function viewFacePhoto(
  context: Context<'database' | 'clock' | 'keyring' | 'fileStorage'>,
  reviewer: Actor,
  facePhotoId: string,
): Promise<Buffer> {
  const key = { compoundId: reviewer.compoundId, facePhotoId };
  const { bindingId, photoId } = requireFound(
    await findStoredFacePhoto(context.database, key),
    key,
  );
  await recordAuditEntry(context, reviewer, { action: 'facePhotoViewed', subjectId: bindingId });
  return readPhoto(context, photoId);
}
