// Writes money records without the notifications that the services send.
import { randomUUID } from 'node:crypto';
import type { ServerContext } from '@homeward/server/context';
import { type Charge, insertCharges } from '@homeward/server/features/bills/charge-repository';
import { allocateCredits } from '@homeward/server/features/ledger/allocation-service';
import { insertCredits } from '@homeward/server/features/ledger/repository';

export interface SeededBill {
  id: string;
  amountMinor: number;
}

export async function issueCharges(
  { database }: ServerContext,
  compoundId: string,
  charges: Charge[],
  issuedAt: Date,
): Promise<(Charge & SeededBill)[]> {
  const ids = await insertCharges(
    database,
    { compoundId, batchId: randomUUID(), issuedAt },
    charges,
  );
  return charges.map((charge, index) => ({ ...charge, id: ids[index] ?? '' }));
}

export async function payInFull(
  context: ServerContext,
  compoundId: string,
  bills: SeededBill[],
  paidAt: Date,
): Promise<void> {
  const credits = await insertCredits(
    context.database,
    compoundId,
    bills.map(({ id, amountMinor }) => ({ idempotencyKey: id, method: 'transfer', amountMinor })),
    paidAt,
  );
  const creditIds = new Map(credits.map(({ id, idempotencyKey }) => [idempotencyKey, id]));
  await allocateCredits(
    { ...context, clock: { now: () => paidAt } },
    compoundId,
    bills.map(({ id, amountMinor }) => ({
      billId: id,
      creditId: creditIds.get(id) ?? '',
      amountMinor,
    })),
  );
}
