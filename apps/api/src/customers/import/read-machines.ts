import { type NewMachine, newMachineInput } from '@dispatch/domain';
import { MACHINE_FIELDS, numberIn } from './headers';
import { type IndexedColumn, noteOf, type RowCells, markUsed } from './row-cells';

/** A machine needs a brand, and a list may give only its serial number. */
const NO_BRAND = 'Machine';

/** A machine before its rows are joined, when its notes may still be too long to save. */
export type RowMachine = Omit<NewMachine, 'notes'> & { notes: string[] };

/** Which of a row's machines each column belongs to: by its number, or else by its turn. */
function slotsOf(columns: IndexedColumn[]): number[] {
  const isRepeated = columns.filter(({ field }) => field === 'brand').length > 1;
  return columns.map(({ header, field, index }) => {
    const before = columns.slice(0, index + 1);
    const counted = field === 'machineNotes' ? 'brand' : field;
    const turn = isRepeated ? before.filter((other) => other.field === counted).length : 1;
    const number = field === 'machineNotes' && !isRepeated ? undefined : numberIn(header);
    return number ?? Math.max(turn, 1);
  });
}

export function machineReader(columns: IndexedColumn[]): (row: RowCells) => RowMachine[] {
  const slots = slotsOf(columns);
  return (row) => {
    const cells = row.all.filter(({ column }) => MACHINE_FIELDS.includes(column.field));
    return [...new Set(cells.map(({ column }) => slots[column.index]))].flatMap((slot) => {
      const own = cells.filter(({ column }) => slots[column.index] === slot);
      const named = (['brand', 'model', 'serial'] as const).map((field) =>
        own.find(({ column, isDamaged }) => column.field === field && !isDamaged),
      );
      const first = own.find(({ column }) => column.field !== 'machineNotes');
      if (!first) return [];
      const [brand, model = '', serial = ''] = named.map((cell) => cell?.text);
      const { data } = newMachineInput.safeParse(
        brand ? { brand, model, serial } : { brand: model || NO_BRAND, model: '', serial },
      );
      if (!data) {
        row.report('unreadable_machine', { ...first, text: own.map(({ text }) => text).join(' ') });
        return [];
      }
      markUsed(...own);
      return { ...data, notes: own.filter((cell) => !named.includes(cell)).map(noteOf) };
    });
  };
}
