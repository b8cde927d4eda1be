import type { bindingApplicationSchema } from '@homeward/contracts/bindings';
import type { z } from 'zod';
import { runTransaction } from '../../database/transaction';
import { ApiError, requireFound } from '../../http/api-error';
import { findCompoundOfUnit } from '../compounds/repository';
import { checkEnrollmentPhoto, type RecognitionContext } from '../faces/recognition-service';
import { addFacePhoto } from '../faces/service';
import { notifyUsers } from '../notifications/service';
import { consumeRateLimit, type RateLimit } from '../rate-limits/service';
import { listStaffUserIds } from './actor-repository';
import { buildApplicationSubmitted } from './messages';
import { insertBinding, removeRejectedBindings } from './repository';
import { publishBindingChanged, requireLockedBinding } from './service';
import { hoursToMilliseconds } from 'date-fns';

const APPLICATION_LIMIT: RateLimit = {
  name: 'applicationsPerDay',
  maxHitCount: 10,
  windowMs: hoursToMilliseconds(24),
  errorCode: 'tooManyApplications',
};

/** Creates a pending binding, which replaces the user's rejected ones in that compound. */
export async function submitApplication(
  context: RecognitionContext,
  userId: string,
  { faceVerification, ...room }: z.output<typeof bindingApplicationSchema>,
): Promise<{ id: string }> {
  const { unitId, roomNumber } = room;
  const compound = requireFound(await findCompoundOfUnit(context.database, unitId), { unitId });
  if (compound.requiresFace && !faceVerification) {
    throw new ApiError(
      'faceVerificationRequired',
      `Compound ${compound.id} requires faceVerification`,
    );
  }
  const facePhoto =
    compound.requiresFace && faceVerification?.method === 'photo' ? faceVerification : undefined;
  if (facePhoto) await checkEnrollmentPhoto(context, userId, facePhoto.photoId);

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const applicant = { userId, compoundId: compound.id };
    await consumeRateLimit(transaction, APPLICATION_LIMIT, userId);
    await removeRejectedBindings(database, applicant);

    const inserted = await insertBinding(database, {
      ...applicant,
      ...room,
      status: 'pending',
      createdAt: clock.now(),
    });
    if (!inserted) {
      throw new ApiError(
        'bindingAlreadyExists',
        `The caller is already bound to roomNumber ${roomNumber}`,
      );
    }

    const bindingId = inserted.id;
    if (facePhoto) {
      const { photoId, consenter } = facePhoto;
      await addFacePhoto(transaction, userId, { bindingId, photoId, consenter });
    }

    const binding = await requireLockedBinding(transaction, { ...applicant, bindingId });
    const reviewerUserIds = await listStaffUserIds(database, compound.id, ['customerService']);
    await notifyUsers(transaction, reviewerUserIds, buildApplicationSubmitted(binding));
    await publishBindingChanged(transaction, binding);
    return inserted;
  });
}
