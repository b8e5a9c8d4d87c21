import { type ImportColumn, type ImportField, type ImportProblem, LIMITS } from '@dispatch/domain';
import { invalid } from '../../foundation/request-error';
import { EXPORT_COLUMNS, FIRST_EXPORT_COLUMNS } from '../export-columns';
import { tidyCell } from './cells';
import { CustomerGroups, type FileCustomer } from './group-rows';
import { guessColumns } from './guess-columns';
import { findHeader, hasHeader } from './headers';
import { readCsv } from './read-csv';
import { rowReader } from './read-row';
import { isWorkbook, readWorkbook } from './read-xlsx';
import { HEADER_SEARCH_ROWS, type Row, textOfRow, tooManyRows, unreadable, widthOf } from './table';

/** A file, with the admin's corrections of what would be guessed. */
export interface Upload {
  bytes: Uint8Array;
  columns?: ImportField[];
  headerRow?: number;
  /** The shop's, by which a national phone number is read. */
  country?: string | null;
}

export interface CustomerFile {
  headerRow: number;
  columns: ImportColumn[];
  otherSheets: string[];
  /** Set when the columns cannot make a customer. Then no row is read. */
  missingColumn?: (typeof NEEDED)[number][0];
  customers: FileCustomer[];
  problems: ImportProblem[];
}

const NEEDED: ['no_name_column' | 'no_address_column', ImportField[]][] = [
  ['no_name_column', ['company', 'name', 'firstName', 'lastName', 'contact']],
  ['no_address_column', ['street', 'fullAddress', 'town', 'postcode']],
];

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

export async function readCustomerFile(upload: Upload): Promise<CustomerFile> {
  const isCsv = !isWorkbook(upload.bytes);
  const { rows, others } = isCsv
    ? { rows: readCsv(upload.bytes), others: [] }
    : await readWorkbook(upload.bytes);
  if (rows.length === 0) throw unreadable('This file is empty');
  const header = headerOf(rows, upload.headerRow);
  const headerRow = header?.number ?? 0;
  const isRepeatedHeader = (row: Row): boolean => !!header && textOfRow(row) === textOfRow(header);
  const body = rows.filter((row) => row.number > headerRow && !isRepeatedHeader(row));
  if (body.length > LIMITS.import.rows) throw tooManyRows();

  const isTooWide = (row: Row): boolean => isCsv && !!header && widthOf(row) > header.cells.length;
  const guessed = guessColumns(
    header,
    body.filter((row) => !isTooWide(row)),
  );
  const columns = guessed.map((guess, index) => {
    const field = upload.columns?.[index] ?? guess.field;
    return {
      ...guess,
      field,
      isUnknown: guess.isUnsure && field === 'notes' && field === guess.field,
    };
  });
  const file = { headerRow, columns, otherSheets: others.map(({ name }) => name) };
  const [missingColumn] =
    NEEDED.find(([, any]) => !columns.some(({ field }) => any.includes(field))) ?? [];
  if (missingColumn) {
    const problems = [{ row: headerRow || 1, code: missingColumn, values: { text: '' } }];
    return { ...file, missingColumn, customers: [], problems };
  }

  const isOwnExport = EXPORT_COLUMNS.slice(0, FIRST_EXPORT_COLUMNS).every(
    (own, index) => own.header === columns[index]?.header,
  );
  const readRow = rowReader(columns, { isVerbatim: isOwnExport, country: upload.country ?? null });
  const groups = new CustomerGroups(isOwnExport);
  for (const { name } of others.filter(({ isList }) => isList))
    groups.report(headerRow || 1, 'unread_sheet', name);
  for (const row of rows.filter(({ number }) => number < headerRow)) {
    const isTitle = row.cells.filter((cell) => cell.trim()).length <= columns.length / 2;
    if (!isTitle) groups.leaveOut(row, 'above_header');
  }
  for (const row of body) {
    if (row.problem) groups.report(row.number, row.problem, textOfRow(row));
    if (isTooWide(row)) groups.leaveOut(row, 'too_many_values');
    else if (row.cells.some((cell) => isOwnExport || tidyCell(cell, 'name')))
      groups.add(row, readRow(row));
  }
  return { ...file, customers: groups.finish(), problems: groups.problems };
}
