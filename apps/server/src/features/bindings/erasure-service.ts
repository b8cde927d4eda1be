import { ApiError } from '../../http/api-error';
import type { ErasedAccount } from '../accounts/erased-account';
import { deleteFacePhoto } from '../faces/service';
import { findActorByBinding } from './actor-service';
import { deleteBindingRows, lockFellowAdmins } from './erasure-repository';
import { type BindingContext, leaveBinding } from './service';

/** The lock makes one of the last two admins fail when both leave at once. */
export async function requireOtherAdmins(
  transaction: BindingContext,
  userId: string,
): Promise<void> {
  const admins = await lockFellowAdmins(transaction.database, userId);
  const otherAdmins = admins.filter((admin) => admin.userId !== userId);
  for (const { compoundId } of admins) {
    if (!otherAdmins.some((admin) => admin.compoundId === compoundId)) {
      throw new ApiError(
        'lastAdminAccount',
        `The caller is the last admin of compound ${compoundId}`,
      );
    }
  }
}

/** Also suspends the linked members and deletes the face photos. */
export async function eraseBindings(
  transaction: BindingContext,
  { userId, bindingIds }: ErasedAccount,
): Promise<void> {
  for (const bindingId of bindingIds) {
    const actor = await findActorByBinding(transaction, userId, bindingId);
    if (actor && actor.role !== 'staff') await leaveBinding(transaction, actor);
    else await deleteFacePhoto(transaction, bindingId);
  }
  await deleteBindingRows(transaction.database, bindingIds);
}
