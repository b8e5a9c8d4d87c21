import {
  type ImportProblem,
  newCustomerInput,
  type PinPrecision,
  type Position,
  readPosition,
} from '@dispatch/domain';
import { readPhone } from '../../foundation/phone-numbers';
import type { Column } from './cells';
import { labelColumnsOf } from './headers';
import { compact } from './matching';
import { addressReader } from './read-address';
import { machineReader, type RowMachine } from './read-machines';
import { type Cell, indexColumns, noteOf, RowCells, markUsed } from './row-cells';
import type { Row } from './table';

/** One row's customer and machines. Every filled cell that no field took is in `notes`. */
export interface RowValues {
  name: string;
  addressText: string;
  customerId: string;
  /** Each with the line that it makes in the notes, should another be the customer's phone. */
  phones: { phone: string; note: string }[];
  pin: (Position & { pinPrecision: PinPrecision }) | null;
  machines: RowMachine[];
  notes: string[];
  /** The columns that are not understood, any of which may be what tells two customers apart. */
  unknown: Map<number, string>;
  problems: ImportProblem[];
}

interface Options {
  /** For the app's own export, where "N/A" is what a user typed. */
  isVerbatim: boolean;
  country: string | null;
}

const { lat: latitude, lon: longitude } = newCustomerInput.shape;
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;
const PHONE_SEPARATOR = /\s*(?::::|[;|])\s*/;
const ONLY_A_LABEL = /^(\p{L}+\.?:)?$/u;
const PRECISIONS: PinPrecision[] = ['exact', 'street', 'area'];

function readName(row: RowCells): string {
  const person = [...row.of('firstName'), ...row.of('lastName')];
  const names = [
    ...row.of('company').map((cell) => [cell]),
    ...row.of('name').map((cell) => [cell]),
  ];
  names.push(...(person.length > 0 ? [person] : []), ...row.of('contact').map((cell) => [cell]));
  const said = new Map<string, string>();
  for (const cells of names) {
    markUsed(...cells);
    const text = cells.map((cell) => cell.text).join(' ');
    const key = names.length > 1 ? compact(text) : text;
    if (said.has(key)) continue;
    const header = cells.flatMap(({ column }) => column.header || []).join(', ');
    if (said.size > 0) row.notes.push(header ? `${header}: ${text}` : text);
    said.set(key, text);
  }
  return [...said.values()][0] ?? '';
}

function readPhones(row: RowCells, labels: number[][], { country }: Options): RowValues['phones'] {
  return row.of('phone').flatMap((cell) => {
    if (/fax/i.test(row.textAt(labels[cell.column.index] ?? []))) return [];
    markUsed(cell);
    return cell.text.split(PHONE_SEPARATOR).flatMap((text) => {
      const note = noteOf({ ...cell, text });
      const isFax = /fax/i.test(text);
      const { phone, rest } = readPhone(text, country);
      if (!phone || isFax) {
        if (text) row.notes.push(note);
        if (text && !isFax) row.report('unreadable_phone', { ...cell, text });
        return [];
      }
      // A second number is noted by itself, and an extension or a remark with its number.
      if (rest && readPhone(rest, country).phone) row.notes.push(noteOf({ ...cell, text: rest }));
      else if (!ONLY_A_LABEL.test(rest)) row.notes.push(note);
      return { phone, note };
    });
  });
}

function positionIn(text: string): Position | null {
  const reading = readPosition(text);
  return reading.ok ? reading.position : null;
}

function positionOfPair(...cells: Cell[]): Position | null {
  const texts = cells.map(({ number, text }) =>
    String(number ?? text)
      .replace(/(?<=\d),(?=\d)/, '.')
      // An accountant's way to write a negative number.
      .replace(/^\((.*)\)$|^([\d.]+)-$/, '-$1$2'),
  );
  const [lat = NaN, lon = NaN] = texts.map((text) => (DECIMAL.test(text) ? Number(text) : NaN));
  return latitude.safeParse(lat).success && longitude.safeParse(lon).success
    ? { lat, lon }
    : positionIn(texts.join('; '));
}

function readPin(row: RowCells, { isVerbatim }: Options): RowValues['pin'] {
  const pair = [row.of('latitude')[0], row.of('longitude')[0]].filter((cell) => !!cell);
  const sources = [
    { cells: pair, position: pair.length === 2 ? positionOfPair(...pair) : null },
    ...row
      .of('position')
      .map((cell) => ({ cells: [cell], position: positionIn(cell.link ?? cell.text) })),
  ];
  let pin: Position | null = null;
  for (const { cells, position } of sources) {
    // Other tools write 0, 0 for "not placed".
    const isPlaced = position && (isVerbatim || position.lat || position.lon);
    if (position && (!pin || !isPlaced)) markUsed(...cells);
    if (isPlaced) pin ??= position;
    const text = cells.map((cell) => cell.link ?? cell.text).join('; ');
    if (!position && cells[0]) row.report('unreadable_position', { ...cells[0], text });
  }
  for (const cell of row.all) {
    if (!cell.link || (cell.isUsed && cell.column.field === 'position')) continue;
    const linked: Position | null = pin ? null : positionIn(cell.link);
    if (linked) pin = linked;
    else if (cell.link !== cell.text) row.notes.push(noteOf({ ...cell, text: cell.link }));
  }
  if (!pin) return null;

  const [[given], [rough]] = [row.of('pinPrecision'), row.of('approximate')];
  const precision = PRECISIONS.find((name) => name === given?.text.toLowerCase());
  const isRough = /^(y|yes|true|1|x)$/i.test(rough?.text ?? '');
  if (precision) markUsed(given);
  if (isRough || /^(n|no|false|0)$/i.test(rough?.text ?? '')) markUsed(rough);
  const pinPrecision = isRough && precision !== 'area' ? 'street' : (precision ?? 'exact');
  return { ...pin, pinPrecision };
}

/** Makes the function that reads a row under these columns. */
export function rowReader(chosen: Column[], options: Options): (row: Row) => RowValues {
  const columns = indexColumns(chosen);
  const headers = columns.map(({ header }) => header);
  const labels = headers.map((header) => labelColumnsOf(headers, header));
  const readAddress = addressReader(columns);
  const readMachines = machineReader(columns);

  return (fileRow) => {
    const row = new RowCells(fileRow, columns, options.isVerbatim);
    const [id] = row.of('customerId');
    const [ownAddress] = options.isVerbatim ? row.of('street') : [];
    // Another program's number for a customer stays in the notes. The app's own id says nothing.
    markUsed(ownAddress, options.isVerbatim ? id : undefined);
    const values = {
      name: readName(row),
      addressText: ownAddress?.text ?? readAddress(row),
      customerId: id?.text ?? '',
      phones: readPhones(row, labels, options),
      pin: readPin(row, options),
      machines: readMachines(row),
    };
    const rest = row.all.filter(({ isUsed }) => !isUsed);
    const linesOf = (isPlain: boolean): string[] =>
      rest.filter(({ column }) => !column.prefix === isPlain).map(noteOf);
    const unknown = rest.filter(({ column }) => column.isUnknown);
    return {
      ...values,
      notes: [...linesOf(true), ...row.notes, ...linesOf(false)],
      unknown: new Map(unknown.map(({ column, text }) => [column.index, compact(text)])),
      problems: row.problems,
    };
  };
}
