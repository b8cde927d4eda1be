import { isDeepStrictEqual } from 'node:util';
import { formatShortAddress } from '@homeward/contracts/compounds';
import type { ImportedRow, ImportProblem, RowOutcome } from '@homeward/contracts/imports';
import {
  formatFloorArea,
  MAX_OWNER_COUNT,
  type ResidenceContent,
  type RosterOwner,
} from '@homeward/contracts/roster';
import { splitIntoBatches } from '../../batches';
import { OMITTED_UNIT_NAME } from '../../spreadsheets/formats/address-columns';
import type { RosterValues } from '../../spreadsheets/formats/roster';
import type { Table, TableRecord } from '../../spreadsheets/read-table';

type RosterRecord = TableRecord<RosterValues>;
export type ResidenceValues = Pick<ResidenceContent, 'floorAreaHundredths' | 'owners'>;

/** Everything that a file's rows say about one residence. */
export interface RosterEntry extends ResidenceContent {
  records: RosterRecord[];
}

/** Yields the records that omit the unit last, when all of a building's units are known. */
export function* deferRecordsWithoutUnit(
  batches: Iterable<RosterRecord[]>,
): Iterable<RosterRecord[]> {
  const deferredRecords: RosterRecord[] = [];
  for (const records of batches) {
    deferredRecords.push(
      ...records.filter(({ address }) => address.unitName === OMITTED_UNIT_NAME),
    );
    yield records.filter(({ address }) => address.unitName !== OMITTED_UNIT_NAME);
  }
  yield* splitIntoBatches(deferredRecords);
}

function includesOwner(owners: RosterOwner[], owner: RosterOwner): boolean {
  return owners.some((other) => isDeepStrictEqual(other, owner));
}

/** Adds `record` to `entry`, and returns a problem if it contradicts the earlier rows. */
export function mergeRecord(
  entry: RosterEntry,
  record: RosterRecord,
  columnNames: Table<RosterValues>['columnNames'],
): ImportProblem | null {
  const { rowNumber, floorAreaHundredths, address } = record;
  entry.floorAreaHundredths ??= floorAreaHundredths;
  if (floorAreaHundredths !== null && floorAreaHundredths !== entry.floorAreaHundredths) {
    const value = formatFloorArea(floorAreaHundredths);
    return { cause: 'conflictingFloorArea', rowNumber, columnName: columnNames.floorArea, value };
  }

  for (const owner of record.owners) {
    if (includesOwner(entry.owners, owner)) continue;
    if (entry.owners.length === MAX_OWNER_COUNT) {
      const value = formatShortAddress(address);
      return { cause: 'tooManyOwners', rowNumber, columnName: columnNames.room, value };
    }
    entry.owners.push(owner);
  }
  entry.records.push(record);
  return null;
}

/** An empty cell keeps the stored value. */
export function applyStoredValues(entry: RosterEntry, stored: ResidenceValues): RosterEntry {
  const owners = entry.owners.flatMap((owner) => {
    const storedOwners = stored.owners.filter(({ name }) => name === owner.name);
    return owner.phoneNumber === null && storedOwners.length > 0 ? storedOwners : [owner];
  });
  return {
    ...entry,
    floorAreaHundredths: entry.floorAreaHundredths ?? stored.floorAreaHundredths,
    owners: owners.length > 0 ? owners : stored.owners,
  };
}

export function hasSameValues(first: ResidenceValues, second: ResidenceValues): boolean {
  return (
    first.floorAreaHundredths === second.floorAreaHundredths &&
    first.owners.every((owner) => includesOwner(second.owners, owner)) &&
    second.owners.every((owner) => includesOwner(first.owners, owner))
  );
}

/** A row that repeats an earlier row counts as `unchanged`. */
export function describeRows({ records }: RosterEntry, outcome: RowOutcome): ImportedRow[] {
  return records.map(({ rowNumber, occurrenceIndex, address, floorAreaHundredths, owners }) => ({
    rowNumber,
    outcome: occurrenceIndex > 0 ? 'unchanged' : outcome,
    title: formatShortAddress(address),
    description: [
      ...new Set(owners.map(({ name }) => name)),
      ...new Set(owners.flatMap(({ phoneNumber }) => phoneNumber?.replace('+86', '') ?? [])),
      ...(floorAreaHundredths ? [`${formatFloorArea(floorAreaHundredths)} m²`] : []),
    ].join(' · '),
  }));
}
