import type { FieldChange, Status, Task, TaskEvent } from '@dispatch/domain';
import { FIRST_TRACKING_DOCUMENTS, type SavedTracking, type StepTracking } from './saved-tracking';

export interface QueuedStep {
  id: string;
  taskId: string;
  taskTitle: string;
  /** Null for a note. */
  toStatus: Status | null;
  note: string | null;
  at: string;
}

/** One for each task and kind. It stays until dismissed. */
export interface Notice {
  id: string;
  /** `withdrawn`: an accepted job was cancelled, reassigned or handed out afresh. */
  kind: 'edited' | 'withdrawn' | 'refused' | 'set_aside';
  taskId: string;
  taskTitle: string;
  message: string;
  changes: FieldChange[];
  steps: Pick<QueuedStep, 'id' | 'toStatus' | 'note' | 'at'>[];
}

export interface Step extends QueuedStep, StepTracking {
  /** The version of the task that the technician was looking at. */
  base: number;
}

/** A task as the server last gave it. */
export interface TaskCopy {
  task: Task;
  events: TaskEvent[];
}

/** What a phone keeps for one technician on one server. It is replaced, never changed in place. */
export interface Saved extends SavedTracking {
  copies: readonly TaskCopy[];
  steps: readonly Step[];
  pingCount: number;
  /** Null until the first refresh. */
  snapshot: { hasOlderHistory: boolean } | null;
  notices: Notice[];
}

/** The parts that are each stored as one document. */
export const FIRST_DOCUMENTS = {
  snapshot: null,
  notices: [],
  ...FIRST_TRACKING_DOCUMENTS,
} satisfies Partial<Saved>;
export type { VisitProgress } from './saved-tracking';
