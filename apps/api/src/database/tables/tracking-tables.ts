import type { LocationState, Time, VisitEnd } from '@dispatch/domain';
import type { Generated } from 'kysely';

export interface TrackingTables {
  /** An open visit also holds its newest ping, so that the live map reads no pings. */
  visits: {
    seq: number;
    taskId: string;
    technicianId: string;
    /** Whom the task was for at the time. Null where release 1.0 did not record it. */
    customerId: string | null;
    /** The timeline entry that began it. */
    startSeq: number;
    startedAt: Time;
    arrivedAt: Time | null;
    endedAt: Time | null;
    endedBy: VisitEnd | null;
    timeUncertain: Generated<0 | 1>;
    /** No position from after this is kept. */
    assignmentEndedAt: Time | null;
    /** When the technician's own completion or Pause arrived; null if neither ended the visit. */
    ownEndReceivedAt: Time | null;
    /** The device that tracks the visit, and since when. */
    deviceId: string | null;
    claimedAt: Time | null;
    /** The latest upload from that device, and what it said. */
    reportedAt: Time | null;
    location: LocationState | null;
    hasFix: 0 | 1 | null;
    lat: number | null;
    lon: number | null;
    accuracyM: number | null;
    lastSeenAt: Time | null;
    /** JSON. */
    checkpoints: string | null;
    /** How many uploads have added to its trail. */
    batches: Generated<number>;
  };
  pings: {
    taskId: string;
    id: string;
    technicianId: string;
    lat: number;
    lon: number;
    accuracyM: number | null;
    at: Time;
    timeUncertain: Generated<0 | 1>;
    /** The visit, and which of its uploads brought the ping. Null on pings that 1.0 stored. */
    visitSeq: number | null;
    batch: number | null;
  };
}

export const TRACKING_TABLES = ['visits', 'pings'] as const;
