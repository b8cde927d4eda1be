import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { formatShortAddress } from '@homeward/contracts/compounds';
import type { ImportedRow } from '@homeward/contracts/imports';
import { splitIntoBatches } from '../../batches';
import type { Database } from '../../database/database';
import { lockCompound } from '../compounds/repository';
import type { Importer, ImportResult } from '../imports/importer';
import { getRoomKey, lookUpResidences, upsertResidences } from './import-repository';
import {
  applyStoredValues,
  deferRecordsWithoutUnit,
  describeRows,
  hasSameValues,
  mergeRecord,
  type RosterEntry,
} from './import-rules';
import { insertOwners, replaceOwners } from './owner-repository';
import { publishRosterChanged } from './roster-change';
import { createUnitResolver } from './unit-resolver';

async function saveEntries(
  database: Database,
  compoundId: string,
  entries: RosterEntry[],
): Promise<ImportedRow[]> {
  const storedResidences = await lookUpResidences(database, entries);
  const added: RosterEntry[] = [];
  const updated: RosterEntry[] = [];
  const unchanged: RosterEntry[] = [];

  for (const entry of entries) {
    const stored = storedResidences.get(getRoomKey(entry));
    const completeEntry = stored ? applyStoredValues(entry, stored) : entry;
    if (!stored) added.push(completeEntry);
    else if (hasSameValues(completeEntry, stored)) unchanged.push(completeEntry);
    else updated.push(completeEntry);
  }

  await insertOwners(database, await upsertResidences(database, compoundId, added));
  await replaceOwners(database, await upsertResidences(database, compoundId, updated));
  return [
    ...added.flatMap((entry) => describeRows(entry, 'added')),
    ...updated.flatMap((entry) => describeRows(entry, 'updated')),
    ...unchanged.flatMap((entry) => describeRows(entry, 'unchanged')),
  ];
}

export const rosterImporter: Importer<'roster'> = {
  kind: 'roster',
  requiredRole: 'admin',
  auditAction: 'rosterImported',

  async importTable(transaction, { compoundId }, { batches, columnNames }) {
    const { database } = transaction;
    await lockCompound(database, compoundId);
    const resolveUnitId = await createUnitResolver(database, compoundId);
    const result: ImportResult = { rows: [], problems: [] };

    // A residence's rows can be anywhere in the file, so all are merged before any is saved.
    const entries = new Map<string, RosterEntry>();
    for (const records of deferRecordsWithoutUnit(batches)) {
      for (const record of records) {
        const { address, rowNumber } = record;
        const unitId = await resolveUnitId(address);
        if (!unitId) {
          const cell = {
            rowNumber,
            columnName: columnNames.room,
            value: formatShortAddress(address),
          };
          result.problems.push({ ...cell, cause: 'invalidAddress' });
          continue;
        }
        const room = { unitId, roomNumber: address.roomNumber };
        const key = getRoomKey(room);
        const entry = entries.get(key) ?? {
          ...room,
          floorAreaHundredths: null,
          owners: [],
          records: [],
        };
        entries.set(key, entry);
        const problem = mergeRecord(entry, record, columnNames);
        if (problem) result.problems.push(problem);
      }
      await yieldToEventLoop();
    }

    for (const batch of splitIntoBatches([...entries.values()]))
      result.rows = result.rows.concat(await saveEntries(database, compoundId, batch));
    result.rows.sort((first, second) => first.rowNumber - second.rowNumber);
    await publishRosterChanged(transaction, compoundId);
    return result;
  },
};
