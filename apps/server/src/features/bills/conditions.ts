import type { BillFilter } from '@homeward/contracts/bills';
import { type Address, normalizeRoomNumber, parseAddress } from '@homeward/contracts/compounds';
import { type RawBuilder, sql } from 'kysely';
import { findTransferReferences } from '../../crypto/transfer-references';
import { toContainsPattern } from '../../database/expressions';
import type { Actor } from '../../http/authorization';
import { selectResidenceId } from '../compounds/columns';
import { IS_BILL_OPEN, isBillOverdue } from './columns';

type Condition = RawBuilder<boolean>;

/** Payments from before a resident's approval belong to the previous household. */
function selectApprovalTime({ bindingId }: Actor): RawBuilder<Date> {
  return sql`(select coalesce(reviewed_at, created_at) from bindings where id = ${bindingId})`;
}

/** A staff viewer has passed a route's `finance` policy, and sees every bill of the compound. */
export function isBillVisible(viewer: Actor): Condition {
  if (viewer.role === 'staff') return sql`true`;
  const isOwnOrder = sql<boolean>`bills.buyer_binding_id = ${viewer.bindingId}`;
  if (!viewer.canPay) return isOwnOrder;
  return sql`(${isOwnOrder} or (
    bills.residence_id = ${viewer.residenceId}
    and (${IS_BILL_OPEN} or bills.closed_at >= ${selectApprovalTime(viewer)})
  ))`;
}

/** For the table `receipts`, among those of visible bills. */
export function isReceiptVisible(viewer: Actor): Condition {
  return viewer.role === 'staff'
    ? sql`true`
    : sql`receipts.created_at >= ${selectApprovalTime(viewer)}`;
}

export function matchesFilter(filter: BillFilter, compoundId: string, now: Date): Condition {
  switch (filter) {
    case 'unpaid':
      return IS_BILL_OPEN;
    case 'overdue':
      return isBillOverdue(compoundId, now);
    case 'paid':
      // Includes a bill that was refunded and voided, whose receipt stays on record.
      return sql`(bills.status = 'paid' or (
        bills.status = 'void' and (select count(*) from receipts where bill_id = bills.id) > 0
      ))`;
    case 'all':
      return sql`true`;
  }
}

export function hasPaymentRef(paymentRefs: string[]): Condition {
  return sql`bills.id in (select bill_id from payments where payment_ref = any(${paymentRefs}))`;
}

export function hasAddress(compoundId: string, address: Address): Condition {
  return sql`bills.residence_id = ${selectResidenceId(compoundId, address)}`;
}

export function matchesSearch(search: string, compoundId: string): Condition {
  const paymentRefs = findTransferReferences(search);
  if (paymentRefs.length > 0) return hasPaymentRef(paymentRefs);

  const address = parseAddress(search);
  if (address) return hasAddress(compoundId, address);

  return sql`(bills.item ilike ${toContainsPattern(search)} or bills.residence_id in (
    select id from residences
    where compound_id = ${compoundId} and room_number = ${normalizeRoomNumber(search)}
  ))`;
}
