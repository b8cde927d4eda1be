import type {
  billDetailSchema,
  BillQuery,
  BillSummary,
  StaffBillDetail,
} from '@homeward/contracts/bills';
import type { Page } from '@homeward/contracts/common';
import type { VoidRecord } from '@homeward/contracts/ledger';
import type { BankAccount } from '@homeward/contracts/payments';
import { sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { Actor } from '../../http/authorization';
import {
  type AddressedBillRow,
  BILL_ADDRESS,
  type BillRow,
  IS_BILL_OPEN,
  IS_VOIDABLE,
  isBillInBuilding,
  isBillOverdue,
  selectBills,
  sumAmounts,
} from './columns';
import { isBillVisible, matchesFilter, matchesSearch } from './conditions';

interface PaymentJson {
  id: string;
  paymentRef: string;
  acceptsTransfer: boolean;
  createdAt: string;
}

type BillDetailRow = Omit<
  z.output<typeof billDetailSchema>,
  'hasBankAccount' | 'payment' | 'receipts'
> & { bankAccount: BankAccount | null; payment: PaymentJson | null };

export function listOwnBills(
  database: Database,
  resident: Actor,
  { filter, ...pageQuery }: BillQuery,
  now: Date,
): Promise<Page<BillRow>> {
  const query = selectBills(database, resident.compoundId, now)
    .where(isBillVisible(resident))
    .where(matchesFilter(filter, resident.compoundId, now));
  return fetchPage(query, 'bills.id', pageQuery);
}

export function listCompoundBills(
  database: Database,
  compoundId: string,
  { filter, buildingId, residenceId, search, ...pageQuery }: BillQuery,
  now: Date,
): Promise<Page<AddressedBillRow>> {
  let query = selectBills(database, compoundId, now)
    .select(BILL_ADDRESS.as('address'))
    .where(matchesFilter(filter, compoundId, now));
  if (buildingId) query = query.where(isBillInBuilding(buildingId));
  if (residenceId) query = query.where('bills.residenceId', '=', residenceId);
  if (search) query = query.where(matchesSearch(search, compoundId));
  return fetchPage(query, 'bills.id', pageQuery);
}

export function findBillRow(
  database: Database,
  compoundId: string,
  billId: string,
  now: Date,
): Promise<BillRow | undefined> {
  return selectBills(database, compoundId, now).where('id', '=', billId).executeTakeFirst();
}

export function findBillDetailRow(
  database: Database,
  viewer: Actor,
  billId: string,
  now: Date,
): Promise<BillDetailRow | undefined> {
  return selectBills(database, viewer.compoundId, now)
    .innerJoin('compounds', 'compounds.id', 'bills.compoundId')
    .leftJoin('orders', 'orders.billId', 'bills.id')
    .select([
      'issuedAt',
      'bankAccount',
      'orders.id as orderId',
      BILL_ADDRESS.as('address'),
      sql<PaymentJson | null>`(
        select json_build_object(
          'id', id, 'paymentRef', payment_ref, 'acceptsTransfer', accepts_transfer, 'createdAt', created_at
        )
        from payments where bill_id = bills.id and status = 'processing'
      )`.as('payment'),
      sql<VoidRecord | null>`(
        select json_build_object('cause', cause, 'reason', reason) from bill_voids where bill_id = bills.id
      )`.as('voidRecord'),
    ])
    .where('bills.id', '=', billId)
    .where(isBillVisible(viewer))
    .executeTakeFirst();
}

export function getStaffFields(
  database: Database,
  billId: string,
): Promise<Pick<StaffBillDetail, 'voidableSiblingCount' | 'owners'>> {
  return database
    .selectFrom('bills')
    .select([
      sql<number>`(
        select ${ROW_COUNT} from bills as siblings where batch_id = bills.batch_id and ${IS_VOIDABLE}
      ) - (batch_id is not null and ${IS_VOIDABLE})::integer`.as('voidableSiblingCount'),
      sql<StaffBillDetail['owners']>`array(
        select json_build_object('name', name, 'phoneNumber', phone_number)
        from roster_owners where residence_id = bills.residence_id order by name
      )`.as('owners'),
    ])
    .where('id', '=', billId)
    .executeTakeFirstOrThrow();
}

export function getDueTotals(
  database: Database,
  resident: Actor,
  now: Date,
): Promise<Omit<BillSummary, 'paidByMonth'>> {
  const isOverdue = isBillOverdue(resident.compoundId, now);
  return database
    .selectFrom('bills')
    .select([
      sumAmounts('dueMinor').as('dueMinor'),
      ROW_COUNT.as('billCount'),
      sql<number>`(count(*) filter (where ${isOverdue}))::integer`.as('overdueCount'),
      sql<string | null>`min(due_date)`.as('earliestDueDate'),
    ])
    .where(isBillVisible(resident))
    .where(IS_BILL_OPEN)
    .executeTakeFirstOrThrow();
}
