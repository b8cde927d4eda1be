import type { CollectionReport, CollectionTotals } from '@homeward/contracts/finance';
import type { Context } from '../../context';
import type { Actor } from '../../http/authorization';
import { listMonthlyTotals } from '../bills/receipt-repository';
import { getBankAccount } from '../payments/repository';
import { listBuildingTotals } from './report-repository';

export async function getCollectionReport(
  { database, clock }: Context<'database' | 'clock'>,
  staff: Actor,
): Promise<CollectionReport> {
  const buildings = await listBuildingTotals(database, staff.compoundId, clock.now());

  function sumField(field: keyof CollectionTotals): number {
    return buildings.reduce((total, building) => total + building[field], 0);
  }

  return {
    hasBankAccount: (await getBankAccount(database, staff.compoundId)) !== null,
    totals: {
      billedMinor: sumField('billedMinor'),
      paidMinor: sumField('paidMinor'),
      overdueMinor: sumField('overdueMinor'),
      overdueResidenceCount: sumField('overdueResidenceCount'),
    },
    buildings,
    paidByMonth: await listMonthlyTotals(database, staff, clock.now()),
  };
}
