import type { CollectionReport } from '@homeward/contracts/finance';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { selectLocalDate, IS_BILL_OPEN, isBillOverdue, sumAmounts } from '../bills/columns';

/** Covers the property bills that are open, or whose due date is at most a year in the past. */
export async function listBuildingTotals(
  database: Database,
  compoundId: string,
  now: Date,
): Promise<CollectionReport['buildings']> {
  const { rows } = await sql<CollectionReport['buildings'][number]>`
    with residence_totals as (
      select residence_id, sum(amount_minor) as billed_minor, sum(paid_minor) as paid_minor,
        sum(due_minor) filter (where ${isBillOverdue(compoundId, now)}) as overdue_minor
      from bills
      where compound_id = ${compoundId} and status <> 'void'
        and (${IS_BILL_OPEN} or due_date >= ${selectLocalDate(compoundId, now)} - 365)
      group by residence_id
    )
    select buildings.id, buildings.name,
      ${sumAmounts('billedMinor')} as billed_minor,
      ${sumAmounts('paidMinor')} as paid_minor,
      ${sumAmounts('overdueMinor')} as overdue_minor,
      count(overdue_minor)::integer as overdue_residence_count
    from residence_totals
    join residences on residences.id = residence_id
    join units on units.id = unit_id
    join buildings on buildings.id = building_id
    group by buildings.id
    order by buildings.name
  `.execute(database);
  return rows;
}
