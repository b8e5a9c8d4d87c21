import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import * as customer from '../records/customer';
import { filter, nextCursor, pageQuery, type Route, searchText } from './route';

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
} as const satisfies Record<string, Route>;
