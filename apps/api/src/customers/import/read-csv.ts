import { CsvError, type Options, parse } from 'csv-parse/sync';
import { findHeader } from './headers';
import { addRow, HEADER_SEARCH_ROWS, type Row, unreadable } from './table';

const DELIMITERS = [',', ';', '\t', '|'];
const LINE_BREAK = /\r\n?|\n/;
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

/**
 * Whether a record's line breaks come from a quotation mark that was left open until a later row
 * closed it. Then the record is not valid CSV, or a whole row stands inside one of its cells.
 */
function swallowsRows(cells: string[], raw: string, delimiter: string): boolean {
  const innerLines = cells.flatMap((cell) => cell.split(LINE_BREAK).slice(1));
  if (innerLines.length === 0) return false;
  const isRow = (line: string): boolean =>
    !line.includes(`${delimiter} `) && line.split(delimiter).length === Math.max(cells.length, 3);
  const strict = { ...FORGIVING, delimiter, relax_quotes: false, rtrim: true };
  const hasQuote = innerLines.some((line) => line.includes('"'));
  return innerLines.some(isRow) || (hasQuote && !parseOne(raw, strict));
}

function parseOne(text: string, options: Options): string[] | undefined {
  return parse(text, { ...options, skip_records_with_error: true })[0];
}

export function readCsv(bytes: Uint8Array): Row[] {
  const text = decode(bytes).replace(DELIMITER_LINE, '');
  if (text.includes('\0'))
    throw unreadable(`This file holds NUL characters, which text does not. ${HOW_TO_SAVE}`);
  if (/^\s*BEGIN:VCARD/i.test(text))
    throw unreadable('This is a vCard file. In your contacts app, export the contacts as CSV');
  const options = { ...FORGIVING, delimiter: delimiterOf(text) };
  const rows: Row[] = [];
  let count = 0;

  function addRecord(record: string[], raw: string, emptyLines: number): void {
    const add = (cells: string[], problem?: 'open_quote'): void =>
      addRow(rows, { number: (count += 1) + emptyLines, cells, problem });
    if (!swallowsRows(record, raw, options.delimiter)) return add(record);
    const lines = raw.replace(/^[\r\n]+|[\r\n]+$/g, '').split(LINE_BREAK);
    for (const line of lines) {
      const cells = line ? parseOne(line, options) : [];
      if (cells) add(cells);
      else add(parseOne(`${line}"`, options) ?? line.split(options.delimiter), 'open_quote');
    }
  }

  try {
    parse(text, {
      ...options,
      raw: true,
      on_record: (withRaw, { empty_lines }) => {
        // The library's types do not know what `raw` makes of a record.
        const { record, raw } = withRaw as unknown as { record: string[]; raw: string };
        addRecord(record, raw, empty_lines);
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
