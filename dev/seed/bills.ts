import type { BillPricing } from '@homeward/contracts/bills';
import type { ServerContext } from '@homeward/server/context';
import type { Charge } from '@homeward/server/features/bills/charge-repository';
import { calculateFeeMinor } from '@homeward/server/features/bills/rules';
import type { Actor } from '@homeward/server/http/authorization';
import { endOfMonth, format, getQuarter, subHours, subMonths } from 'date-fns';
import { sql } from 'kysely';
import type { Demo } from './demo';
import { issueCharges, payInFull, type SeededBill } from './ledger-records';

const MONTH_OFFSETS = [5, 4, 3, 2, 1, 0];
const PERCENT_PAID_ON_TIME = 72;
const PERCENT_PAID_PER_LATE_MONTH = 45;

interface FeePlan {
  item: string;
  pricing: BillPricing;
  /** How many months ago each batch was issued. */
  monthOffsets: number[];
  /** Every nth residence is billed, and the demo owner's always. */
  residenceStride: number;
  /** The batch that the demo owner has not paid. */
  unpaidOffset?: number;
}

const PROPERTY_FEE: FeePlan = {
  item: '物业服务费',
  pricing: { kind: 'area', rateMinor: 300, monthCount: 3 },
  monthOffsets: [3, 0],
  residenceStride: 3,
  unpaidOffset: 0,
};

const LAUREL_FEES: FeePlan[] = [
  {
    item: '车位管理费',
    pricing: { kind: 'fixed', amountMinor: 30_000 },
    monthOffsets: [5, 4, 3, 2, 1],
    residenceStride: 13,
    unpaidOffset: 1,
  },
  {
    item: '水费',
    pricing: { kind: 'fixed', amountMinor: 18_650 },
    monthOffsets: [1],
    residenceStride: 41,
  },
  {
    item: '公摊电费',
    pricing: { kind: 'fixed', amountMinor: 12_400 },
    monthOffsets: [0],
    residenceStride: 41,
  },
  PROPERTY_FEE,
];

/** Returns 0 to 99, the same in each run. */
function getPseudoRandomPercent(index: number): number {
  return Math.floor(Math.abs(Math.sin(index + 1)) * 10_000) % 100;
}

function describePeriod({ pricing }: FeePlan, month: Date): string {
  if (pricing.kind === 'fixed') return format(month, 'yyyy-MM');
  return `${month.getFullYear()}年${'一二三四'[getQuarter(month) - 1]}季度`;
}

async function seedFees(context: ServerContext, owner: Actor, fees: FeePlan[]): Promise<void> {
  const { compoundId } = owner;
  const residences = await context.database
    .selectFrom('residences')
    .select(['id', 'floorAreaHundredths'])
    .where('compoundId', '=', compoundId)
    .orderBy('unitId')
    .orderBy('roomNumber')
    .execute();
  let lateBills: SeededBill[] = [];

  function listCharges(fee: FeePlan, month: Date): Charge[] {
    const period = describePeriod(fee, month);
    const dueDate = format(endOfMonth(month), 'yyyy-MM-dd');
    return residences
      .filter(({ id }, index) => id === owner.residenceId || index % fee.residenceStride === 0)
      .map(({ id, floorAreaHundredths }) => ({
        residenceId: id,
        item: fee.item,
        period,
        dueDate,
        amountMinor: calculateFeeMinor(fee.pricing, floorAreaHundredths) ?? 0,
      }));
  }

  for (const offset of MONTH_OFFSETS) {
    const month = subMonths(context.clock.now(), offset);
    const paidBills = lateBills.filter(
      (_, index) => getPseudoRandomPercent(index) < PERCENT_PAID_PER_LATE_MONTH,
    );
    lateBills = lateBills.filter((bill) => !paidBills.includes(bill));

    for (const fee of fees.filter(({ monthOffsets }) => monthOffsets.includes(offset))) {
      const bills = await issueCharges(
        context,
        compoundId,
        listCharges(fee, month),
        subHours(month, 120),
      );
      for (const [index, bill] of bills.entries()) {
        if (bill.residenceId !== owner.residenceId)
          (getPseudoRandomPercent(index) < PERCENT_PAID_ON_TIME ? paidBills : lateBills).push(bill);
        else if (offset !== fee.unpaidOffset) paidBills.push(bill);
      }
    }
    if (paidBills.length > 0) await payInFull(context, compoundId, paidBills, subHours(month, 52));
  }
}

export async function seedBills({ context, people }: Demo): Promise<void> {
  const { database } = context;
  await sql`
    update residences set floor_area_hundredths = (array[8950, 9680, 10960, 12830])[right(room_number, 1)::integer]
  `.execute(database);
  await sql`
    update compounds set bank_account = jsonb_build_object(
      'accountName', name || '物业服务中心',
      'bankName', '演示银行城西支行',
      'accountNumber', '000012345678' || right(property_phone_number, 4)
    )
  `.execute(database);
  // Residents see only the payments made since their approval.
  await sql`update bindings set reviewed_at = created_at where status = 'active'`.execute(database);

  await seedFees(context, people.owner, LAUREL_FEES);
  await seedFees(context, people.riversideOwner, [{ ...PROPERTY_FEE, residenceStride: 7 }]);
}
