import type { Position, Prompts, Sharing, Track } from '@dispatch/domain';
import type { ClockWatch } from '../time/clock-jumps';

export interface VisitProgress extends Prompts {
  visitId: string;
  track: Track;
}

/** Whether this device is the one that tracks a visit. */
export interface Claim {
  taskId: string;
  /** When a step or Take over was tapped here; null if neither was. */
  at: string | null;
  /** What the server said, and about which visit; null until it has. */
  answer: { visitId: string; isGranted: boolean } | null;
}

/** What the tracker keeps across restarts. Each key is stored as one document. */
export interface SavedTracking {
  sharing: Sharing & { switchedOnAt: number };
  progress: VisitProgress | null;
  clockWatch: ClockWatch | null;
  deviceId: string | null;
  claim: Claim | null;
  /** The latest visits that this device has seen end. */
  endedVisitIds: string[];
}

export const FIRST_TRACKING_DOCUMENTS: SavedTracking = {
  sharing: {
    sharingEnabled: true,
    switchedOnAt: 0,
    permission: 'undetermined',
    servicesEnabled: true,
  },
  progress: null,
  clockWatch: null,
  deviceId: null,
  claim: null,
  endedVisitIds: [],
};

/** What the tracker adds to a queued step. */
export interface StepTracking {
  position: Position | null;
  /** On a step that starts or continues a visit, which this device then tracks. */
  deviceId?: string;
}
