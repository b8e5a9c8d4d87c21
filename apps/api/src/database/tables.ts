import type {
  AttentionItem,
  LocationState,
  NotificationKind,
  Priority,
  Role,
  Status,
  TaskEvent,
  TaskType,
  Topic,
  User,
} from '@dispatch/domain';

/** Milliseconds since 1970, from the server's clock. */
type Time = number;

export interface Tables {
  users: {
    id: string;
    role: Role;
    name: string;
    email: string;
    phone: string | null;
    state: User['state'];
    passwordHash: string | null;
    pushToken: string | null;
    lastContactAt: Time | null;
    createdAt: Time;
  };
  sessions: { tokenHash: string; userId: string; lastUsedAt: Time };
  /** A link with no user sets up the first admin. */
  links: { tokenHash: string; userId: string | null; expiresAt: Time };
  signInFailures: { key: string; count: number; expiresAt: Time };
  customers: {
    id: string;
    name: string;
    phone: string | null;
    addressText: string;
    lat: number | null;
    lon: number | null;
    notes: string | null;
    sortName: string;
    search: string;
    addressSearch: string;
    createdBy: string;
    createdAt: Time;
    updatedAt: Time;
    deletedAt: Time | null;
  };
  machines: {
    seq: number;
    id: string;
    customerId: string;
    brand: string;
    model: string | null;
    serial: string | null;
    deletedAt: Time | null;
  };
  tasks: {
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
    status: Status;
    technicianId: string | null;
    resolutionNote: string | null;
    cancelReason: string | null;
    declineReason: string | null;
    version: number;
    assignedVersion: number;
    /** The version and time of the latest status entry. */
    statusVersion: number;
    statusAt: Time;
    /** The assignment that was last e-mailed for not being seen. */
    remindedVersion: number;
    search: string;
    seenAt: Time | null;
    createdAt: Time;
    updatedAt: Time;
    completedAt: Time | null;
    closedAt: Time | null;
    deletedAt: Time | null;
  };
  /** Kept in step with `tasks`, so that no count has to read the shop's history. */
  taskCounts: { owner: string; status: Status; count: number };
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
    refusalMessage: string | null;
  };
  /** An open visit also holds its newest ping, so that the live map reads no pings. */
  visits: {
    seq: number;
    taskId: string;
    technicianId: string;
    startedAt: Time;
    endedAt: Time | null;
    location: LocationState | null;
    lat: number | null;
    lon: number | null;
    accuracyM: number | null;
    lastSeenAt: Time | null;
  };
  pings: {
    taskId: string;
    id: string;
    technicianId: string;
    lat: number;
    lon: number;
    accuracyM: number | null;
    at: Time;
  };
  notifications: {
    seq: number;
    id: string;
    userId: string;
    kind: NotificationKind;
    taskId: string;
    taskTitle: string;
    byName: string;
    at: Time;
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
  changeCounters: { audience: string; topic: Topic; count: number };
}

/** Every table, each after those that it refers to. */
export const TABLE_ORDER = Object.keys({
  users: 0,
  sessions: 0,
  links: 0,
  signInFailures: 0,
  customers: 0,
  machines: 0,
  tasks: 0,
  taskCounts: 0,
  events: 0,
  visits: 0,
  pings: 0,
  notifications: 0,
  attention: 0,
  changeCounters: 0,
} satisfies Record<keyof Tables, 0>) as (keyof Tables)[];
