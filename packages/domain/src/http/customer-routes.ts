import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import * as customer from '../records/customer';
import {
  FILE_TOO_LARGE,
  importFieldSchema,
  importResultSchema,
  XLSX_TYPE,
} from '../records/import';
import { MINUTE } from '../time';
import { bytes, filter, nextCursor, pageQuery, type Route, searchText } from './route';

const customersQuery = pageQuery.extend({ q: searchText });

const geocodeQuery = z.strictObject({
  q: field.requiredText(LIMITS.address, 'Enter an address to look for'),
});

const similarQuery = z.strictObject({
  phone: filter(field.text(LIMITS.name)),
  addressText: filter(field.text(LIMITS.address)),
});
const similarSchema = z.object({
  customer: customer.customerSchema,
  same: z.array(z.enum(['phone', 'address'])),
});

const rowNumbers = z
  .string()
  .regex(/^\d{1,7}(,\d{1,7})*$/, 'Give numbers of rows, separated by commas')
  .transform((list) => list.split(',').map(Number));

const importQuery = z.strictObject({
  /** Rows that are, and rows that are not, the stored customer whom they resemble. */
  sameRows: filter(rowNumbers),
  newRows: filter(rowNumbers),
  preview: filter(z.stringbool('Give true or false')),
  /** What each column holds, from left to right, separated by commas. */
  columns: filter(
    field
      .text(LIMITS.freeText)
      .transform((list) => list.split(',').map((name) => name.trim() || 'skip'))
      .pipe(z.array(importFieldSchema)),
  ),
  headerRow: filter(
    z
      .string()
      .regex(/^\d{1,7}$/, 'Give the number of the row, or 0 for no header')
      .transform(Number),
  ),
});

const completedQuery = z
  .strictObject({
    from: filter(field.calendarDay),
    to: filter(field.calendarDay),
    timeZone: filter(field.timeZone),
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'The last day comes before the first',
  });

const FILE_TIMEOUT_MS = 2 * MINUTE;

export const customerRoutes = {
  listCustomers: {
    endpoint: 'GET /customers',
    summary: 'Customers, by name',
    access: 'admin',
    query: customersQuery,
    reply: z.object({ customers: z.array(customer.customerSchema), nextCursor }),
  },
  listSimilarCustomers: {
    endpoint: 'GET /customers/similar',
    summary: 'Customers with this phone number or address',
    access: 'admin',
    query: similarQuery,
    reply: z.object({ matches: z.array(similarSchema) }),
  },
  getShopArea: {
    endpoint: 'GET /customers/area',
    summary: "Where the customers' pins are: one place for each district, the busiest first",
    access: 'admin',
    reply: z.object({ places: z.array(z.object({ lat: z.number(), lon: z.number() })) }),
  },
  createCustomer: {
    endpoint: 'POST /customers',
    summary: 'Add a customer',
    access: 'admin',
    body: customer.newCustomerInput,
    status: 201,
    reply: customer.customerDetailSchema,
  },
  getCustomer: {
    endpoint: 'GET /customers/:id',
    summary: 'A customer with their machines',
    access: 'member',
    reply: customer.customerDetailSchema,
  },
  editCustomer: {
    endpoint: 'PATCH /customers/:id',
    summary: 'Change a customer; a pin can be moved, never cleared',
    access: 'admin',
    body: customer.customerEditInput,
    reply: customer.customerDetailSchema,
  },
  deleteCustomer: {
    endpoint: 'DELETE /customers/:id',
    summary: 'Delete a customer with no open tasks',
    access: 'admin',
    status: 204,
  },
  addMachine: {
    endpoint: 'POST /customers/:id/machines',
    summary: 'Add a machine',
    access: 'admin',
    body: customer.newMachineInput,
    status: 201,
    reply: customer.machineSchema,
  },
  editMachine: {
    endpoint: 'PATCH /machines/:id',
    summary: 'Change a machine',
    access: 'admin',
    body: customer.machineEditInput,
    reply: customer.machineSchema,
  },
  removeMachine: {
    endpoint: 'DELETE /machines/:id',
    summary: 'Remove a machine; its tasks keep showing it',
    access: 'admin',
    status: 204,
  },
  geocode: {
    endpoint: 'GET /geocode',
    summary: 'Stored places with this address, or on its street or postcode',
    access: 'admin',
    query: geocodeQuery,
    reply: z.object({ results: z.array(customer.placeSchema) }),
  },
  importCustomers: {
    endpoint: 'POST /import/customers',
    summary: 'Add the customers and machines of a CSV or XLSX file, all or nothing',
    access: 'admin',
    query: importQuery,
    body: bytes,
    upload: { maxBytes: LIMITS.import.bytes, tooLarge: FILE_TOO_LARGE },
    timeoutMs: FILE_TIMEOUT_MS,
    reply: importResultSchema,
  },
  getImportProgress: {
    endpoint: 'GET /import/progress',
    summary: 'How many records the running import has written, or null',
    access: 'admin',
    reply: z.object({ progress: z.object({ written: z.number(), total: z.number() }).nullable() }),
  },
  exportCustomers: {
    endpoint: 'GET /export/customers.xlsx',
    summary: 'All customers with their machines, as the import reads them',
    access: 'admin',
    download: { contentType: XLSX_TYPE, name: 'customers.xlsx' },
    timeoutMs: FILE_TIMEOUT_MS,
    reply: bytes,
  },
  exportTasks: {
    endpoint: 'GET /export/tasks.xlsx',
    summary: 'The tasks completed on a range of days',
    access: 'admin',
    query: completedQuery,
    download: { contentType: XLSX_TYPE, name: 'completed-jobs.xlsx' },
    timeoutMs: FILE_TIMEOUT_MS,
    reply: bytes,
  },
} as const satisfies Record<string, Route>;
