import { buffer } from 'node:stream/consumers';
import { type CellValue, type ColumnDef, writeXlsxStream } from 'hucre/xlsx';

export type { CellValue };

/** In a workbook, _x000D_ stands for a character. Where a user typed it, it must stay as typed. */
function literal(value: CellValue): CellValue {
  return typeof value === 'string' ? value.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_') : value;
}

/** A workbook of one sheet. Strings are stored as text, so none is ever run as a formula. */
export function writeWorkbook(
  name: string,
  columns: ColumnDef[],
  rows: AsyncIterable<CellValue[]>,
): Promise<Uint8Array> {
  async function* literalRows(): AsyncGenerator<CellValue[]> {
    for await (const row of rows) yield row.map(literal);
  }
  return buffer(writeXlsxStream(literalRows(), { name, columns, freezePane: { rows: 1 } }));
}
