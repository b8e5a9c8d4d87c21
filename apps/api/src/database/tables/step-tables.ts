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

export const STEP_TABLES = ['repeatedSteps', 'restoreReports', 'restoreState'] as const;
