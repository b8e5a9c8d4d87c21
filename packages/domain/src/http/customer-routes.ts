import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import * as customer from '../records/customer';
import { nextCursor, pageQuery, type Route, searchText } from './route';

const customersQuery = pageQuery.extend({ q: searchText });

const geocodeQuery = z.strictObject({
  q: field.requiredText(LIMITS.search, 'Enter an address to look for'),
});

export const customerRoutes = {
  listCustomers: {
    endpoint: 'GET /customers',
    summary: 'Customers, by name',
    access: 'admin',
    query: customersQuery,
    reply: z.object({ customers: z.array(customer.customerSchema), nextCursor }),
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
    summary: 'Search the stored addresses that have a pin',
    access: 'admin',
    query: geocodeQuery,
    reply: z.object({ results: z.array(customer.placeSchema) }),
  },
} as const satisfies Record<string, Route>;
