import * as z from 'zod';
import { LIMITS } from '../limits';

/** What a column of an imported file can hold, and what the admin calls it. */
export const IMPORT_FIELDS = {
  company: 'Company',
  name: 'Name',
  firstName: 'First name',
  lastName: 'Last name',
  contact: 'Contact person',
  phone: 'Phone',
  street: 'Address or street',
  houseNumber: 'House number',
  addressExtra: 'Building, floor or unit',
  town: 'Town',
  region: 'State or region',
  postcode: 'Postcode',
  country: 'Country',
  fullAddress: 'Whole address',
  position: 'Coordinates or maps link',
  latitude: 'Latitude',
  longitude: 'Longitude',
  approximate: 'Pin is approximate',
  pinPrecision: 'Pin precision',
  notes: 'Customer’s notes',
  brand: 'Machine brand',
  model: 'Machine model',
  serial: 'Serial number',
  machineNotes: 'Machine’s notes',
  customerId: 'Customer ID',
  skip: 'Not imported',
} as const;
export type ImportField = keyof typeof IMPORT_FIELDS;

const FIELD_NAMES = Object.keys(IMPORT_FIELDS) as ImportField[];
export const importFieldSchema = z.enum(
  FIELD_NAMES,
  `A column is one of ${FIELD_NAMES.join(', ')}`,
);

const columnSchema = z.object({
  header: z.string(),
  examples: z.array(z.string()),
  field: importFieldSchema.catch('notes'),
  /** Its header is not understood, so its values or its neighbours decided. */
  isUnsure: z.boolean(),
});
export type ImportColumn = z.infer<typeof columnSchema>;

/** What can be wrong with a row, and what became of it. */
export const IMPORT_PROBLEMS = {
  no_name_column: 'No column is known to hold the name. Say which one does',
  no_address_column: 'No column is known to hold the address. Say which one does',
  no_name: 'Left out: the row has no name',
  no_address: 'Left out: the row has no address',
  name_too_long: `Left out: the name has more than ${LIMITS.name} characters`,
  address_too_long: `Left out: the address has more than ${LIMITS.address} characters`,
  unstorable: 'Left out: the name or address holds characters that cannot be saved',
  too_many_values: 'Left out: more values than the header has. Put quotes around any with a comma',
  above_header: 'Left out: the row is above the header',
  unread_sheet: 'Only one sheet is read. To import another, save it as a file of its own',
  open_quote: 'A quotation mark is not closed, so the row was read to the end of its line',
  hidden_row: 'The row is hidden in the spreadsheet, and is read like the others',
  number_cut: 'The spreadsheet has cut a long number, so it goes to the notes',
  became_date: 'The spreadsheet has made a date of a number, so it goes to the notes',
  unreadable_phone: 'A phone number cannot be read, so it goes to the notes',
  unreadable_position: 'A position cannot be read, so it goes to the notes',
  unreadable_machine: 'A machine cannot be saved, so it goes to the notes',
  continued: 'The row has no name, so its machine goes to the customer above',
  kept_apart: 'The name and address are those of an earlier row, but it differs, so both are kept',
  repeated_machine: 'An earlier row has this machine and serial number, so it is added once',
  notes_cut: `Notes are cut after ${LIMITS.freeText} characters, and the rest is left out`,
  not_changed: 'The customer is already there and stays as they are, so this is left out',
} as const;
export type ImportProblemCode = keyof typeof IMPORT_PROBLEMS;

const problemSchema = z.object({
  /** The number that a spreadsheet shows. */
  row: z.number(),
  code: z.enum(Object.keys(IMPORT_PROBLEMS) as ImportProblemCode[]),
  /** The file's own text, and the header of its column where it is one cell. */
  values: z.object({ text: z.string(), column: z.string().optional() }),
  message: z.string(),
});
export type ImportProblem = Omit<z.infer<typeof problemSchema>, 'message'>;

const contactSchema = z.object({
  name: z.string(),
  addressText: z.string(),
  phone: z.string().nullable(),
});

/** A customer as they will be, with the first of the machines that they gain. */
const listedSchema = contactSchema.extend({
  row: z.number(),
  notes: z.string().nullable(),
  hasPin: z.boolean(),
  machines: z.array(z.string()),
  machinesAdded: z.number(),
});
export type ImportedCustomer = z.infer<typeof listedSchema>;

/** A row that is much like a stored customer. `isSame` is how it is taken. */
const similarSchema = contactSchema.extend({
  row: z.number(),
  stored: contactSchema,
  isSame: z.boolean(),
});
export type SimilarRow = z.infer<typeof similarSchema>;

export const importResultSchema = z.object({
  customersAdded: z.number(),
  customersMatched: z.number(),
  machinesAdded: z.number(),
  problems: z.array(problemSchema),
  addedWithoutPin: z.number(),
  /** The first of the new customers, and of those who were already there. */
  added: z.array(listedSchema),
  matched: z.array(listedSchema),
  similar: z.array(similarSchema),
  /** The sheets of a workbook that are not read. */
  otherSheets: z.array(z.string()),
  /** 0 when the file has no header. */
  headerRow: z.number(),
  columns: z.array(columnSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const FILE_TOO_LARGE = `This file is larger than ${LIMITS.import.bytes / 2 ** 20} MB. Split it, and import each part`;
