import {
  type ImportField,
  newCustomerInput,
  newMachineInput,
  type NewMachine,
  type Position,
  type PositionReading,
  readPosition,
} from '@dispatch/domain';
import { addressReader, type Column, tidyCell } from './cells';
import { fieldNamedBy } from './headers';
import { quote } from './table';

/** One row's customer and machine. What could not be used is in `notes`, and `problems` says so. */
export interface RowValues {
  name: string;
  addressText: string;
  customerId: string;
  phones: string[];
  pin: Position | null;
  isPinApproximate: boolean;
  machine: NewMachine | null;
  notes: string[];
  problems: string[];
}

const { phone: phoneInput, lat: latitude, lon: longitude } = newCustomerInput.shape;
const DECIMAL = /^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i;

function readColumnPair(latText: string, lonText: string): PositionReading {
  if (!latText || !lonText) return { ok: false, reason: 'Give both latitude and longitude' };
  const texts = [latText, lonText].map((text) => text.replace(/(?<=\d),(?=\d)/, '.'));
  const [lat = NaN, lon = NaN] = texts.map((text) => (DECIMAL.test(text) ? Number(text) : NaN));
  return latitude.safeParse(lat).success && longitude.safeParse(lon).success
    ? { ok: true, position: { lat, lon } }
    : readPosition(texts.join('; '));
}

/**
 * Makes the function that reads a row under these columns. `isVerbatim` is for the app's own export,
 * where "N/A" is what a user typed.
 */
export function rowReader(columns: Column[], isVerbatim: boolean): (cells: string[]) => RowValues {
  const readAddress = addressReader(columns);
  const indexes = new Map<ImportField, number[]>();
  columns.forEach(({ field }, index) => indexes.set(field, [...(indexes.get(field) ?? []), index]));
  // A column that the admin sends to the notes keeps its header there.
  const labels = columns.map(({ field, header }) =>
    field === 'notes' && header && fieldNamedBy(header) !== 'notes' ? `${header}: ` : '',
  );

  return (raw) => {
    const cells = columns.map(({ field }, index) => {
      const cell = field === 'skip' ? '' : (raw[index] ?? '');
      const text = isVerbatim || !cell ? cell.trim() : tidyCell(cell, field);
      return text && `${labels[index]}${text}`;
    });
    const all = (field: ImportField): string[] =>
      (indexes.get(field) ?? []).flatMap((index) => cells[index] || []);
    const first = (field: ImportField): string => all(field)[0] ?? '';
    const notes = all('notes');
    const problems: string[] = [];
    function keepInNotes(what: string, text: string, reason = ''): null {
      notes.push(`${what}: ${text}`);
      problems.push(`${what} ${quote(text)} goes to the notes. ${reason}`);
      return null;
    }

    function readPhone(text: string): string | null {
      const { data, error } = phoneInput.safeParse(text);
      return data ?? keepInNotes('Phone', text, error?.issues[0]?.message);
    }

    function readPin(): Position | null {
      const [lat, lon] = [first('latitude'), first('longitude')];
      const readings = all('position').map((text) => ({ text, reading: readPosition(text) }));
      if (lat || lon)
        readings.unshift({
          text: [lat, lon].filter(Boolean).join('; '),
          reading: readColumnPair(lat, lon),
        });
      for (const { text, reading } of readings) {
        if (!reading.ok) keepInNotes('Position', text, reading.reason);
        // Other tools write 0, 0 for "not placed".
        else if (isVerbatim || reading.position.lat || reading.position.lon)
          return reading.position;
      }
      return null;
    }

    function readMachine(): NewMachine | null {
      const [brand, model, serial] = [first('brand'), first('model'), first('serial')];
      if (!brand && !model && !serial) return null;
      const { data, error } = newMachineInput.safeParse(
        brand ? { brand, model, serial } : { brand: model || 'Machine', model: '', serial },
      );
      const text = [brand, model, serial].filter(Boolean).join(' ');
      return data ?? keepInNotes('Machine', text, error.issues[0]?.message);
    }

    const person = `${first('firstName')} ${first('lastName')}`.trim();
    const names = new Set([...all('company'), ...all('name'), person, ...all('contact')]);
    const [name = '', contact] = [...names].filter(Boolean);
    if (contact) notes.push(`Contact: ${contact}`);
    return {
      name,
      addressText: isVerbatim ? first('street') : readAddress(cells),
      customerId: first('customerId'),
      phones: all('phone').flatMap((text) => readPhone(text) ?? []),
      pin: readPin(),
      isPinApproximate: /^(y|yes|true|1|x)$/i.test(first('approximate')),
      machine: readMachine(),
      notes,
      problems,
    };
  };
}
