import type { ReminderResult, ReminderScope } from '@homeward/contracts/bills';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';
import { isBindingActive } from '../bindings/active-condition';
import { IS_BILL_OPEN, isBillInBuilding, isBillOverdue } from './columns';

/** For the tables `bindings` and `bills`. */
function isResidencePayer(now: Date): RawBuilder<boolean> {
  return sql`bindings.residence_id = bills.residence_id and bindings.can_pay
    and ${isBindingActive('bindings', now)}`;
}

/** Returns each user who can pay one of the bills. */
export async function listPayerUserIds(
  database: Database,
  billIds: string[],
  now: Date,
): Promise<string[]> {
  const { rows } = await sql<{ userId: string }>`
    with bills as (select residence_id, buyer_binding_id from bills where id = ${anyId(billIds)})
    select user_id from bills join bindings on ${isResidencePayer(now)}
    union
    select user_id from bills join bindings on bindings.id = buyer_binding_id
  `.execute(database);
  return rows.map((payer) => payer.userId);
}

/** Marks the property bills in scope that have a payer and no reminder after `cutoff`. */
export async function markReminded(
  database: Database,
  { compoundId, billId, buildingId }: ReminderScope & { compoundId: string },
  { now, cutoff }: { now: Date; cutoff: Date },
): Promise<ReminderResult & { billIds: string[] }> {
  const {
    rows: [result],
  } = await sql<ReminderResult & { billIds: string[] }>`
    with candidates as (
      select id, residence_id, exists (select from bindings where ${isResidencePayer(now)}) as has_payer
      from bills
      where compound_id = ${compoundId}
        and ${billId ? sql`id = ${billId} and ${IS_BILL_OPEN}` : isBillOverdue(compoundId, now)}
        and ${buildingId ? isBillInBuilding(buildingId) : sql`true`}
    ), reminded as (
      update bills set reminded_at = ${now}
      where id in (select id from candidates where has_payer) and coalesce(reminded_at <= ${cutoff}, true)
      returning id, residence_id
    )
    select coalesce(json_agg(id), '[]') as bill_ids,
      count(distinct residence_id)::integer as reminded_count,
      (select count(distinct residence_id)::integer from candidates where not has_payer) as unreachable_count
    from reminded
  `.execute(database);
  if (!result) throw new Error('An aggregate query returned no row');
  return result;
}
