import { LIMITS } from '@dispatch/domain';
import { invalid, RequestError } from '../../foundation/request-error';

/** A row that is not empty. `number` is the one that a spreadsheet shows. */
export interface Row {
  number: number;
  /** As a spreadsheet shows them. */
  cells: string[];
  /** What a workbook keeps behind a cell's text, by column. */
  details?: Record<number, CellDetails>;
  problem?: 'hidden_row' | 'open_quote';
}

export interface CellDetails {
  /** The number before its format rounded it. */
  number?: number;
  isDate?: boolean;
  link?: string;
  comment?: string;
}

/** The header is looked for in this many rows, so titles may stand above it. */
export const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 300;

export function unreadable(message: string): RequestError {
  return invalid('body', message);
}

export function tooLarge(cause: string): RequestError {
  return new RequestError('too_large', { message: `${cause}. Split it, and import each part` });
}

export function tooManyRows(): RequestError {
  return tooLarge(`This file has more than ${LIMITS.import.rows.toLocaleString('en')} rows`);
}

export const widthOf = ({ cells }: Pick<Row, 'cells'>): number =>
  cells.findLastIndex((cell) => cell.trim() !== '') + 1;

export const textOfRow = ({ cells }: Row): string =>
  cells.filter((cell) => cell.trim()).join(' | ');

/** Adds a row unless it is empty, and stops a reader as soon as its file is past a limit. */
export function addRow(rows: Row[], row: Row): void {
  const width = widthOf(row);
  if (width > MAX_COLUMNS)
    throw unreadable(
      `Row ${row.number} has more than ${MAX_COLUMNS} columns. Remove those not needed`,
    );
  if (width > 0) rows.push({ ...row, cells: row.cells.slice(0, MAX_COLUMNS) });
  if (rows.length > LIMITS.import.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
}
