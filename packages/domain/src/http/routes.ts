import type * as z from 'zod';
import { accountRoutes } from './account-routes';
import { customerRoutes } from './customer-routes';
import { notificationRoutes } from './notification-routes';
import { shopRoutes } from './shop-routes';
import { stepRoutes } from './step-routes';
import { taskRoutes } from './task-routes';
import { trackingRoutes } from './tracking-routes';
import { visitRoutes } from './visit-routes';

export type { Route } from './route';

/** The whole HTTP contract. The server, the typed client and the OpenAPI document all read it. */
export const routes = {
  ...accountRoutes,
  ...shopRoutes,
  ...customerRoutes,
  ...taskRoutes,
  ...stepRoutes,
  ...visitRoutes,
  ...trackingRoutes,
  ...notificationRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;

export type Reply<Name extends RouteName> = Routes[Name] extends { reply: infer Schema }
  ? z.output<Schema>
  : undefined;
