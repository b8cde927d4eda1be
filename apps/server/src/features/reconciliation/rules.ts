import { type Address, parseAddress } from '@homeward/contracts/compounds';
import type { ReviewReason } from '@homeward/contracts/reconciliation';
import type { CreditRow } from './repository';

const MEMO_ADDRESS_PATTERN = /(?<!\d)\d{1,3} ?(?:栋|幢|号楼|座|#|-) ?\d{1,2} ?(?:单元|-) ?\d{3,4}/;

export function getReviewReason({
  amountMinor,
  unappliedMinor,
  referencedBill,
}: CreditRow): ReviewReason {
  if (unappliedMinor < amountMinor) return 'excess';
  if (!referencedBill) return 'unreferenced';
  if (referencedBill.status === 'void') return 'billVoid';
  if (amountMinor < referencedBill.dueMinor) return 'partial';
  if (referencedBill.status !== 'paid' && amountMinor > referencedBill.dueMinor) return 'excess';
  return 'duplicate';
}

export function findAddressInMemo(memo: string): Address | null {
  return parseAddress(MEMO_ADDRESS_PATTERN.exec(memo.normalize('NFKC'))?.[0] ?? '');
}
