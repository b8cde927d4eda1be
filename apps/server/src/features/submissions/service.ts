import { createHash } from 'node:crypto';
import type { Context } from '../../context';
import { runTransaction } from '../../database/transaction';
import { ApiError } from '../../http/api-error';
import { getSubmission, insertSubmission } from './repository';

/**
 * Calls `createRecord` in a transaction with a new ID, once per user and `requestId`. A repeated
 * request returns the same ID. One with a different body is refused, so no edit is dropped silently.
 */
export function createOnce<Transaction extends Context<'database' | 'clock' | 'realtimeBus'>>(
  context: Transaction,
  { userId }: { userId: string },
  body: { requestId: string },
  createRecord: (transaction: Transaction, recordId: string) => Promise<void>,
): Promise<{ id: string }> {
  const key = { userId, requestId: body.requestId };
  const bodyHash = createHash('sha256').update(JSON.stringify(body)).digest();

  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    const inserted = await insertSubmission(database, { ...key, bodyHash, createdAt: clock.now() });
    if (inserted) {
      await createRecord(transaction, inserted.recordId);
      return { id: inserted.recordId };
    }

    const earlier = await getSubmission(database, key);
    if (earlier.bodyHash.equals(bodyHash)) return { id: earlier.recordId };
    throw new ApiError(
      'alreadySubmitted',
      `requestId ${body.requestId} created ${earlier.recordId} from a different body`,
    );
  });
}
