import { CsvError, type Options, parse } from 'csv-parse/sync';
import { findHeader } from './headers';
import { addRow, HEADER_SEARCH_ROWS, type Row, unreadable } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 100_000;
const HOW_TO_SAVE = 'In your spreadsheet, save it as "CSV UTF-8" or as XLSX';
/** Excel takes this line as an instruction, and shows no row for it. */
const DELIMITER_LINE = /^"?sep=."?\r?\n/i;

const FORGIVING: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw unreadable(`This file is not UTF-8 text. ${HOW_TO_SAVE}`);
  }
}

/** The one that gives the best header. With no known header, the one that splits rows most evenly. */
function delimiterOf(text: string): string {
  const scores = DELIMITERS.map((delimiter) => {
    const records = parse(text.slice(0, SAMPLE_LENGTH), {
      ...FORGIVING,
      delimiter,
      skip_records_with_error: true,
      skip_records_with_empty_values: true,
      to: HEADER_SEARCH_ROWS,
    });
    const rows = records.map((cells, index) => ({ number: index + 1, cells }));
    const widths = records.map(({ length }) => length).filter((width) => width > 1);
    const evenRows = widths.filter((width) => width === widths.at(-1)).length;
    return (findHeader(rows)?.score ?? 0) * HEADER_SEARCH_ROWS * 2 + evenRows;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

export function readCsv(bytes: Uint8Array): Row[] {
  const text = decode(bytes).replace(DELIMITER_LINE, '');
  if (text.includes('\0'))
    throw unreadable(`This file holds NUL characters, which text does not. ${HOW_TO_SAVE}`);
  const rows: Row[] = [];
  let count = 0;
  try {
    parse(text, {
      ...FORGIVING,
      delimiter: delimiterOf(text),
      on_record: (cells: string[], { empty_lines }) => {
        count += 1;
        addRow(rows, count + empty_lines, cells);
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const row = count + Number(error.empty_lines) + 1;
    throw unreadable(`Row ${row} opens a quotation mark (") that is not closed`);
  }
  return rows;
}
