import { type CellObject, utils, write } from '@e965/xlsx';

const COLUMN_WIDTH_CHARACTERS = 20;

/** A number is an amount in fen. */
export type ExportedCell = string | number | null;

/** Text gets the string type, so a spreadsheet program never evaluates it as a formula. */
function toCellObject(value: ExportedCell): CellObject | null {
  if (value === null) return null;
  return typeof value === 'number'
    ? { t: 'n', v: value / 100, z: '#,##0.00' }
    : { t: 's', v: value, z: '@' };
}

export function writeWorkbook(rows: ExportedCell[][]): Buffer {
  const worksheet = utils.aoa_to_sheet(
    rows.map((row) => row.map(toCellObject)),
    { dense: true },
  );
  worksheet['!cols'] = rows.at(-1)?.map(() => ({ wch: COLUMN_WIDTH_CHARACTERS }));
  return write(utils.book_new(worksheet), {
    type: 'buffer',
    bookSST: true,
    compression: true,
  }) as Buffer;
}
