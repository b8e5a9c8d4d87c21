import {
  type ImportColumn,
  type ImportField,
  phonesIn,
  readPosition,
  truncate,
} from '@dispatch/domain';
import { tidyCell } from './cells';
import { NOTES_HEADER, VAGUE_HEADER } from './header-names';
import { fieldNamedBy, isAboutMachine, numberIn } from './headers';
import { type Row, widthOf } from './table';

const SAMPLES = 20;
const EXAMPLES = 3;
const SHOWN_LENGTH = 80;
const NAME_FIELDS: ImportField[] = ['company', 'name', 'firstName', 'lastName', 'contact'];
const NOT_A_PHONE_HEADER = /\b(id|account|code|ref|vat|tax|iban|date)\b/i;

/** `field` is 'skip' for as long as nothing is known of the column. */
interface Guess {
  index: number;
  header: string;
  values: string[];
  field: ImportField;
}

const most = (values: string[], test: (value: string) => boolean): boolean =>
  values.filter(test).length > values.length * 0.7;
const isPosition = (value: string): boolean =>
  /\d[.,]\d{3}|[/+°]/.test(value) && readPosition(value).ok;
const isPhone = (value: string): boolean =>
  /^[+0(]|\d[ -]\d/.test(value) &&
  !/^(\d{4}-\d\d-\d\d|\d\d?[-./]\d\d?[-./]\d{2,4}|\d{5}-\d{4})$/.test(value) &&
  phonesIn(value)[0]?.start === 0;
const isHouseNumber = (value: string): boolean => /^\d{1,4} ?[a-z]?([-/]\d+[a-z]?)?$/i.test(value);
const isStreet = (value: string): boolean =>
  /^\d+\w?,? \p{L}{2}|^\p{L}.{3,} \d+\w?(,|$)/u.test(value);
const isCode = (value: string): boolean => /^\p{Lu}{0,4}[-#]?\d+$/u.test(value);

function samplesOf(body: Row[], index: number): string[] {
  const values = new Set<string>();
  for (const { cells, details } of body) {
    const link = details?.[index]?.link;
    const cell = cells[index];
    const text =
      cell && tidyCell(link && !isStreet(cell) && isPosition(link) ? link : cell, 'skip');
    if (text && values.add(text).size === SAMPLES) break;
  }
  return [...values];
}

/** Settles a known header that can mean two things. */
function byNeighbours({ field, header, values }: Guess, others: Guess[]): ImportField {
  const has = (...fields: ImportField[]): boolean => others.some((o) => fields.includes(o.field));
  if (field === 'street' && most(values, isPosition)) return 'position';
  // "Position" is also a job title, and "PIN" an Indian postcode.
  if (field === 'position' && most(values, (value) => /^\d{6}$/.test(value))) return 'postcode';
  if (field === 'position' && values.length > 0 && !values.some((value) => /[\d/]/.test(value)))
    return 'skip';
  if (VAGUE_HEADER.test(header)) {
    const rivals = field === 'name' ? NAME_FIELDS : [field, 'fullAddress'];
    if (others.some((o) => rivals.includes(o.field) && !VAGUE_HEADER.test(o.header))) return 'skip';
  }
  if (field === 'name') {
    const isCustomers = (text: string): boolean => /^\W*(customer|client|display)/i.test(text);
    if (most(values, isCode) && has(...NAME_FIELDS)) return 'customerId';
    if (others.some((o) => o.field === 'name' && isCustomers(o.header) && !most(o.values, isCode)))
      return isCustomers(header) ? field : 'contact';
    if (!isCustomers(header) && !has('name') && has('firstName') !== has('lastName'))
      return has('firstName') ? 'lastName' : 'firstName';
  }
  // Where the person has columns of their own, the "contact" is the business.
  if (field === 'contact' && has('firstName') && !has('name', 'company')) return 'name';
  // Beside a make, a column called "Machine" is its model.
  const isMachine = (text: string): boolean =>
    /^(machine|equipment|asset)[ \d]*(name)?[ \d]*$/i.test(text);
  const own = others.filter((other) => numberIn(other.header) === numberIn(header));
  if (isMachine(header) && own.some((o) => o.field === 'brand' && !isMachine(o.header)))
    return own.some((other) => other.field === 'model') ? 'skip' : 'model';
  return field;
}

/** What a column with an unknown header holds, if its values show it. */
function byValues({ index, header, values }: Guess, all: Guess[]): ImportField {
  const has = (...fields: ImportField[]): boolean => all.some((o) => fields.includes(o.field));
  if (NOTES_HEADER.test(header) || isAboutMachine(header)) return 'skip';
  if (most(values, isPosition)) return 'position';
  if (!has('phone') && !NOT_A_PHONE_HEADER.test(header) && most(values, isPhone)) return 'phone';
  if (!has('street', 'fullAddress') && most(values, isStreet)) return 'street';
  // The first column's numbers count the rows.
  const street = index > 0 && [all[index - 1], all[index + 1]].find((o) => o?.field === 'street');
  const lacksNumber = street && !has('houseNumber') && !most(street.values, isStreet);
  return lacksNumber && most(values, isHouseNumber) ? 'houseNumber' : 'skip';
}

/** A remark is a machine's when it changes between the rows of one customer. */
function changesByMachine(index: number, all: Guess[], body: Row[]): boolean {
  const owners = all.filter(({ field }) => NAME_FIELDS.includes(field) || field === 'street');
  const lastOf = new Map<string, string>();
  let [owner, balance] = ['', 0];
  for (const { cells } of body) {
    owner = owners.map((column) => cells[column.index]).join('') || owner;
    const [value, last] = [cells[index]?.trim(), lastOf.get(owner)];
    if (value && last) balance += value === last ? -1 : 2;
    if (value) lastOf.set(owner, value);
  }
  return balance > 0;
}

/** What each column holds. One that is not understood goes to the notes, so none is dropped. */
export function guessColumns(header: Row | undefined, body: Row[]): ImportColumn[] {
  const width = body.reduce((w, row) => Math.max(w, widthOf(row)), header ? widthOf(header) : 0);
  const named = Array.from({ length: width }, (_, index): Guess => {
    const text = header?.cells[index]?.replace(/\s+/g, ' ').trim() ?? '';
    return { index, header: text, values: samplesOf(body, index), field: fieldNamedBy(text) };
  });
  const guesses = named.map((guess) => ({
    ...guess,
    field: byNeighbours(
      guess,
      named.filter((other) => other !== guess),
    ),
  }));
  const unsure = guesses.filter(
    (guess) => guess.field === 'skip' && !NOTES_HEADER.test(guess.header),
  );
  for (const guess of unsure) guess.field = byValues(guess, guesses);

  const hasMachines = guesses.some(({ field }) => ['brand', 'model', 'serial'].includes(field));
  const hasMachineNotes = guesses.some(({ field }) => field === 'machineNotes');
  return guesses.map((guess) => {
    const { index, field, values } = guess;
    const isOpen = unsure.includes(guess)
      ? field === 'skip'
      : field === 'notes' && !hasMachineNotes;
    const isMachines =
      isOpen &&
      hasMachines &&
      (isAboutMachine(guess.header) || changesByMachine(index, guesses, body));
    return {
      header: truncate(guess.header, SHOWN_LENGTH),
      examples: values.slice(0, EXAMPLES).map((value) => truncate(value, SHOWN_LENGTH)),
      field: isMachines ? 'machineNotes' : field === 'skip' ? 'notes' : field,
      isUnsure: unsure.includes(guess) && values.length > 0,
    };
  });
}
