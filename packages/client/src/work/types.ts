import type { FieldChange, RuleViolation, Status, Task, TaskEvent } from '@dispatch/domain';
import type { StoreApi } from 'zustand/vanilla';

export type SyncMark = 'synced' | 'saved' | 'not_synced';

/** The server's copy with the queued steps on top. An unchanged task keeps its identity. */
export interface WorkTask extends Task {
  events: (TaskEvent & { isQueued?: boolean })[];
  sync: SyncMark;
}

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

export interface WorkState {
  /** Whether a server copy is stored. */
  hasLoaded: boolean;
  /** The technician's tasks, open and closed, newest first. A declined one leaves at once. */
  tasks: WorkTask[];
  visit: WorkTask | null;
  hasOlderHistory: boolean;
  notices: Notice[];
  steps: readonly QueuedStep[];
  pingCount: number;
  sync: SyncMark;
  /** The last request got no valid reply. */
  isOffline: boolean;
  lastError: string | null;
  lastSyncAt: string | null;
}

export type StepResult =
  | { ok: true }
  | { ok: false; code: RuleViolation['code'] | 'already_moved' | 'not_saved'; message: string };

export interface Tap {
  taskId: string;
  /** The status that was on screen, so that a double tap moves one step. */
  from: Status;
  toStatus: Status;
  note?: string;
}

/** The technician's one store and outbox. */
export interface Work {
  store: StoreApi<WorkState>;
  /** Resolves once the step is stored. It never waits for the network. */
  takeStep(tap: Tap): Promise<StepResult>;
  addNote(taskId: string, note: string): Promise<StepResult>;
  /** Fetches the server's copy and confirms it as seen. Never rejects. */
  refresh(): Promise<void>;
  /** Sends what waits and refreshes, whatever the backoff: for reconnect, foreground and Retry. */
  retryNow(): Promise<void>;
  loadOlderHistory(): Promise<void>;
  dismissNotice(id: string): Promise<void>;
}
