import type { PasswordCredential } from '@homeward/contracts/access';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { listStaffUserIds } from '../bindings/actor-repository';
import { notifyUsers } from '../notifications/service';
import { deleteFailure, recordAttempt } from './attempt-repository';
import { buildPasswordEntrySuspended } from './messages';
import type { PasswordHolder } from './repository';
import { addFailure, isPasswordEntrySuspended } from './rules';
import { hashPassword } from './service';

interface Keypad {
  door: { compoundId: string; name: string };
  requesterId: string;
}

/** During a suspension, a right and a wrong password give the same result. */
export async function verifyPassword(
  context: Context<'database' | 'clock' | 'keyring' | 'realtimeBus'>,
  { door, requesterId }: Keypad,
  { unitId, roomNumber, password }: PasswordCredential,
): Promise<PasswordHolder | 'wrong' | 'suspended'> {
  const { database } = context;
  const { compoundId } = door;
  const now = context.clock.now();
  const keyedHash = hashPassword(context, password);
  const attempt = await recordAttempt(database, {
    compoundId,
    unitId,
    roomNumber,
    requesterId,
    keyedHash,
    now,
  });

  if (isPasswordEntrySuspended(attempt, now)) {
    // Otherwise further guesses would extend the suspension.
    if (attempt.failureId) await deleteFailure(database, attempt.failureId);
    return 'suspended';
  }
  if (attempt.bindingId) return { bindingId: attempt.bindingId };
  if (attempt.passId) return { passId: attempt.passId };

  if (isPasswordEntrySuspended(addFailure(attempt, now), now)) {
    const guardUserIds = await listStaffUserIds(database, compoundId, ['guard']);
    await runTransaction(context, (transaction) =>
      notifyUsers(transaction, guardUserIds, buildPasswordEntrySuspended(door, roomNumber)),
    );
  }
  return 'wrong';
}
