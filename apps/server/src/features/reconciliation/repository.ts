import type { BillStatus } from '@homeward/contracts/bills';
import type { Page } from '@homeward/contracts/common';
import type { Credit, CreditQuery } from '@homeward/contracts/reconciliation';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { ROW_COUNT } from '../../database/expressions';
import { fetchPage } from '../../database/pagination';
import type { DB } from '../../database/schema.generated';

const IS_IN_REVIEW = sql<boolean>`unapplied_minor > 0`;

export interface CreditRow extends Omit<Credit, 'reviewReason'> {
  referencedBill: {
    id: string;
    residenceId: string | null;
    status: BillStatus;
    dueMinor: number;
  } | null;
}

function selectCredits(
  database: Database,
  compoundId: string,
): SelectQueryBuilder<DB, 'credits', CreditRow> {
  return database
    .selectFrom('credits')
    .select(['id', 'method', 'amountMinor', 'unappliedMinor', 'receivedDate'])
    .select(['payerName', 'memo', 'isArchived'])
    .select(
      sql<CreditRow['referencedBill']>`(
        select json_build_object('id', id, 'residenceId', residence_id, 'status', status, 'dueMinor', due_minor)
        from bills where bills.id = referenced_bill_id
      )`.as('referencedBill'),
    )
    .where('compoundId', '=', compoundId);
}

export function listCreditsInReview(
  database: Database,
  compoundId: string,
  { filter, ...pageQuery }: CreditQuery,
): Promise<Page<CreditRow>> {
  const query = selectCredits(database, compoundId)
    .where(IS_IN_REVIEW)
    .where('isArchived', '=', filter === 'archived');
  return fetchPage(query, 'id', pageQuery);
}

export function countWaitingCredits(
  database: Database,
  compoundId: string,
): Promise<{ count: number }> {
  return database
    .selectFrom('credits')
    .select(ROW_COUNT.as('count'))
    .where((eb) => eb.and({ compoundId, isArchived: false }))
    .where(IS_IN_REVIEW)
    .executeTakeFirstOrThrow();
}

export function findCredit(
  database: Database,
  compoundId: string,
  creditId: string,
): Promise<CreditRow | undefined> {
  return selectCredits(database, compoundId).where('id', '=', creditId).executeTakeFirst();
}

export async function getCreditAmount(
  database: Database,
  key: { compoundId: string; idempotencyKey: string },
): Promise<number> {
  const { amountMinor } = await database
    .selectFrom('credits')
    .select('amountMinor')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  return amountMinor;
}
