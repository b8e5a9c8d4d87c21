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
  town: 'Town',
  region: 'State or region',
  postcode: 'Postcode',
  country: 'Country',
  fullAddress: 'Whole address',
  position: 'Coordinates or maps link',
  latitude: 'Latitude',
  longitude: 'Longitude',
  approximate: 'Pin is approximate',
  notes: 'Notes',
  brand: 'Machine brand',
  model: 'Machine model',
  serial: 'Serial number',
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
  field: importFieldSchema.catch('skip'),
});
export type ImportColumn = z.infer<typeof columnSchema>;

/** `row` is the number that a spreadsheet shows. */
const problemSchema = z.object({ row: z.number(), message: z.string() });
export type ImportProblem = z.infer<typeof problemSchema>;

const listedSchema = z.object({
  row: z.number(),
  name: z.string(),
  addressText: z.string(),
  phone: z.string().nullable(),
  hasPin: z.boolean(),
  machinesAdded: z.number(),
});
export type ImportedCustomer = z.infer<typeof listedSchema>;

export const importResultSchema = z.object({
  customersAdded: z.number(),
  customersMatched: z.number(),
  machinesAdded: z.number(),
  problems: z.array(problemSchema),
  addedWithoutPin: z.number(),
  /** The first of the new customers, and of those who were already there. */
  added: z.array(listedSchema),
  matched: z.array(listedSchema),
  /** 0 when the file has no header. */
  headerRow: z.number(),
  columns: z.array(columnSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
export const FILE_TOO_LARGE = `This file is larger than ${LIMITS.import.bytes / 2 ** 20} MB. Split it, and import each part`;
