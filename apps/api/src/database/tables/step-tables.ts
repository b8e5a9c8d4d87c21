import type { Status, Time } from '@dispatch/domain';

export interface StepTables {
  /** Steps that said again what their technician had already done on another device. */
  repeatedSteps: {
    id: string;
    toStatus: Status;
    /** The timeline entry that stands for it. */
    eventId: string;
  };
  /** The technicians whose phones have noticed a restore, until an admin confirms it. */
  restoreReports: { technicianId: string; at: Time };
  /** The lost tasks that phones have handed in, and what each has become. */
  handIns: {
    lostTaskId: string;
    technicianId: string;
    /** Another id if an admin had entered the task again. */
    taskId: string;
    lostCustomerId: string | null;
    customerId: string | null;
    /** The server knows the task only from phones. */
    isRecreated: 0 | 1;
  };
  /** One row. */
  restoreState: {
    /** Signs history marks. */
    markKey: string;
    confirmedAt: Time | null;
    /** Whether an admin has looked over the team since then. */
    isTeamChecked: 0 | 1;
    /** No new task gets this number or a lower one. */
    skippedNumber: number;
  };
}

export const STEP_TABLES = ['repeatedSteps', 'restoreReports', 'handIns', 'restoreState'] as const;
