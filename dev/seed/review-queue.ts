import { generateTransferReference } from '@homeward/server/crypto/transfer-references';
import { updateBillStatus } from '@homeward/server/features/bills/repository';
import { insertPayment } from '@homeward/server/features/payments/repository';
import { receiveCredits } from '@homeward/server/features/reconciliation/matching-service';
import { subDays } from 'date-fns';
import type { Demo } from './demo';
import { issueCharges } from './ledger-records';
import { getDateInDays } from './people';

/** Three neighbors have started a transfer, and each has made a different mistake. */
export async function seedReviewQueue({ context, laurel, people }: Demo): Promise<void> {
  const { database, clock } = context;
  const { compoundId } = laurel;
  const createdAt = subDays(clock.now(), 3);
  const charges = people.neighbors.slice(0, 3).map(({ residenceId }) => ({
    residenceId: residenceId ?? '',
    item: '储藏室租金',
    period: `${createdAt.getFullYear()}年`,
    amountMinor: 60_000,
    dueDate: getDateInDays(20),
  }));

  const paymentRefs: string[] = [];
  for (const { id: billId, amountMinor } of await issueCharges(
    context,
    compoundId,
    charges,
    createdAt,
  )) {
    const paymentRef = generateTransferReference();
    const payment = { compoundId, billId, paymentRef, amountMinor, createdAt };
    await insertPayment(database, { ...payment, acceptsTransfer: true, checkedAt: clock.now() });
    await updateBillStatus(database, [billId], { status: 'processing' });
    paymentRefs.push(paymentRef);
  }

  const transfers = [
    { payerName: '', memo: '活期结息', amountMinor: 21_837 },
    { payerName: '杨静', memo: '储藏室', amountMinor: 60_000 },
    { payerName: '刘洋', memo: `${paymentRefs[1]} 两年一起交`, amountMinor: 120_000 },
    { payerName: '张伟', memo: `${paymentRefs[0]} 先交一半`, amountMinor: 30_000 },
  ];
  await receiveCredits(
    context,
    compoundId,
    transfers.map((transfer) => ({
      ...transfer,
      idempotencyKey: transfer.memo,
      method: 'transfer',
      receivedDate: getDateInDays(-1),
      paymentRefs: paymentRefs.filter((paymentRef) => transfer.memo.includes(paymentRef)),
    })),
  );
}
