import type { Position, Sharing, Task, TaskEvent, Track } from '@dispatch/domain';
import type { Notice, QueuedStep } from '../work/types';

export interface Step extends QueuedStep {
  /** The version of the task that the technician was looking at. */
  base: number;
  position: Position | null;
}

/** A task as the server last gave it. */
export interface TaskCopy {
  task: Task;
  events: TaskEvent[];
}

export interface VisitProgress {
  visitId: string;
  track: Track;
  arrivalPrompt: 'not_yet' | 'showing' | 'dismissed';
}

/** What a phone keeps for one technician on one server. It is replaced, never changed in place. */
export interface Saved {
  copies: readonly TaskCopy[];
  steps: readonly Step[];
  pingCount: number;
  /** Null until the first refresh. */
  snapshot: { hasOlderHistory: boolean } | null;
  notices: Notice[];
  sharing: Sharing & { switchedOnAt: number };
  progress: VisitProgress | null;
  /** The id of the last Start travel that was tapped on this device. */
  startedHere: string | null;
}

/** The parts that are each stored as one document. */
export const FIRST_DOCUMENTS = {
  snapshot: null,
  notices: [],
  sharing: {
    sharingEnabled: true,
    switchedOnAt: 0,
    permission: 'undetermined',
    servicesEnabled: true,
  },
  progress: null,
  startedHere: null,
} satisfies Partial<Saved>;
