import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { statusSchema } from './status';

export const locationStateSchema = z.enum(
  ['on', 'approximate', 'off', 'denied'],
  'The location state is on, approximate, off or denied',
);
export type LocationState = z.infer<typeof locationStateSchema>;

export const pingSchema = z.object({
  id: field.id,
  taskId: field.id,
  lat: field.latitude,
  lon: field.longitude,
  accuracyM: z.number().min(0).nullable().default(null),
  at: field.instant,
});
export type Ping = z.infer<typeof pingSchema>;

export const pingBatchInput = z.object({
  // Each ping is checked on its own, so that a bad one never fails its batch.
  pings: z
    .array(
      z.unknown().describe('A ping: id, taskId, lat, lon, accuracyM (may be null), at'),
      'Give the pings as a list',
    )
    .max(LIMITS.pingsPerRequest, `Send at most ${LIMITS.pingsPerRequest} pings at once`),
  location: locationStateSchema.nullish(),
});

export const pingReceiptSchema = z.object({
  stored: z.number(),
  duplicates: z.number(),
  rejected: z.array(z.object({ id: z.string().nullable(), code: z.string() })),
  activeTaskId: z.string().nullable(),
  /** Rises when the admin edits that task, to a new address for instance. */
  activeTaskVersion: z.number().nullable(),
  /** Changes when the caller's inbox does, which a phone in a pocket learns in no other way. */
  latestNotificationId: z.string().nullable(),
});
export type PingReceipt = z.infer<typeof pingReceiptSchema>;

export const trailPointSchema = z.object({
  technicianId: z.string(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable(),
  at: z.string(),
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

export const liveTechnicianSchema = z.object({
  technicianId: z.string(),
  name: z.string(),
  taskId: z.string(),
  taskTitle: z.string(),
  status: statusSchema,
  /** Null until the phone has reported on this visit. */
  location: locationStateSchema.nullable(),
  lastContactAt: z.string().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  lastSeenAt: z.string().nullable(),
  stale: z.boolean(),
});
export type LiveTechnician = z.infer<typeof liveTechnicianSchema>;
