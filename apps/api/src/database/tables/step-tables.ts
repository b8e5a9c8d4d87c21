import type { Status, Time } from '@dispatch/domain';

export interface StepTables {
  /** Steps that said again what their technician had already done on another device. */
  repeatedSteps: {
    id: string;
    toStatus: Status;
    /** The timeline entry that stands for it. */
    eventId: string;
  };
  /** The technicians whose phones have noticed a restore, until an admin dismisses the notice. */
  restoreReports: { technicianId: string; at: Time };
}

export const STEP_TABLES = ['repeatedSteps', 'restoreReports'] as const;
