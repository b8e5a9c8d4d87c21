import { LIMITS } from '@dispatch/domain';
import { invalid, RequestError } from '../../foundation/request-error';

/** A row that is not empty. `number` is the one that a spreadsheet shows. */
export interface Row {
  number: number;
  cells: string[];
}

/** The header is looked for in this many rows, so titles may stand above it. */
export const HEADER_SEARCH_ROWS = 30;
const MAX_COLUMNS = 300;
const QUOTED_LENGTH = 60;

/** Cuts between characters, never inside one. */
export function truncate(text: string, length: number): string {
  return text.length > length ? [...text.slice(0, length * 2)].slice(0, length).join('') : text;
}

/** A value as a problem's message shows it. */
export function quote(text: string): string {
  const start = truncate(text, QUOTED_LENGTH);
  return `“${start}${start === text ? '' : '…'}”`;
}

export function unreadable(message: string): RequestError {
  return invalid('body', message);
}

export function tooLarge(cause: string): RequestError {
  return new RequestError('too_large', { message: `${cause}. Split it, and import each part` });
}

export function tooManyRows(): RequestError {
  return tooLarge(`This file has more than ${LIMITS.import.rows.toLocaleString('en')} rows`);
}

/** Adds a row unless it is empty, and stops a reader as soon as its file is past a limit. */
export function addRow(rows: Row[], number: number, cells: string[]): void {
  const last = cells.findLastIndex((cell) => cell.trim() !== '');
  if (last >= MAX_COLUMNS)
    throw unreadable(`Row ${number} has more than ${MAX_COLUMNS} columns. Remove those not needed`);
  if (last >= 0) rows.push({ number, cells: cells.slice(0, MAX_COLUMNS) });
  if (rows.length > LIMITS.import.rows + HEADER_SEARCH_ROWS) throw tooManyRows();
}
