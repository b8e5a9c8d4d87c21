import * as z from 'zod';
import * as field from '../input/fields';
import { LIMITS } from '../limits';
import { pinPrecisionSchema } from './customer';
import { statusSchema } from './status';

const locationStateSchema = z.enum(
  ['on', 'approximate', 'off', 'denied', 'hidden'],
  'The location state is on, approximate, off, denied or hidden',
);
export type LocationState = z.infer<typeof locationStateSchema>;

export const pingSchema = z.object({
  id: field.id,
  taskId: field.id,
  lat: field.latitude,
  lon: field.longitude,
  accuracyM: z.number().min(0).nullable().default(null),
  at: field.instant,
  /** The phone's clock has jumped, so the visit's own times may be off as well. */
  clockJumped: z.boolean().optional(),
  /** `at` is the phone's estimate across such a jump. */
  timeUncertain: z.boolean().optional(),
});
export type Ping = z.infer<typeof pingSchema>;

export const pingBatchInput = z.object({
  // Each ping is checked on its own, so that a bad one never fails its batch.
  pings: z
    .array(
      z
        .unknown()
        .describe(
          'A ping: id, taskId, lat, lon, accuracyM (may be null), at, clockJumped?, timeUncertain?',
        ),
      'Give the pings as a list',
    )
    .max(LIMITS.pingsPerRequest, `Send at most ${LIMITS.pingsPerRequest} pings at once`),
  location: locationStateSchema.nullish(),
  /** Whether the device has had a fix lately, whatever has been uploaded of it. */
  hasFix: z.boolean().nullish(),
  deviceId: field.id.nullish(),
  /** When this device took a step of the visit, or was told to take over. The latest one tracks. */
  claim: z.object({ taskId: field.id, at: field.instant }).nullish(),
});

export const uploadReplySchema = z.object({
  stored: z.number(),
  duplicates: z.number(),
  rejected: z.array(z.object({ id: z.string().nullable(), code: z.string() })),
  activeTaskId: z.string().nullable(),
  /** Rises when the admin edits that task, to a new address for instance. */
  activeTaskVersion: z.number().nullable(),
  /** Changes when the caller's inbox does, which a phone in a pocket learns in no other way. */
  latestNotificationId: z.string().nullable(),
  /** Another of the caller's devices tracks the current visit. */
  isTrackedElsewhere: z.boolean(),
});
export type UploadReply = z.infer<typeof uploadReplySchema>;

const trailPointSchema = z.object({
  technicianId: z.string(),
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number().nullable(),
  at: z.string(),
  timeUncertain: z.boolean(),
});
export type TrailPoint = z.infer<typeof trailPointSchema>;

export const trailSchema = z.object({
  points: z.array(trailPointSchema),
  /** Pass it as `after` to get only the points that have arrived since. */
  cursor: z.string(),
  /** False when the points add to those that the caller has. */
  isWhole: z.boolean(),
});
export type Trail = z.infer<typeof trailSchema>;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });

export const liveTechnicianSchema = z.object({
  technicianId: z.string(),
  name: z.string(),
  taskId: z.string(),
  taskTitle: z.string(),
  status: statusSchema,
  customerId: z.string(),
  customerName: z.string(),
  destination: positionSchema.nullable(),
  pinPrecision: pinPrecisionSchema.nullable().catch(null),
  startedAt: z.string(),
  /** Null until the phone has reported on this visit. */
  location: locationStateSchema.exclude(['hidden']).nullable(),
  /** The technician's browser is behind another app, where a phone stops sharing. */
  isPageHidden: z.boolean().default(false),
  /** The technician's latest request of any kind. */
  lastContactAt: z.string().nullable(),
  /** The latest upload from the device that tracks this visit. */
  reportedAt: z.string().nullable(),
  /** What that upload said; null if it did not. */
  hasFix: z.boolean().nullable(),
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  accuracyM: z.number().nullable(),
  lastSeenAt: z.string().nullable(),
  stale: z.boolean(),
  /** Where the dot was a few minutes before `lastSeenAt`, and the length of the trail since. */
  progress: positionSchema.extend({ at: z.string(), travelledM: z.number() }).nullable(),
});
export type LiveTechnician = z.infer<typeof liveTechnicianSchema>;
