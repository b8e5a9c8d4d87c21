import type { SqlConnection } from './database';

// The shapes and words here are those of formats 2 and 3, and must not follow later changes.

interface OldCustomer {
  id: string;
  name: string;
  lat: number | null;
  isPinApproximate: boolean;
}

interface OldCopy {
  task: { customer: OldCustomer; machine: object | null };
}

interface OldNotice {
  taskId: string;
  kind: string;
  message: string;
  steps: { summary: { customer: OldCustomer | null } }[];
}

/** The sentences that format 2 kept. Any other gave the reason for one step, which its kind tells. */
const CAUSES: Partial<Record<string, object>> = {
  'This task was changed by the admin': { code: 'version_conflict' },
  'You declined this task on another device': {
    code: 'version_conflict',
    values: { reason: 'declined_elsewhere' },
  },
  'Finish or pause your current visit first': { code: 'visit_in_progress' },
  'This task left your list when the server was restored': { code: 'task_lost' },
  'The server was restored from a backup': { code: 'server_restored' },
};

function upgradeCopy(copy: OldCopy): object {
  const { customer, machine } = copy.task;
  const precision = customer.isPinApproximate ? 'street' : 'exact';
  return {
    ...copy,
    task: {
      ...copy.task,
      ...{ plannedMinutes: null, showsEarlierRepairs: false, earlierRepairs: [], lastVisit: null },
      customer: { ...customer, pinPrecision: customer.lat === null ? null : precision },
      machine: machine && { ...machine, notes: null, version: 1 },
    },
  };
}

function upgradeNotice({ message, ...notice }: OldNotice, copy: OldCopy | undefined): object {
  const customer = notice.steps[0]?.summary.customer ?? copy?.task.customer;
  return {
    ...notice,
    customer: customer ? { id: customer.id, name: customer.name } : null,
    cause: CAUSES[message] ?? (notice.kind === 'refused' ? { code: 'illegal_transition' } : null),
  };
}

/** Release 1.0 stored no claims, only what it had recorded. Its visit under way is tracked on. */
const CLAIM_RECORDED_VISIT = `
  INSERT OR IGNORE INTO documents (owner, name, value)
  SELECT progress.owner, 'claim', json_object('taskId', step ->> 'taskId', 'at', step ->> 'at',
    'answer', json_object('visitId', step ->> 'id', 'isGranted', json('true')))
  FROM documents progress JOIN (
    SELECT owner, payload AS step FROM outbox WHERE kind = 'status'
    UNION ALL SELECT owner, event.value FROM documents, json_each(documents.value, '$.events') event
    WHERE name LIKE 'task:%'
  ) steps ON steps.owner = progress.owner AND step ->> 'id' = progress.value ->> 'visitId'
  WHERE progress.name = 'progress'`;

/** Gives the copies the fields that a task has gained, and each notice a code for its sentence. */
export async function toFormat3(sql: SqlConnection): Promise<void> {
  await sql.execAsync(CLAIM_RECORDED_VISIT);
  const rows = await sql.getAllAsync<{ owner: string; name: string; value: string }>(
    "SELECT owner, name, value FROM documents WHERE name = 'notices' OR name LIKE 'task:%'",
    [],
  );
  function copyOf(owner: string, taskId: string): OldCopy | undefined {
    const row = rows.find((other) => other.owner === owner && other.name === `task:${taskId}`);
    return row && JSON.parse(row.value);
  }

  for (const { owner, name, value } of rows) {
    const upgraded =
      name === 'notices'
        ? (JSON.parse(value) as OldNotice[]).map((notice) =>
            upgradeNotice(notice, copyOf(owner, notice.taskId)),
          )
        : upgradeCopy(JSON.parse(value));
    await sql.runAsync('UPDATE documents SET value = ? WHERE owner = ? AND name = ?', [
      JSON.stringify(upgraded),
      owner,
      name,
    ]);
  }
}
