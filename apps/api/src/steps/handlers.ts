import type { Reply, RouteName } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller, Handler } from '../context/handler';
import { RequestError } from '../foundation/request-error';
import { recoverTask } from './lost-tasks';
import { confirmSeen, readWork } from './my-work';
import { dismissRestoreNotice, readRestoreNotice, reportRestore } from './restores';
import type { Step } from './step';
import { takeStep } from './take-step';
import { readWorkChanges } from './work-changes';

async function commitStep(
  context: Context,
  caller: Caller,
  taskId: string,
  step: Step,
): Promise<Reply<'transition'>> {
  const verdict = await commit(context, (tx) => takeStep(tx, caller, taskId, step));
  if (verdict instanceof RequestError) throw verdict;
  return verdict;
}

const OK = { ok: true } as const;

export const stepHandlers = {
  transition: (context, { caller, id, body }) =>
    commitStep(context, caller, id, { ...body, kind: 'status' }),
  async addNote(context, { caller, id, body }) {
    const { event } = await commitStep(context, caller, id, { ...body, kind: 'note' });
    return { event };
  },
  myWork: ({ db }, { caller, query }) => db.snapshot((sql) => readWork(sql, caller, query.history)),
  syncWork: ({ db }, { caller, body }) => db.snapshot((sql) => readWorkChanges(sql, caller, body)),
  confirmSeen: (context, { caller, body }) =>
    commit(context, (tx) => confirmSeen(tx, caller, body.tasks)).then(() => OK),
  reportRestore: (context, { caller, body }) =>
    commit(context, (tx) => reportRestore(tx, caller, body)),
  recoverTask: (context, { caller, body }) =>
    commit(context, (tx) => recoverTask(tx, caller, body)).then(() => OK),
  getRestoreNotice: ({ db }) => readRestoreNotice(db.sql),
  dismissRestoreNotice: (context) => commit(context, dismissRestoreNotice),
} satisfies { [Name in RouteName]?: Handler<Name> };
