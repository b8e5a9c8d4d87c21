import type { Engine } from '../database';
import { keyType, type Migration, runScript } from './migration';

function schema(engine: Engine): string {
  const key = keyType(engine);
  const storedInKeyOrder = engine === 'sqlite' ? 'without rowid' : '';
  // SQLite scans this index twice as fast as the table. PostgreSQL's index rows cannot be so long.
  const forSearch = engine === 'sqlite' ? ', "deletedAt", search' : '';
  // SQLite would use this one even for a technician's few open tasks, and read their whole history.
  const technicianIndex =
    engine === 'postgres' ? 'create index tasks_by_technician on tasks ("technicianId", seq);' : '';
  return `
    create table users (
      id ${key} primary key,
      role text not null,
      name text not null,
      email ${key} not null unique,
      phone text,
      state text not null,
      "passwordHash" text,
      "pushToken" text,
      "lastContactAt" bigint,
      "createdAt" bigint not null
    );
    create index users_by_role on users (role, state);

    create table sessions (
      "tokenHash" ${key} primary key,
      "userId" ${key} not null references users (id),
      "lastUsedAt" bigint not null
    );
    create index sessions_by_user on sessions ("userId");

    create table links (
      "tokenHash" ${key} primary key,
      "userId" ${key} unique references users (id),
      "expiresAt" bigint not null
    );

    create table "signInFailures" (
      key ${key} primary key,
      count integer not null,
      "expiresAt" bigint not null
    );

    create table customers (
      id ${key} primary key,
      "deletedAt" bigint,
      search ${key} not null,
      "addressSearch" ${key} not null,
      "sortName" ${key} not null,
      name text not null,
      phone text,
      "addressText" text not null,
      lat double precision,
      lon double precision,
      "createdBy" ${key} not null references users (id),
      "createdAt" bigint not null,
      "updatedAt" bigint not null,
      notes text
    );
    create index customers_by_name on customers ("sortName", id) where "deletedAt" is null;

    create table machines (
      seq integer primary key,
      id ${key} not null unique,
      "customerId" ${key} not null references customers (id),
      brand text not null,
      model text,
      serial text,
      "deletedAt" bigint
    );
    create index machines_by_customer on machines ("customerId");

    create table tasks (
      seq integer primary key,
      "deletedAt" bigint,
      status ${key} not null,
      "technicianId" ${key} references users (id),
      search ${key} not null,
      id ${key} not null unique,
      "customerId" ${key} not null references customers (id),
      "machineId" ${key} references machines (id),
      type text not null,
      title text not null,
      priority text not null,
      "scheduledFor" ${key},
      version integer not null,
      "assignedVersion" integer not null,
      "statusVersion" integer not null,
      "remindedVersion" integer not null,
      "statusAt" bigint not null,
      "seenAt" bigint,
      "createdAt" bigint not null,
      "updatedAt" bigint not null,
      "completedAt" bigint,
      "closedAt" bigint,
      "machineText" text,
      description text,
      "resolutionNote" text,
      "cancelReason" text,
      "declineReason" text
    );
    create index tasks_by_status on tasks (status, seq${forSearch});
    ${technicianIndex}
    create index tasks_by_technician_status on tasks ("technicianId", status, seq);
    create index tasks_by_technician_closing on tasks ("technicianId", "closedAt", seq);
    create index tasks_by_customer on tasks ("customerId", seq);
    create index open_tasks_by_day on tasks ("scheduledFor", "technicianId")
      where "closedAt" is null;

    create table "taskCounts" (
      owner ${key} not null,
      status ${key} not null,
      count integer not null,
      primary key (owner, status)
    ) ${storedInKeyOrder};

    create table events (
      seq integer primary key,
      id ${key} not null unique,
      "taskId" ${key} not null references tasks (id),
      kind text not null,
      "fromStatus" text,
      "toStatus" text,
      "byUserId" ${key} not null references users (id),
      "fromTechnicianId" ${key} references users (id),
      "toTechnicianId" ${key} references users (id),
      at bigint not null,
      "receivedAt" bigint not null,
      "timeUncertain" integer not null,
      lat double precision,
      lon double precision,
      "distanceToPinM" double precision,
      version integer not null,
      "refusalCode" text,
      "refusalMessage" text,
      note text,
      changes text
    );
    create index events_by_task on events ("taskId", seq);

    create table visits (
      seq integer primary key,
      "taskId" ${key} not null references tasks (id),
      "technicianId" ${key} not null references users (id),
      "startedAt" bigint not null,
      "endedAt" bigint,
      location text,
      lat double precision,
      lon double precision,
      "accuracyM" double precision,
      "lastSeenAt" bigint
    );
    create unique index one_open_visit on visits ("technicianId") where "endedAt" is null;
    create index visits_by_task on visits ("taskId", "technicianId");

    -- Keyed by task first: a batch lands on one or two pages, and a trail is one range.
    create table pings (
      "taskId" ${key} not null,
      id ${key} not null,
      "technicianId" ${key} not null,
      lat double precision not null,
      lon double precision not null,
      "accuracyM" double precision,
      at bigint not null,
      primary key ("taskId", id)
    ) ${storedInKeyOrder};
    create index pings_by_time on pings (at);

    create table notifications (
      seq integer primary key,
      id ${key} not null,
      "userId" ${key} not null references users (id),
      kind text not null,
      "taskId" ${key} not null references tasks (id),
      "taskTitle" text not null,
      "byName" text not null,
      at bigint not null
    );
    create index notifications_by_user on notifications ("userId", seq);

    create table attention (
      seq integer primary key,
      id ${key} not null unique,
      "taskId" ${key} not null references tasks (id),
      kind text not null,
      "technicianId" ${key} references users (id),
      "refusedStatus" text,
      since bigint not null,
      "showAt" bigint not null,
      note text
    );
    create index attention_by_task on attention ("taskId");
    create index attention_by_time on attention ("showAt", seq);

    create table "changeCounters" (
      audience ${key} not null,
      topic ${key} not null,
      count bigint not null,
      primary key (audience, topic)
    ) ${storedInKeyOrder}
  `;
}

export const firstRelease: Migration = (sql, engine) => runScript(sql, schema(engine));
