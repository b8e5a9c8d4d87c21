import { shopEditInput, shopSchema } from '../records/shop';
import type { Route } from './route';

export const shopRoutes = {
  getShop: {
    endpoint: 'GET /shop',
    summary: "The shop's name, phone, place, time zone and country",
    access: 'member',
    reply: shopSchema,
  },
  editShop: {
    endpoint: 'PATCH /shop',
    summary: "Change the shop's record",
    access: 'admin',
    body: shopEditInput,
    reply: shopSchema,
  },
} as const satisfies Record<string, Route>;
