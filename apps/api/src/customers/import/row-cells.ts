import type { ImportField, ImportProblem } from '@dispatch/domain';
import { type Column, damageOf, tidyCell } from './cells';
import { fieldNamedBy } from './headers';
import type { CellDetails, Row } from './table';

export interface IndexedColumn extends Column {
  index: number;
  /** What stands before its text in the notes: its header, unless that says only "Notes". */
  prefix: string;
}

export interface Cell extends CellDetails {
  column: IndexedColumn;
  text: string;
  isUsed: boolean;
  /** A spreadsheet has changed it, so it can only go to the notes. */
  isDamaged: boolean;
}

export function indexColumns(columns: Column[]): IndexedColumn[] {
  return columns.map((column, index) => {
    const { header } = column;
    const isPlain = !header || ['notes', 'machineNotes'].includes(fieldNamedBy(header));
    return { ...column, index, prefix: isPlain ? '' : `${header.replace(/:$/, '')}: ` };
  });
}

export const noteOf = ({ column, text }: Pick<Cell, 'column' | 'text'>): string =>
  column.prefix + text;

/** Marks cells as stored in a field. Whatever no reader marks ends up in the notes. */
export function markUsed(...cells: (Cell | undefined)[]): void {
  for (const cell of cells) if (cell) cell.isUsed = true;
}

/** A row's filled cells, and what its readers find in them. */
export class RowCells {
  readonly all: Cell[] = [];
  readonly notes: string[] = [];
  readonly problems: ImportProblem[] = [];

  constructor(
    private readonly row: Row,
    columns: IndexedColumn[],
    isVerbatim: boolean,
  ) {
    for (const column of columns) {
      const [raw, details] = [row.cells[column.index] ?? '', row.details?.[column.index]];
      if (column.field === 'skip') continue;
      if (details?.comment) this.notes.push(noteOf({ column, text: details.comment }));
      const text = isVerbatim || !raw ? raw.trim() : tidyCell(raw, column.field, details);
      if (!text) continue;
      const damage = isVerbatim ? undefined : damageOf(text, column.field, details);
      const cell = { ...details, column, text, isUsed: false, isDamaged: !!damage };
      this.all.push(cell);
      if (damage) this.report(damage, cell);
    }
  }

  of(...fields: ImportField[]): Cell[] {
    return this.all.filter(({ column, isDamaged }) => !isDamaged && fields.includes(column.field));
  }

  /** The cells of these columns as they are in the file, also where they are not imported. */
  textAt(indexes: number[]): string {
    return indexes.map((index) => this.row.cells[index] ?? '').join(' ');
  }

  report(code: ImportProblem['code'], { column, text }: Pick<Cell, 'column' | 'text'>): void {
    this.problems.push({ row: this.row.number, code, values: { column: column.header, text } });
  }
}
