import { type Reply, type RouteName, toInstant } from '@dispatch/domain';
import { commit } from '../context/commit';
import type { Context } from '../context/context';
import type { Caller, Handler } from '../context/handler';
import { RequestError } from '../foundation/request-error';
import { readHistoryMark } from './history-marks';
import { recoverTask } from './lost-tasks';
import { confirmSeen, readWork } from './my-work';
import {
  confirmRestore,
  dismissRestoreNotice,
  findLosses,
  noticingRestore,
  readRestoreNotice,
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
  const judging = commit(context, async (tx) => ({
    verdict: await takeStep(tx, caller, taskId, step),
    mark: step.knownMark === undefined ? {} : { historyMark: await readHistoryMark(tx.sql) },
  }));
  const { verdict, mark } = await noticingRestore(context, caller, step.knownMark, judging);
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
  async syncWork(context, { caller, body }) {
    const reading = context.db.snapshot((sql) => readWorkChanges(sql, caller, body));
    const changes = await noticingRestore(context, caller, body.knownMark, reading);
    return { ...changes, now: toInstant(context.now()) };
  },
  confirmSeen: (context, { caller, body }) =>
    commit(context, (tx) => confirmSeen(tx, caller, body.tasks)).then(() => OK),
  reportRestore: ({ db }, { body }) => db.snapshot((sql) => findLosses(sql, body)),
  recoverTask: (context, { caller, body }) =>
    commit(context, (tx) => recoverTask(tx, caller, body)).then(() => OK),
  getRestoreNotice: ({ db }) => readRestoreNotice(db.sql),
  confirmRestore: (context, { caller }) => commit(context, (tx) => confirmRestore(tx, caller)),
  dismissRestoreNotice: (context) => commit(context, dismissRestoreNotice),
} satisfies { [Name in RouteName]?: Handler<Name> };
