import type { RuleViolation, Status, Task } from '@dispatch/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { TaskWithQueuedSteps } from '../state/overlay';
import type { Problem } from '../state/connection';
import type { HandIn, Notice, QueuedStep, RestoreReport } from '../storage/saved';
import type { SenderState } from '../sync/sender';

export type SyncStatus = 'synced' | 'saved' | 'not_synced';

/** The server's copy with the queued steps on top. An unchanged task keeps its identity. */
export interface WorkTask extends Task {
  events: TaskWithQueuedSteps['events'];
  sync: SyncStatus;
}

export interface WorkState {
  /** Whether a server copy is stored. */
  hasLoaded: boolean;
  /** The technician's tasks, open and closed, newest first. A declined one leaves at once. */
  tasks: WorkTask[];
  visit: WorkTask | null;
  /** The task of the technician's latest Start travel, which may have left their list since. */
  lastTripTaskId: string | undefined;
  hasOlderHistory: boolean;
  notices: Notice[];
  restore: RestoreReport | null;
  /** Lost tasks that are kept here until an admin confirms a restore. `steps` includes theirs. */
  handIns: readonly HandIn[];
  steps: readonly QueuedStep[];
  /** By task id: why its next step does not get through, although the server answers. */
  blocked: Record<string, Problem['reason']>;
  pingCount: number;
  sync: SyncStatus;
  /** The last request got no valid reply. */
  isOffline: boolean;
  /** What is wrong with the connection as a whole. */
  problem: Problem | null;
  lastError: Problem['reason'] | null;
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
  /** What the sender is doing, or why it waits. */
  senderState: StoreApi<SenderState>;
  /** Resolves once the step is stored. It never waits for the network. */
  takeStep(tap: Tap): Promise<StepResult>;
  /** Stores all of the steps or none. Each is checked as if the earlier ones had been taken. */
  takeSteps(taps: readonly Tap[]): Promise<StepResult>;
  addNote(taskId: string, note: string): Promise<StepResult>;
  /** Fetches the server's copy and confirms it as seen. Never rejects. */
  refresh(): Promise<void>;
  /** Sends what waits and refreshes, whatever the backoff: for reconnect, foreground and Retry. */
  retryNow(): Promise<void>;
  loadOlderHistory(): Promise<void>;
  dismissNotices(ids: readonly string[]): Promise<void>;
  dismissRestore(): Promise<void>;
  /** Takes a note that does not get through out of the way of the steps behind it. */
  setAside(stepId: string): Promise<void>;
  /** Puts a notice's set-aside steps back in the outbox. */
  sendAgain(noticeId: string): Promise<void>;
}
