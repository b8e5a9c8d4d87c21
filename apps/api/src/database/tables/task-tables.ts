import type {
  AttentionItem,
  PinPrecision,
  Priority,
  Status,
  TaskEvent,
  TaskType,
  Time,
} from '@dispatch/domain';

export interface TaskTables {
  tasks: {
    /** Also the task's number. */
    seq: number;
    id: string;
    customerId: string;
    machineId: string | null;
    machineText: string | null;
    type: TaskType;
    title: string;
    description: string | null;
    priority: Priority;
    scheduledFor: string | null;
    scheduledTime: string | null;
    plannedMinutes: number | null;
    showsEarlierRepairs: 0 | 1;
    /** JSON. A closed task keeps those that it had when it closed. */
    earlierRepairs: string | null;
    followsTaskId: string | null;
    status: Status;
    technicianId: string | null;
    resolutionNote: string | null;
    cancelReason: string | null;
    declineReason: string | null;
    pauseReason: string | null;
    version: number;
    assignedVersion: number;
    assignmentId: string;
    editedVersion: number;
    /** The version and time of the latest status entry. */
    statusVersion: number;
    statusAt: Time;
    /** The assignment that was last e-mailed for not being seen. */
    remindedVersion: number;
    /** The scheduled day for which an admin dismissed the overdue entry. */
    dismissedDay: string | null;
    /** The domain's `searchTextOf`. */
    search: string;
    seenAt: Time | null;
    createdAt: Time;
    updatedAt: Time;
    completedAt: Time | null;
    closedAt: Time | null;
    /** Where the customer was when the task closed. Null while it is open. */
    closedAddress: string | null;
    closedLat: number | null;
    closedLon: number | null;
    closedPinPrecision: PinPrecision | null;
    deletedAt: Time | null;
  };
  /** Kept in step with `tasks`, so that no count has to read the shop's history. */
  taskCounts: { owner: string; status: Status; count: number };
  /** Which rules the derived columns were last filled by. */
  derivedFormat: { version: number };
  events: {
    seq: number;
    id: string;
    taskId: string;
    kind: TaskEvent['kind'];
    fromStatus: Status | null;
    toStatus: Status | null;
    byUserId: string;
    fromTechnicianId: string | null;
    toTechnicianId: string | null;
    note: string | null;
    at: Time;
    receivedAt: Time;
    timeUncertain: 0 | 1;
    lat: number | null;
    lon: number | null;
    distanceToPinM: number | null;
    version: number;
    /** JSON. */
    changes: string | null;
    refusalCode: TaskEvent['refusalCode'];
    /** JSON. */
    refusalValues: string | null;
    workCustomerId: string | null;
    acceptedEventId: string | null;
    /** On an edit that gave the task to another customer. Empty where version 1.0 did not say who. */
    formerCustomerId: string | null;
    /** On an entry that ended an assignment. */
    endedAssignmentId: string | null;
    /** Visits are made from these entries. */
    isVisitStep: 0 | 1 | null;
    /** On a step of a visit: see `VisitStep`. */
    assignmentEndedAt: Time | null;
    /** Where a technician's step came from: its device, and the start of its sign-in's hash. */
    deviceId: string | null;
    signIn: string | null;
    isLate: 1 | null;
    isAutomatic: 1 | null;
  };
  attention: {
    seq: number;
    id: string;
    taskId: string;
    kind: AttentionItem['kind'];
    technicianId: string | null;
    note: string | null;
    refusedStatus: Status | null;
    since: Time;
    showAt: Time;
  };
}

export const TASK_TABLES = ['tasks', 'taskCounts', 'derivedFormat', 'events', 'attention'] as const;
