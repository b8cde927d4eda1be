import type { faceEnrollmentSchema } from '@homeward/contracts/face-enrollments';
import type { FaceSubmission } from '@homeward/contracts/faces';
import type { z } from 'zod';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import type { Actor } from '../../http/authorization';
import { listStaffUserIds } from '../bindings/actor-repository';
import {
  type BindingContext,
  publishBindingChanged,
  requireLockedBinding,
} from '../bindings/service';
import { checkEnrollmentPhoto, type RecognitionContext } from '../faces/recognition-service';
import { listFacePhotos } from '../faces/repository';
import { addFacePhoto, deleteFacePhoto, findPendingFacePhoto } from '../faces/service';
import { notifyUsers } from '../notifications/service';
import { buildFacePhotoSubmitted } from './messages';
import { listFaceDoors } from './resident-repository';

export async function getFaceEnrollment(
  { database, clock }: Context<'database' | 'clock'>,
  bindingId: string,
): Promise<z.output<typeof faceEnrollmentSchema>> {
  return {
    photos: await listFacePhotos(database, bindingId),
    doors: await listFaceDoors(database, bindingId, clock.now()),
  };
}

/** The photo opens nothing until staff approve it. */
export async function submitFacePhoto(
  context: RecognitionContext,
  resident: Actor,
  submission: FaceSubmission,
): Promise<void> {
  const { userId, bindingId, compoundId } = resident;
  await checkEnrollmentPhoto(context, userId, submission.photoId);

  await runTransaction(context, async (transaction) => {
    const binding = await requireLockedBinding(transaction, resident);
    const replacedPhoto = await findPendingFacePhoto(transaction, bindingId);
    await addFacePhoto(transaction, userId, { ...submission, bindingId });
    await publishBindingChanged(transaction, binding);
    if (replacedPhoto) return;

    const userIds = await listStaffUserIds(transaction.database, compoundId, ['customerService']);
    await notifyUsers(transaction, userIds, buildFacePhotoSubmitted(compoundId));
  });
}

export function withdrawFaceConsent(context: BindingContext, resident: Actor): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const binding = await requireLockedBinding(transaction, resident);
    await deleteFacePhoto(transaction, binding.id);
    await publishBindingChanged(transaction, binding);
  });
}
