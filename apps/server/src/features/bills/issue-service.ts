import type { BillBatch, BillBatchPreview } from '@homeward/contracts/bills';
import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';
import { ApiError } from '../../http/api-error';
import type { Actor } from '../../http/authorization';
import { recordAuditEntry } from '../audit-log/service';
import { createOnce } from '../submissions/service';
import { announceBills, type BillContext } from './announcements';
import { type Charge, insertCharges, listResidenceGroups } from './charge-repository';
import { lockLedger } from './repository';
import { calculateFeeMinor } from './rules';

export async function planBatch(
  { database }: Context<'database'>,
  compoundId: string,
  batch: BillBatch,
): Promise<{ charges: Charge[]; preview: BillBatchPreview }> {
  const { item, period, dueDate, target, pricing } = batch;
  const groups = await listResidenceGroups(database, compoundId, batch);
  if (groups.length === 0)
    throw new ApiError('residenceUnknown', `No residence matches ${JSON.stringify(target)}`);

  const charges: Charge[] = [];
  const preview = { billCount: 0, totalMinor: 0, alreadyBilledCount: 0, missingAreaCount: 0 };
  for (const { floorAreaHundredths, isBilled, residenceIds } of groups) {
    const amountMinor = calculateFeeMinor(pricing, floorAreaHundredths);
    if (isBilled) {
      preview.alreadyBilledCount += residenceIds.length;
    } else if (amountMinor === null) {
      preview.missingAreaCount += residenceIds.length;
    } else {
      preview.billCount += residenceIds.length;
      preview.totalMinor += residenceIds.length * amountMinor;
      for (const residenceId of residenceIds)
        charges.push({ residenceId, item, period, amountMinor, dueDate });
    }
  }
  return { charges, preview };
}

export function issueBatch(
  context: BillContext,
  staff: Actor,
  batch: BillBatch & { requestId: string },
): Promise<{ id: string }> {
  const { compoundId } = staff;

  return createOnce(context, staff, batch, async (transaction, batchId) => {
    const { database, clock } = transaction;
    await lockLedger(database, compoundId);
    const { charges, preview } = await planBatch(transaction, compoundId, batch);
    if (charges.length === 0)
      throw new ApiError(
        'nothingToIssue',
        `Every residence is skipped: ${JSON.stringify(preview)}`,
      );

    const origin = { compoundId, batchId, issuedAt: clock.now() };
    const billIds: string[] = [];
    for (const chargeBatch of splitIntoBatches(charges))
      billIds.push(...(await insertCharges(database, origin, chargeBatch)));

    await announceBills(transaction, compoundId, billIds, 'billIssued');
    await recordAuditEntry(transaction, staff, {
      action: 'billsIssued',
      subjectId: batchId,
      details: preview,
    });
  });
}
