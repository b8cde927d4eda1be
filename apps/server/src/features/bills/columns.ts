import type { addressedBillSchema, billSchema } from '@homeward/contracts/bills';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { z } from 'zod';
import type { Database } from '../../database/database';
import type { DB } from '../../database/schema.generated';
import { selectResidenceAddress, selectTimeZone } from '../compounds/columns';

// Expressions for any query that has the table `bills` in scope.

export type BillRow = z.output<typeof billSchema>;
export type AddressedBillRow = z.output<typeof addressedBillSchema>;

export const BILL_ADDRESS = selectResidenceAddress(sql`coalesce(
  bills.residence_id, (select residence_id from bindings where id = bills.buyer_binding_id)
)`);

export const IS_BILL_OPEN = sql<boolean>`bills.closed_at is null`;
export const IS_VOIDABLE = sql<boolean>`closed_at is null and paid_minor = 0`;

/** As a `float8`, which is exact up to 2^53, because pg returns a `bigint` as a string. */
export function sumAmounts(column: string, condition = sql<boolean>`true`): RawBuilder<number> {
  return sql`coalesce(sum(${sql.ref(column)}) filter (where ${condition}), 0)::float8`;
}

export function selectLocalDate(compoundId: string, time: Date): RawBuilder<string> {
  return sql`(select (${time}::timestamptz at time zone ${selectTimeZone(compoundId)})::date)`;
}

export function isBillOverdue(compoundId: string, now: Date): RawBuilder<boolean> {
  return sql`(${IS_BILL_OPEN} and bills.due_date < ${selectLocalDate(compoundId, now)})`;
}

export function isBillInBuilding(buildingId: string): RawBuilder<boolean> {
  return sql`bills.residence_id in (
    select residences.id from residences join units on units.id = unit_id
    where building_id = ${buildingId}
  )`;
}

export function selectBills(
  database: Database,
  compoundId: string,
  now: Date,
): SelectQueryBuilder<DB, 'bills', BillRow> {
  return database
    .selectFrom('bills')
    .select([
      'bills.id',
      'bills.item',
      'bills.period',
      'bills.amountMinor',
      'bills.dueMinor',
      'bills.currency',
      'bills.dueDate',
      'bills.status',
      'bills.closedAt',
      sql<number>`case when ${IS_BILL_OPEN}
        then greatest(0, ${selectLocalDate(compoundId, now)} - bills.due_date) else 0
      end`.as('overdueDayCount'),
    ])
    .where('bills.compoundId', '=', compoundId);
}
