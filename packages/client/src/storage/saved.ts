import type { ErrorBody, FieldChange, LostTask, Status, Task, TaskEvent } from '@dispatch/domain';
import { FIRST_TRACKING_DOCUMENTS, type SavedTracking, type StepTracking } from './saved-tracking';

export type StepContent =
  /** `fromStatus` is what was on screen. Release 1.0 did not record it. */
  | { kind: 'status'; fromStatus: Status | null; toStatus: Status; note: string | null }
  | { kind: 'note'; fromStatus: null; toStatus: null; note: string };

export type QueuedStep = StepContent & {
  id: string;
  taskId: string;
  taskTitle: string;
  at: string;
};

/** What a step remembers of its task, since it can outlive both the phone's and the server's copy. */
export type TaskSummary = Pick<LostTask, 'type' | 'machineText' | 'customer' | 'createdAt'>;

export type Step = QueuedStep &
  StepTracking & {
    /** The version of the task that the technician was looking at. */
    base: number;
    /** The assignment that they were looking at. Release 1.0 did not record it. */
    assignmentId: string | null;
    summary: TaskSummary;
    /** The ids of the steps that it comes after, whatever the clock says. */
    after?: string[];
    /** The server had it once, and lost it in a restore. */
    isResent?: true;
  };

export type StatusStep = Extract<Step, { kind: 'status' }>;

export const isStartTravel = (step: StepContent): boolean => step.toStatus === 'en_route';

/** A step that the server has acknowledged. It is kept in case the server is restored. */
export type SentStep = Step & {
  /** The server's time at the next refresh, since the phone's clock may be years off. */
  sentAt: number | null;
};

export type Cause = Pick<ErrorBody, 'code' | 'values'>;

/** One for each task and kind. It stays until dismissed. */
export interface Notice {
  id: string;
  /** `withdrawn`: an accepted job was cancelled, reassigned or handed out afresh. */
  kind: 'edited' | 'withdrawn' | 'refused' | 'set_aside';
  taskId: string;
  taskTitle: string;
  /** Kept here, since the task may have left the phone. */
  customer: { id: string; name: string } | null;
  /** Null for a step that its technician set aside. */
  cause: Cause | null;
  changes: FieldChange[];
  steps: Step[];
}

/** Tells the technician of a restore. It stays until dismissed. */
export interface RestoreReport {
  resentCount: number;
  /** The titles of the tasks that the server had lost. */
  lostTitles: string[];
}

/** A task that the server has lost, kept with its steps until the server takes it back. */
export interface HandIn {
  task: LostTask;
  steps: Step[];
}

/** A task as the server last gave it. */
export interface TaskCopy {
  task: Task;
  events: TaskEvent[];
  /** The server's name for this copy as the last refresh gave it. */
  tag?: string;
}

/** What a phone keeps for one technician. It is replaced, never changed in place. */
export interface Saved extends SavedTracking {
  copies: readonly TaskCopy[];
  steps: readonly Step[];
  /** In the order in which they were acknowledged. */
  sent: readonly SentStep[];
  pingCount: number;
  /** Null until the first refresh. */
  snapshot: {
    hasOlderHistory: boolean;

    listId: string | null;
  } | null;
  /** From the server's last reply. It goes with each request, so that a restore is noticed. */
  historyMark: string | null;
  notices: Notice[];
  restore: RestoreReport | null;
  handIns: HandIn[];
}

/** The parts that are each stored as one document. */
export const FIRST_DOCUMENTS = {
  snapshot: null,
  historyMark: null,
  notices: [],
  restore: null,
  handIns: [],
  ...FIRST_TRACKING_DOCUMENTS,
} satisfies Partial<Saved>;
