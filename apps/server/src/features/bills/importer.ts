import { randomUUID } from 'node:crypto';
import { type Address, formatShortAddress, normalizeAddress } from '@homeward/contracts/compounds';
import type { ImportedRow, ImportProblem } from '@homeward/contracts/imports';
import { formatDecimalAmount } from '@homeward/contracts/money';
import type { Database } from '../../database/database';
import { OMITTED_UNIT_NAME } from '../../spreadsheets/formats/address-columns';
import type { BillValues } from '../../spreadsheets/formats/bills';
import type { Table, TableRecord } from '../../spreadsheets/read-table';
import { findCompoundDetail } from '../compounds/repository';
import type { Importer, ImportResult } from '../imports/importer';
import { announceBills } from './announcements';
import { type Charge, type ChargeLookup, insertCharges, lookUpCharges } from './charge-repository';
import { lockLedger } from './repository';

type BillRecord = TableRecord<BillValues>;

function getUnitKey({ buildingName, unitName }: Address): string {
  return `${buildingName}-${unitName}`;
}

async function loadUnitIdsByKey(
  database: Database,
  compoundId: string,
): Promise<Map<string, string>> {
  const compound = await findCompoundDetail(database, compoundId);
  const unitIds = new Map<string, string>();
  for (const { name: buildingName, units } of compound?.buildings ?? []) {
    for (const { id, name: unitName } of units) {
      const address = normalizeAddress({ buildingName, unitName, roomNumber: '' });
      unitIds.set(getUnitKey(address), id);
      if (units.length === 1)
        unitIds.set(getUnitKey({ ...address, unitName: OMITTED_UNIT_NAME }), id);
    }
  }
  return unitIds;
}

function findProblem(
  { rowNumber, address, amountMinor, dueDate }: BillRecord,
  { residenceId, issuedBill, isDuplicate }: ChargeLookup & { isDuplicate: boolean },
  columnNames: Table<BillValues>['columnNames'],
): ImportProblem | null {
  const addressCell = {
    rowNumber,
    columnName: columnNames.room,
    value: formatShortAddress(address),
  };
  if (!residenceId) return { ...addressCell, cause: 'unknownResidence' };
  if (isDuplicate) return { ...addressCell, cause: 'duplicateRow' };

  const conflict = { rowNumber, cause: 'conflictingBill' } as const;
  if (issuedBill && issuedBill.amountMinor !== amountMinor)
    return { ...conflict, columnName: columnNames.amount, value: formatDecimalAmount(amountMinor) };
  if (issuedBill && issuedBill.dueDate !== dueDate)
    return { ...conflict, columnName: columnNames.dueDate, value: dueDate };
  return null;
}

function describeRow(record: BillRecord, { issuedBill }: ChargeLookup): ImportedRow {
  const { rowNumber, address, item, period, amountMinor } = record;
  return {
    rowNumber,
    outcome: issuedBill ? 'unchanged' : 'added',
    title: formatShortAddress(address),
    description: `${item} · ${period}`,
    amountMinor,
  };
}

export const billImporter: Importer<'bills'> = {
  kind: 'bills',
  requiredRole: 'finance',
  auditAction: 'billsImported',

  async importTable(transaction, { compoundId }, { batches, columnNames }) {
    const { database, clock } = transaction;
    await lockLedger(database, compoundId);
    const unitIds = await loadUnitIdsByKey(database, compoundId);
    const origin = { compoundId, batchId: randomUUID(), issuedAt: clock.now() };
    const result: ImportResult = { rows: [], problems: [] };
    const billIds: string[] = [];
    const chargeKeys = new Set<string>();

    for (const records of batches) {
      const lookups = await lookUpCharges(
        database,
        records.map(({ address, item, period }) => ({
          unitId: unitIds.get(getUnitKey(address)),
          roomNumber: address.roomNumber,
          item,
          period,
        })),
      );

      const charges: Charge[] = [];
      for (const [index, record] of records.entries()) {
        const lookup = lookups[index] ?? { residenceId: null, issuedBill: null };
        const chargeKey = [lookup.residenceId, record.item, record.period].join('\n');
        const isDuplicate = chargeKeys.has(chargeKey);
        chargeKeys.add(chargeKey);
        const problem = findProblem(record, { ...lookup, isDuplicate }, columnNames);
        if (problem) {
          result.problems.push(problem);
          continue;
        }
        result.rows.push(describeRow(record, lookup));
        const { item, period, amountMinor, dueDate } = record;
        if (lookup.residenceId && !lookup.issuedBill)
          charges.push({ residenceId: lookup.residenceId, item, period, amountMinor, dueDate });
      }
      billIds.push(...(await insertCharges(database, origin, charges)));
    }

    await announceBills(transaction, compoundId, billIds, 'billIssued');
    return result;
  },
};
