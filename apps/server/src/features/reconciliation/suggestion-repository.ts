import type { MatchKind } from '@homeward/contracts/reconciliation';
import { type RawBuilder, sql } from 'kysely';
import { findTransferReferences } from '../../crypto/transfer-references';
import type { Database } from '../../database/database';
import { type AddressedBillRow, BILL_ADDRESS, IS_BILL_OPEN, selectBills } from '../bills/columns';
import { hasAddress, hasPaymentRef } from '../bills/conditions';
import type { CreditRow } from './repository';
import { findAddressInMemo } from './rules';

const MAX_BILLS_PER_KIND = 5;

/** Returns null when the credit has no evidence of this kind. */
function buildCondition(
  compoundId: string,
  { referencedBill, memo, payerName, unappliedMinor }: CreditRow,
  matchKind: MatchKind,
): RawBuilder<boolean> | null {
  switch (matchKind) {
    case 'reference':
      return (
        referencedBill &&
        sql`(bills.id = ${referencedBill.id} or ${hasPaymentRef(findTransferReferences(memo))})`
      );
    case 'residence':
      return referencedBill && sql`bills.residence_id = ${referencedBill.residenceId}`;
    case 'address': {
      const address = findAddressInMemo(memo);
      return address && hasAddress(compoundId, address);
    }
    case 'payerName':
      return sql`bills.residence_id in (
        select residence_id from roster_owners where name = ${payerName}
        union
        select residence_id from bindings join users on users.id = user_id
        where compound_id = ${compoundId} and status = 'active' and display_name = ${payerName}
      )`;
    case 'amount':
      return sql`bills.due_minor = ${unappliedMinor}`;
  }
}

/** Returns open bills: first those of the credit's amount, and those that wait for a payment. */
export async function listMatchingBills(
  database: Database,
  {
    compoundId,
    credit,
    matchKind,
  }: { compoundId: string; credit: CreditRow; matchKind: MatchKind },
  now: Date,
): Promise<AddressedBillRow[]> {
  const condition = buildCondition(compoundId, credit, matchKind);
  if (!condition) return [];
  return selectBills(database, compoundId, now)
    .select(BILL_ADDRESS.as('address'))
    .where(IS_BILL_OPEN)
    .where(condition)
    .orderBy(sql`due_minor = ${credit.unappliedMinor}`, 'desc')
    .orderBy(sql`status = 'processing'`, 'desc')
    .orderBy('dueDate')
    .limit(MAX_BILLS_PER_KIND)
    .execute();
}
