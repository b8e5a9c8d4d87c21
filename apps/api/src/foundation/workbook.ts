import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';

type CellValue = string | number | Date | null;

export interface Column<Row> {
  header: string;
  width: number;
  numFmt?: string;
  of(row: Row): CellValue | undefined;
}

export interface Sheet<Row = unknown> {
  name: string;
  columns: Column<Row>[];
  /** Read only once the sheets before it are written. */
  rows: AsyncIterable<Row> | Iterable<Row>;
}

/**
 * A workbook writes a character that XML cannot hold as _xFFFF_. Where a user typed such a code, its
 * underscore is written that way, so that it stays as typed.
 */
function literal(value: CellValue): CellValue {
  if (typeof value !== 'string') return value;
  return value.replace(
    /_(?=x[\da-f]{4}_)|[^\P{Cc}\t\n]|[\p{Cs}\uFFFE\uFFFF]/giu,
    (character) => `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

/** Strings are stored as text, so none is ever run as a formula. Rows are zipped as they come. */
export async function writeWorkbook(sheets: Sheet[]): Promise<Uint8Array> {
  const { default: excel } = await import('exceljs');
  const stream = new PassThrough();
  const file = buffer(stream);
  const workbook = new excel.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  for (const { name, columns, rows } of sheets) {
    const sheet = workbook.addWorksheet(name, { views: [{ state: 'frozen', ySplit: 1 }] });
    sheet.columns = columns.map(({ header, width, numFmt }) => ({
      header,
      width,
      style: { numFmt },
    }));
    for await (const row of rows)
      sheet.addRow(columns.map((column) => literal(column.of(row) ?? null))).commit();
    sheet.commit();
  }
  await workbook.commit();
  return file;
}
