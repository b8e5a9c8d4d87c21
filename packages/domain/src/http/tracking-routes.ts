import * as z from 'zod';
import * as ping from '../records/ping';
import { type Route } from './route';

export const trackingRoutes = {
  sendPings: {
    endpoint: 'POST /pings',
    summary: 'Store pings and report the location state',
    access: 'technician',
    body: ping.pingBatchInput,
    reply: ping.pingReceiptSchema,
  },
  listLive: {
    endpoint: 'GET /technicians/live',
    summary: 'Everyone on a visit',
    access: 'admin',
    reply: z.object({ technicians: z.array(ping.liveTechnicianSchema) }),
  },
  getTrail: {
    endpoint: 'GET /tasks/:id/trail',
    summary: 'The pings of a task, by time',
    access: 'member',
    reply: z.object({ points: z.array(ping.trailPointSchema) }),
  },
} as const satisfies Record<string, Route>;
