import { type ImportColumn, type ImportField, type ImportProblem, LIMITS } from '@dispatch/domain';
import { invalid } from '../../foundation/request-error';
import { EXPORT_COLUMNS } from '../export-columns';
import { tidyCell } from './cells';
import { CustomerGroups, type FileCustomer } from './group-rows';
import { findHeader, guessFields } from './headers';
import { readCsv } from './read-csv';
import { rowReader } from './read-row';
import { isWorkbook, readSheets } from './read-xlsx';
import { HEADER_SEARCH_ROWS, quote, type Row, tooManyRows, truncate, unreadable } from './table';

/** A file, with the admin's corrections of what would be guessed. */
export interface FileJob {
  bytes: Uint8Array;
  columns?: ImportField[];
  headerRow?: number;
}

export interface CustomerFile {
  headerRow: number;
  columns: ImportColumn[];
  /** Set when the columns cannot make a customer. Then no row is read. */
  missingColumn?: string;
  customers: FileCustomer[];
  problems: ImportProblem[];
}

const EXAMPLES = 3;
const EXAMPLE_ROWS = 200;
const SHOWN_LENGTH = 80;
/** A header that names fewer fields could as well be a title. */
const SURE_HEADER = 2;
const NEEDED: [what: string, fields: ImportField[]][] = [
  ['name', ['company', 'name', 'firstName', 'lastName', 'contact']],
  ['address', ['street', 'fullAddress', 'town', 'postcode']],
];

const widthOf = ({ cells }: Row): number => cells.findLastIndex((cell) => cell.trim() !== '') + 1;
const hasHeader = (rows: Row[]): boolean => (findHeader(rows)?.score ?? 0) >= SURE_HEADER;
const shown = (text: string): string => truncate(text, SHOWN_LENGTH);

/** Of a workbook, the first sheet that has a header. Others that have one are named. */
async function readTable(bytes: Uint8Array): Promise<{ rows: Row[]; unreadSheets: string[] }> {
  if (!isWorkbook(bytes)) return { rows: readCsv(bytes), unreadSheets: [] };
  const sheets = (await readSheets(bytes)).filter(({ rows }) => rows.length > 0);
  const [chosen = sheets[0], ...others] = sheets.filter(({ rows }) => hasHeader(rows));
  return { rows: chosen?.rows ?? [], unreadSheets: others.map(({ name }) => name) };
}

/** With no known header, it is the first row that is about as wide as the rest. */
function headerOf(rows: Row[], asked: number | undefined): Row | undefined {
  if (asked !== undefined) {
    const row = rows.find(({ number }) => number === asked);
    if (!row && asked > 0) throw invalid('headerRow', `Row ${asked} is empty`);
    return row;
  }
  if (hasHeader(rows)) return findHeader(rows)?.row;
  const first = rows.slice(0, HEADER_SEARCH_ROWS);
  const widest = Math.max(...first.map(widthOf));
  return first.find((row) => widthOf(row) > widest / 2);
}

function columnsOf(header: Row | undefined, body: Row[], asked?: ImportField[]): ImportColumn[] {
  const sample = body.slice(0, EXAMPLE_ROWS);
  const width = Math.max(...[header ?? [], sample].flat().map(widthOf));
  const headers = Array.from({ length: width }, (_, index) => header?.cells[index]?.trim() ?? '');
  const examples = headers.map((_, index) => {
    const values = sample.map(({ cells }) => tidyCell(cells[index] ?? '', 'skip'));
    return [...new Set(values.filter(Boolean))].slice(0, EXAMPLES);
  });
  const fields = asked ?? guessFields(headers, examples);
  return headers.map((text, index) => ({
    header: shown(text),
    examples: (examples[index] ?? []).map(shown),
    field: fields[index] ?? 'skip',
  }));
}

export async function readCustomerFile(job: FileJob): Promise<CustomerFile> {
  const { rows, unreadSheets } = await readTable(job.bytes);
  if (rows.length === 0) throw unreadable('This file is empty');
  const header = headerOf(rows, job.headerRow);
  const headerRow = header?.number ?? 0;
  const body = rows.filter(({ number }) => number > headerRow);
  if (body.length > LIMITS.import.rows) throw tooManyRows();

  const columns = columnsOf(header, body, job.columns);
  const [missing] =
    NEEDED.find(([, any]) => !columns.some(({ field }) => any.includes(field))) ?? [];
  if (missing) {
    const missingColumn = `No column is known to hold the ${missing}. Say which one does`;
    const problems = [{ row: headerRow || 1, message: missingColumn }];
    return { headerRow, columns, missingColumn, customers: [], problems };
  }

  const isCsv = !isWorkbook(job.bytes);
  const isOwnExport =
    !job.columns && EXPORT_COLUMNS.every((own, index) => own.header === columns[index]?.header);
  const readRow = rowReader(columns, isOwnExport);
  const groups = new CustomerGroups(isOwnExport);
  for (const row of body) {
    const isRepeatedHeader = header?.cells.every((cell, index) => cell === row.cells[index]);
    if (isRepeatedHeader) continue;
    if (isCsv && header && widthOf(row) > header.cells.length) {
      const cause = 'This row has more values than the header. Put quotes around any with a comma';
      groups.leaveOut(row.number, cause);
    } else if (row.cells.some((cell) => isOwnExport || tidyCell(cell, 'name'))) {
      groups.add(row.number, readRow(row.cells));
    }
  }
  const customers = groups.finish();
  const sheetProblems = unreadSheets.map((name) => ({
    row: headerRow || 1,
    message: `Only one sheet is read. To import ${quote(name)} too, save it as a file of its own`,
  }));
  const problems = [...sheetProblems, ...groups.problems.sort((a, b) => a.row - b.row)];
  return { headerRow, columns, customers, problems };
}
