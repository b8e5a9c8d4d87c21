import * as z from 'zod';
import * as ping from '../records/ping';
import { filter, type Route } from './route';

const trailCursor = z
  .string()
  .regex(/^c(_\d{1,10}-\d{1,10})*$/, 'Give the cursor of an earlier reply');

export const trackingRoutes = {
  sendPings: {
    endpoint: 'POST /pings',
    summary: 'Store pings and report the location state',
    access: 'technician',
    body: ping.pingBatchInput,
    reply: ping.uploadReplySchema,
  },
  listLive: {
    endpoint: 'GET /technicians/live',
    summary: 'Everyone on a visit',
    access: 'admin',
    reply: z.object({ technicians: z.array(ping.liveTechnicianSchema) }),
  },
  getTrail: {
    endpoint: 'GET /tasks/:id/trail',
    summary: 'The pings of a task, by time; with `after`, only those that have arrived since',
    access: 'member',
    query: z.strictObject({ after: filter(trailCursor) }),
    reply: ping.trailSchema,
  },
} as const satisfies Record<string, Route>;
