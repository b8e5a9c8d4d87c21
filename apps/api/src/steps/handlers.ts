import { type Reply, type RouteName, toInstant } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller, Handler } from '../context/handler';
import { RequestError } from '../foundation/request-error';
import { recoverTask } from './lost-tasks';
import { confirmSeen, readWork } from './my-work';
import {
  dismissRestoreNotice,
  readHistoryMark,
  readRestoreNotice,
  reportRestore,
} from './restores';
import type { Step } from './step';
import { takeStep } from './take-step';
import { readWorkChanges } from './work-changes';

async function commitStep(
  context: Context,
  caller: Caller,
  taskId: string,
  step: Step,
): Promise<Reply<'transition'>> {
  const { verdict, mark } = await commit(context, async (tx) => ({
    verdict: await takeStep(tx, caller, taskId, step),
    mark: step.knownMark === undefined ? {} : { historyMark: await readHistoryMark(tx.sql) },
  }));
  if (!(verdict instanceof RequestError)) return { ...verdict, ...mark };
  Object.assign(verdict.body, mark);
  throw verdict;
}

const OK = { ok: true } as const;

export const stepHandlers = {
  transition: (context, { caller, id, body }) =>
    commitStep(context, caller, id, { ...body, kind: 'status' }),
  async addNote(context, { caller, id, body }) {
    const { task, ...reply } = await commitStep(context, caller, id, { ...body, kind: 'note' });
    return reply;
  },
  myWork: ({ db }, { caller, query }) => db.snapshot((sql) => readWork(sql, caller, query.history)),
  syncWork: async ({ db, now }, { caller, body }) => ({
    ...(await db.snapshot((sql) => readWorkChanges(sql, caller, body))),
    now: toInstant(now()),
  }),
  confirmSeen: (context, { caller, body }) =>
    commit(context, (tx) => confirmSeen(tx, caller, body.tasks)).then(() => OK),
  reportRestore: (context, { caller, body }) =>
    commit(context, (tx) => reportRestore(tx, caller, body)),
  recoverTask: (context, { caller, body }) =>
    commit(context, (tx) => recoverTask(tx, caller, body)).then(() => OK),
  getRestoreNotice: ({ db }) => readRestoreNotice(db.sql),
  dismissRestoreNotice: (context) => commit(context, dismissRestoreNotice),
} satisfies { [Name in RouteName]?: Handler<Name> };
