import type { BillBatch, BillTarget } from '@homeward/contracts/bills';
import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import { anyId } from '../../database/expressions';

/** What a residence is billed for. It has at most one live bill per item and period. */
export interface Charge {
  residenceId: string;
  item: string;
  period: string;
  amountMinor: number;
  dueDate: string;
}

export interface ResidenceGroup {
  floorAreaHundredths: number | null;
  isBilled: boolean;
  residenceIds: string[];
}

export interface ChargeLookup {
  residenceId: string | null;
  issuedBill: Pick<Charge, 'amountMinor' | 'dueDate'> | null;
}

type Text = string | Expression<unknown>;

function hashCharge(item: Text, period: Text): RawBuilder<Buffer> {
  return sql`sha256(convert_to(${item} || chr(10) || ${period}, 'UTF8'))`;
}

/** For the tables `bills` and `residences`. */
function isLiveBillFor(item: Text, period: Text): RawBuilder<boolean> {
  return sql`bills.residence_id = residences.id and bills.status <> 'void'
    and bills.charge_hash = ${hashCharge(item, period)}`;
}

function isTargeted(target: BillTarget): RawBuilder<boolean> {
  switch (target.kind) {
    case 'compound':
      return sql`true`;
    case 'buildings':
      return sql`unit_id in (select id from units where building_id = ${anyId(target.buildingIds)})`;
    case 'residence':
      return sql`unit_id = ${target.unitId} and room_number = ${target.roomNumber}`;
  }
}

/** Groups the targeted residences that get the same amount, which keeps the result small. */
export async function listResidenceGroups(
  database: Database,
  compoundId: string,
  { item, period, target }: BillBatch,
): Promise<ResidenceGroup[]> {
  const { rows } = await sql<ResidenceGroup>`
    select floor_area_hundredths, bills.id is not null as is_billed,
      json_agg(residences.id) as residence_ids
    from residences left join bills on ${isLiveBillFor(item, period)}
    where residences.compound_id = ${compoundId} and ${isTargeted(target)}
    group by 1, 2
  `.execute(database);
  return rows;
}

/** Returns one lookup per charge, in the same order. */
export async function lookUpCharges(
  database: Database,
  charges: { unitId: string | undefined; roomNumber: string; item: string; period: string }[],
): Promise<ChargeLookup[]> {
  const { rows } = await sql<ChargeLookup>`
    select residences.id as residence_id, (
      select json_build_object('amountMinor', amount_minor, 'dueDate', due_date)
      from bills where ${isLiveBillFor(sql`charges.item`, sql`charges.period`)}
    ) as issued_bill
    from rows from (
      json_to_recordset(${JSON.stringify(charges)})
        as ("unitId" uuid, "roomNumber" text, item text, period text)
    ) with ordinality as charges
    left join residences on unit_id = "unitId" and room_number = "roomNumber"
    order by ordinality
  `.execute(database);
  return rows;
}

/** Returns the IDs of the new bills. */
export async function insertCharges(
  database: Database,
  { compoundId, batchId, issuedAt }: { compoundId: string; batchId: string; issuedAt: Date },
  charges: Charge[],
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    insert into bills (
      compound_id, batch_id, issued_at, residence_id, item, period, amount_minor, due_date, charge_hash
    )
    select ${compoundId}, ${batchId}, ${issuedAt}, charges.*, ${hashCharge(sql`item`, sql`period`)}
    from json_to_recordset(${JSON.stringify(charges)})
      as charges ("residenceId" uuid, item text, period text, "amountMinor" integer, "dueDate" date)
    returning id
  `.execute(database);
  return rows.map((bill) => bill.id);
}
