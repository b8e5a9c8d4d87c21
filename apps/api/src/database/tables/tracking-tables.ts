import type { LocationState, Time } from '@dispatch/domain';

export interface TrackingTables {
  /** An open visit also holds its newest ping, so that the live map reads no pings. */
  visits: {
    seq: number;
    taskId: string;
    technicianId: string;
    startedAt: Time;
    endedAt: Time | null;
    location: LocationState | null;
    lat: number | null;
    lon: number | null;
    accuracyM: number | null;
    lastSeenAt: Time | null;
  };
  pings: {
    taskId: string;
    id: string;
    technicianId: string;
    lat: number;
    lon: number;
    accuracyM: number | null;
    at: Time;
  };
}

export const TRACKING_TABLES = ['visits', 'pings'] as const;
