import { MAX_SPREADSHEET_BYTES } from '@homeward/contracts/imports';
import iconv from 'iconv-lite';
import { detect } from 'jschardet';
import { FileError } from './file-error';
import type { Sheet } from './sheet';
import { listTextSheets } from './text-sheets';
import { listWorkbookSheets } from './workbook-sheets';
import { exceedsUncompressedSize } from './zip-size';

const MAX_UNCOMPRESSED_BYTES = 64 * 1024 * 1024;
const XLSX_SIGNATURE = '504b0304';
const XLS_SIGNATURE = 'd0cf11e0';
const TEXT_ENCODINGS = ['UTF-8', 'UTF-16', 'UTF-16LE', 'UTF-16BE', 'GB18030'];

function decodeText(file: Buffer): string {
  const { encoding } = detect(file, { detectEncodings: TEXT_ENCODINGS });
  if (!encoding) throw new FileError({ cause: 'unreadableFile' });
  return iconv.decode(file, encoding);
}

function listSheetsByContent(file: Buffer): Sheet[] {
  const signature = file.toString('hex', 0, 4);
  const isTooLarge =
    file.length > MAX_SPREADSHEET_BYTES ||
    (signature === XLSX_SIGNATURE && exceedsUncompressedSize(file, MAX_UNCOMPRESSED_BYTES));
  if (isTooLarge) throw new FileError({ cause: 'fileTooLarge' });
  if (signature === XLSX_SIGNATURE || signature === XLS_SIGNATURE) return listWorkbookSheets(file);

  // Some banks export an HTML table under the extension .xls.
  const text = decodeText(file);
  return /^\s*<(\?xml|!doctype|html|meta|table)/i.test(text)
    ? listWorkbookSheets(text)
    : listTextSheets(text);
}

/** The content decides the file's type, whatever its name is. */
export function listSheets(file: Buffer): Sheet[] {
  try {
    return listSheetsByContent(file);
  } catch (error) {
    throw error instanceof FileError ? error : new FileError({ cause: 'unreadableFile' });
  }
}
