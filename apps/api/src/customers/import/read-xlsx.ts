import { finished } from 'node:stream/promises';
import { type CellValue, formatValue, readXlsx, type Sheet } from 'hucre';
import yauzl from 'yauzl';
import { RequestError } from '../../foundation/request-error';
import { addRow, type Row, tooLarge, unreadable } from './table';

/** About twice what the most rows take in a file of ordinary columns. */
const MAX_UNPACKED_MB = 64;
const MAX_PARTS = 2000;
const ZIP_SIGNATURE = 'PK\x03\x04';

export function isWorkbook(bytes: Uint8Array): boolean {
  return String.fromCharCode(...bytes.subarray(0, 4)) === ZIP_SIGNATURE;
}

/** Unpacks each part and keeps nothing. The library stops at a part that outgrows its stated size. */
async function checkUnpackedSize(bytes: Uint8Array): Promise<void> {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes), { validateEntrySizes: true });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_MB * 2 ** 20 || zip.entryCount > MAX_PARTS)
      throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`);
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

/** A format such as 00000 holds a number's leading zeros. Any other could round it, and is ignored. */
function textOf(value: CellValue, format: string | undefined): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  const isPadded = Number.isInteger(value) && format && /^[^.,%e]*0[^.,%e]*$/i.test(format);
  return isPadded ? formatValue(value, format) : String(value ?? '');
}

function rowsOf(sheet: Sheet): Row[] {
  const rows: Row[] = [];
  sheet.rows.forEach((values, row) => {
    const formatAt = (column: number): string | undefined =>
      typeof values[column] === 'number'
        ? sheet.cells?.get(`${row},${column}`)?.style?.numFmt
        : undefined;
    if (values.some((value) => value !== null))
      addRow(
        rows,
        row + 1,
        values.map((value, column) => textOf(value, formatAt(column))),
      );
  });
  return rows;
}

/** The visible sheets, in the workbook's order. */
export async function readSheets(bytes: Uint8Array): Promise<{ name: string; rows: Row[] }[]> {
  try {
    await checkUnpackedSize(bytes);
    const { sheets } = await readXlsx(bytes, {
      readStyles: true,
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    });
    return sheets.map((sheet) => ({ name: sheet.name, rows: rowsOf(sheet) }));
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw unreadable('This file is damaged, or is not an XLSX workbook. Save it as XLSX or as CSV');
  }
}
