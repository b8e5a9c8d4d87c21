import type { SqlConnection } from './database';

// The shapes and defaults here are those of formats 1 and 2, and must not follow later changes.

interface OldTask {
  type: string;
  assignedVersion: number;
  machineText: string | null;
  customer: { id: string; name: string; addressText: string; lat: unknown; lon: unknown };
}

interface OldCopy {
  task: OldTask;
  events: { kind: string; toStatus: string | null; version: number; at: string }[];
}

interface OldStep {
  taskId: string;
  toStatus: string | null;
  at: string;
  base: number;
}

interface OldNotice {
  id: string;
  taskId: string;
  taskTitle: string;
  steps: Pick<OldStep, 'toStatus' | 'at'>[];
}

interface OldConnection {
  failures: number;
  lastSyncAt: string | null;
  latestNotificationId: string | null;
}

type Documents = Map<string, unknown>;

const SENT_STEPS = `CREATE TABLE sent_steps (
     seq INTEGER PRIMARY KEY AUTOINCREMENT,
     owner TEXT NOT NULL,
     id TEXT NOT NULL UNIQUE,
     payload TEXT NOT NULL
   );`;

/** Format 1 names an owner by user id and server address. */
const userOf = (owner: string): string => owner.split(' ')[0] ?? owner;

/** The first refresh fills in what the phone cannot know, such as the number. */
function upgradeCopy({ task, events }: OldCopy): object {
  return {
    task: {
      ...task,
      ...{ number: 0, assignmentId: '', editedVersion: 0 },
      ...{ scheduledTime: null, followsTaskId: null, pauseReason: null },
      customer: { ...task.customer, isPinApproximate: false, isDeleted: false },
    },
    events: events.map((event) => ({ ...event, workCustomerId: null, acceptedEventId: null })),
  };
}

function placeOf({ id, name, addressText, lat, lon }: OldTask['customer']): object {
  return { id, name, addressText, lat, lon };
}

function upgradeStep(step: OldStep, documents: Documents, previous?: OldStep): object {
  const { task, events = [] } = (documents.get(`task:${step.taskId}`) ?? {}) as Partial<OldCopy>;
  const atBase = events.filter(({ kind, version }) => kind === 'status' && version <= step.base);
  const shown = (previous ?? atBase.at(-1))?.toStatus ?? null;
  // A copy from a later assignment may show another customer than the step was tapped for.
  const customer = task && step.base >= task.assignedVersion ? placeOf(task.customer) : null;
  return {
    position: null,
    ...step,
    kind: step.toStatus ? 'status' : 'note',
    fromStatus: step.toStatus && shown,
    assignmentId: null,
    summary: { type: task?.type ?? 'repair', machineText: task?.machineText ?? null, customer },
  };
}

/** A notice's steps had lost their base, which they need to be sent again. */
function upgradeNotice(notice: OldNotice, documents: Documents): object {
  const { taskId, taskTitle } = notice;
  const copy = documents.get(`task:${taskId}`) as OldCopy | undefined;
  const assignment = copy?.events.find(
    ({ kind, version }) => kind === 'status' && version === copy.task.assignedVersion,
  );
  const steps = notice.steps.map((step) => {
    const base = assignment && assignment.at <= step.at ? assignment.version : 0;
    return { ...upgradeStep({ ...step, taskId, base }, documents), taskTitle, fromStatus: null };
  });
  return { ...notice, steps };
}

function upgradeDocument(name: string, value: unknown, documents: Documents): [string, unknown] {
  if (name.startsWith('task:')) return [name, upgradeCopy(value as OldCopy)];
  if (name === 'snapshot') return [name, { ...(value as object), listId: null }];
  if (name === 'notices') {
    return [name, (value as OldNotice[]).map((notice) => upgradeNotice(notice, documents))];
  }
  if (name !== 'link') return [name, value];
  const { failures, lastSyncAt, latestNotificationId } = value as OldConnection;
  const outage = failures > 0 ? { failures, failedAt: null, backoffMs: 0 } : null;
  return ['connection', { outage, lastSyncAt, latestNotificationId }];
}

/** The same user may have work under two addresses. The later document wins; notices add up. */
async function readDocuments(sql: SqlConnection): Promise<Map<string, Documents>> {
  const rows = await sql.getAllAsync<{ owner: string; name: string; value: string }>(
    'SELECT owner, name, value FROM documents ORDER BY rowid',
    [],
  );
  const users = new Map<string, Documents>();
  for (const { owner, name, value } of rows) {
    const documents: Documents = users.get(userOf(owner)) ?? new Map();
    users.set(userOf(owner), documents);
    const parsed: unknown = JSON.parse(value);
    const earlier = name === 'notices' ? (documents.get(name) as OldNotice[] | undefined) : null;
    documents.set(name, earlier ? mergeNotices(parsed as OldNotice[], earlier) : parsed);
  }
  return users;
}

function mergeNotices(later: OldNotice[], earlier: OldNotice[]): OldNotice[] {
  const byId = new Map(earlier.map((notice) => [notice.id, notice]));
  for (const notice of later) {
    byId.set(notice.id, {
      ...notice,
      steps: [...(byId.get(notice.id)?.steps ?? []), ...notice.steps],
    });
  }
  return [...byId.values()];
}

/** Gives each step a kind and what a restore needs, and each user one store for all addresses. */
export async function toFormat2(sql: SqlConnection): Promise<void> {
  await sql.execAsync(SENT_STEPS);
  const users = await readDocuments(sql);
  await sql.execAsync(`DELETE FROM documents;
    UPDATE outbox SET owner = substr(owner, 1, instr(owner || ' ', ' ') - 1);`);

  for (const [user, documents] of users) {
    for (const [oldName, oldValue] of documents) {
      const [name, value] = upgradeDocument(oldName, oldValue, documents);
      await sql.runAsync('INSERT INTO documents (owner, name, value) VALUES (?, ?, ?)', [
        user,
        name,
        JSON.stringify(value),
      ]);
    }
  }

  const rows = await sql.getAllAsync<{ seq: number; owner: string; payload: string }>(
    "SELECT seq, owner, payload FROM outbox WHERE kind = 'status' ORDER BY seq",
    [],
  );
  const lastStatusSteps = new Map<string, OldStep>();
  for (const { seq, owner, payload } of rows) {
    const step = JSON.parse(payload) as OldStep;
    const chain = `${owner} ${step.taskId} ${step.base}`;
    const upgraded = upgradeStep(step, users.get(owner) ?? new Map(), lastStatusSteps.get(chain));
    if (step.toStatus) lastStatusSteps.set(chain, step);
    await sql.runAsync('UPDATE outbox SET payload = ? WHERE seq = ?', [
      JSON.stringify(upgraded),
      seq,
    ]);
  }
}
