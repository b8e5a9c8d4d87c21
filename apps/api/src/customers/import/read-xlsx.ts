import { finished } from 'node:stream/promises';
import { LIMITS } from '@dispatch/domain';
import {
  type Cell,
  type CellValue,
  colToLetter,
  dateToSerial,
  readXlsx,
  type Sheet,
  type SheetFilterInfo,
  streamXlsxRows,
} from 'hucre';
import { format } from 'numfmt';
import yauzl from 'yauzl';
import { RequestError } from '../../foundation/request-error';
import { hasHeader } from './headers';
import {
  addRow,
  type CellDetails,
  HEADER_SEARCH_ROWS,
  type Row,
  tooLarge,
  unreadable,
  widthOf,
} from './table';

/** About twice what the most rows take in a file of ordinary columns. */
const MAX_UNPACKED_MB = 64;
const MAX_PARTS = 2000;
/** The library fills in every empty cell above the last that it reads, so a stray one is left out. */
const LAST_FORMATTED_ROW = 2 * LIMITS.import.rows;
/** A spreadsheet keeps 15 digits of a number. */
const FIRST_CUT_NUMBER = 1e15;
/** These two stand for the reader's own order of day and month. */
const LOCAL_FORMATS: Record<string, string> = {
  'm/d/yyyy': 'yyyy-mm-dd',
  'm/d/yyyy h:mm': 'yyyy-mm-dd h:mm',
};
const ZIP_SIGNATURE = 'PK\x03\x04';
const OLD_OR_LOCKED_SIGNATURE = '\xd0\xcf\x11\xe0';

const signatureOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes.subarray(0, 4));

export function isWorkbook(bytes: Uint8Array): boolean {
  return [ZIP_SIGNATURE, OLD_OR_LOCKED_SIGNATURE].includes(signatureOf(bytes));
}

/** Unpacks each part and keeps nothing. The library stops at a part that outgrows its stated size. */
async function checkUnpackedSize(bytes: Uint8Array): Promise<void> {
  const zip = await yauzl.fromBufferPromise(Buffer.from(bytes), { validateEntrySizes: true });
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    if (entry.fileName === 'content.xml')
      throw unreadable('This is an OpenDocument file. In your spreadsheet, save it as XLSX');
    size += entry.uncompressedSize;
    if (size > MAX_UNPACKED_MB * 2 ** 20 || zip.entryCount > MAX_PARTS)
      throw tooLarge(`This workbook unpacks to more than ${MAX_UNPACKED_MB} MB`);
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
}

/** What a spreadsheet shows, but with all the digits that it shortens to fit a column. */
function textOf(value: CellValue, pattern = 'General'): string {
  const show = (used: string, number: number): string =>
    format(used, number, { throws: false, invalid: String(number), nbsp: false });
  if (value instanceof Date) return show(LOCAL_FORMATS[pattern] ?? pattern, dateToSerial(value));
  if (typeof value !== 'number') return String(value ?? '');
  if (value >= FIRST_CUT_NUMBER) return value.toExponential().toUpperCase();
  return /^(General|@)$|E\+/i.test(pattern) ? String(value) : show(pattern, value);
}

function detailsOf({ value, hyperlink, formula, comment }: Cell): CellDetails {
  const link = hyperlink?.target ?? /^HYPERLINK\("([^"]+)"[,)]/i.exec(formula ?? '')?.[1];
  return {
    number: typeof value === 'number' ? value : undefined,
    isDate: value instanceof Date,
    link: link && /^(https?|geo):/i.test(link) ? link : undefined,
    comment: comment?.text,
  };
}

/** The filled rows of a sheet with no formats, which takes little memory however far they lie. */
async function* plainRows(bytes: Uint8Array, sheet: number): AsyncGenerator<Row> {
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
      const row = { number: index + 1, cells: Array.from(values, (value) => textOf(value)) };
      if (widthOf(row) > 0) yield row;
    }
  } catch (error) {
    // The library says this of a sheet that holds only a chart.
    if (!/missing worksheet/.test((error as Error).message)) throw error;
  }
}

function formatted(sheet: Sheet, { number, cells }: Row): Row {
  const row: Row = { number, cells };
  sheet.rows[number - 1]?.forEach((value, column) => {
    const cell = sheet.cells?.get(`${number - 1},${column}`);
    cells[column] = textOf(value, cell?.style?.numFmt);
    if (cell && (typeof value !== 'string' || cell.hyperlink || cell.formula || cell.comment))
      (row.details ??= {})[column] = detailsOf(cell);
  });
  if (sheet.rowDefs?.get(number - 1)?.hidden) row.problem = 'hidden_row';
  return row;
}

async function readSheet(bytes: Uint8Array, index: number): Promise<Row[]> {
  const plain: Row[] = [];
  for await (const row of plainRows(bytes, index)) addRow(plain, row);
  const width = plain.reduce((widest, row) => Math.max(widest, widthOf(row)), 1);
  const height = plain.findLast(({ number }) => number <= LAST_FORMATTED_ROW)?.number ?? 1;
  const range = `A1:${colToLetter(width - 1)}${height}`;
  const [sheet] = (await readXlsx(bytes, { readStyles: true, sheets: [index], range })).sheets;
  if (!sheet) return plain;

  const rows = new Map(plain.map((row) => [row.number - 1, formatted(sheet, row)]));
  for (const { startRow, endRow, startCol } of sheet.merges ?? []) {
    const top = rows.get(startRow);
    for (
      let at = startRow + 1;
      top && startCol < width && at <= Math.min(endRow, height);
      at += 1
    ) {
      const row = rows.get(at);
      if (row) row.cells[startCol] = top.cells[startCol] ?? '';
      const details = top.details?.[startCol];
      if (row && details) (row.details ??= {})[startCol] = details;
    }
  }
  return [...rows.values()];
}

interface SheetSummary extends SheetFilterInfo {
  /** It has a header with customers' fields. */
  isList: boolean;
}

async function filledSheets(bytes: Uint8Array): Promise<SheetSummary[]> {
  const all: SheetFilterInfo[] = [];
  await readXlsx(bytes, { sheets: (info) => all.push(info) < 0 });
  const filled = [];
  for (const info of all) {
    const first: Row[] = [];
    for await (const row of plainRows(bytes, info.index))
      if (first.push(row) === HEADER_SEARCH_ROWS) break;
    if (first.length > 0) filled.push({ ...info, isList: hasHeader(first) });
  }
  return filled;
}

/** The rows of the first visible sheet that has a header, and the other sheets that hold anything. */
export async function readWorkbook(
  bytes: Uint8Array,
): Promise<{ rows: Row[]; others: SheetSummary[] }> {
  if (signatureOf(bytes) !== ZIP_SIGNATURE)
    throw unreadable(
      'This is an old Office file, such as XLS, or it has a password. Save it as XLSX, with no password',
    );
  try {
    await checkUnpackedSize(bytes);
    const sheets = await filledSheets(bytes);
    const visible = sheets.filter(({ hidden, veryHidden }) => !hidden && !veryHidden);
    const chosen = visible.find(({ isList }) => isList) ?? visible[0];
    const rows = chosen ? await readSheet(bytes, chosen.index) : [];
    return { rows, others: sheets.filter((sheet) => sheet !== chosen) };
  } catch (error) {
    if (error instanceof RequestError) throw error;
    throw unreadable('This file is damaged, or is not an XLSX workbook. Save it as XLSX or as CSV');
  }
}
