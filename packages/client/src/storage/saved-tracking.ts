import type { Position, Sharing, Track } from '@dispatch/domain';

export interface VisitProgress {
  visitId: string;
  track: Track;
  arrivalPrompt: 'not_yet' | 'showing' | 'dismissed';
}

/** What the tracker keeps across restarts. Each key is stored as one document. */
export interface SavedTracking {
  sharing: Sharing & { switchedOnAt: number };
  progress: VisitProgress | null;
  /** The id of the last Start travel that was tapped on this device. */
  startedHere: string | null;
}

export const FIRST_TRACKING_DOCUMENTS: SavedTracking = {
  sharing: {
    sharingEnabled: true,
    switchedOnAt: 0,
    permission: 'undetermined',
    servicesEnabled: true,
  },
  progress: null,
  startedHere: null,
};

/** What the tracker adds to a queued step. */
export interface StepTracking {
  position: Position | null;
}
