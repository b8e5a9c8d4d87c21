import * as z from 'zod';
import { visitSchema } from '../records/visit';
import type { Route } from './route';

export const visitRoutes = {
  listVisits: {
    endpoint: 'GET /tasks/:id/visits',
    summary: 'The visits made for a task, oldest first, with their minutes',
    access: 'member',
    reply: z.object({ visits: z.array(visitSchema) }),
  },
} as const satisfies Record<string, Route>;
