import type { BillPricing } from '@homeward/contracts/bills';
import { amountMinorSchema, MAX_AMOUNT_MINOR } from '@homeward/contracts/money';
import { ApiError } from '../../http/api-error';
import type { LockedBill } from './repository';

/**
 * Returns null when pricing by area lacks the floor area. Floor area × rate × months is rounded
 * once, half up, to the fen.
 */
export function calculateFeeMinor(
  pricing: BillPricing,
  floorAreaHundredths: number | null,
): number | null {
  if (pricing.kind === 'fixed') return pricing.amountMinor;
  if (floorAreaHundredths === null) return null;

  const feeHundredths =
    BigInt(floorAreaHundredths) * BigInt(pricing.rateMinor * pricing.monthCount);
  const feeMinor = Number((feeHundredths + 50n) / 100n);
  if (amountMinorSchema.safeParse(feeMinor).success) return feeMinor;
  throw new ApiError(
    'feeOutOfRange',
    `A fee must be between 1 and ${MAX_AMOUNT_MINOR} fen, calculated ${feeMinor}`,
  );
}

export function requireOpenBill({ id, status, dueMinor }: LockedBill): void {
  if (dueMinor === 0) throw new ApiError('billClosed', `Bill ${id} has status ${status}`);
}
