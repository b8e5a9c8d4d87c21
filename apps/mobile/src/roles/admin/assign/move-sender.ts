import { ApiError, oneAtATime } from '@dispatch/client';
import { BATCH_LIMITS, SECOND, type Task } from '@dispatch/domain';
import type { QueryClient } from '@tanstack/react-query';
import { Platform } from 'react-native';
import { counted, messageOf } from '@/components/format';
import { isInForeground, onForegroundChange } from '@/platform/app-activity';
import { reportCrash } from '@/platform/crash-reports';
import { readPreference, writePreference } from '@/platform/preferences';
import { dismissToast, showToast } from '@/platform/toast';
import { beforeSignOut, type Session } from '@/runtime/session';
import {
  type Destination,
  type PendingMove,
  type Place,
  usePendingMoves,
} from '../queries/pending-moves';
import { showInDay } from '../queries/tasks';
import { type BatchResult, showFailure, showRefusals } from './batch';

/** As long as the toast offers Undo. */
const WAIT_MS = 6 * SECOND;
const RETRY_MS = 5 * SECOND;

export interface MoveSender {
  /** Rejects when the server gives no answer, and then forgets the moves. */
  sendNow(moves: PendingMove[]): Promise<BatchResult>;
  /** Keeps the moves on the device, and sends them after a few seconds, until they are answered. */
  sendSoon(moves: PendingMove[], onLeaving: () => void): void;
  /** Whether a waiting move's task has changed since the admin saw it. False with no answer. */
  isOutdated(move: PendingMove): Promise<boolean>;
  withdraw(moves: PendingMove[]): void;
  /** Ends every wait. */
  sendAll(): Promise<void>;
  /** Tells which tasks were refused, as they now stand. */
  onRefused(listener: (tasks: Task[]) => void): () => void;
  start(): () => void;
}

export const isAt = (place: Place, to: Destination): boolean =>
  Object.entries(to).every(([field, value]) => place[field as keyof Place] === value);

/** One request takes one destination, and only so many tasks. */
function inRequests(moves: PendingMove[]): PendingMove[][] {
  const requests: PendingMove[][] = [];
  for (const move of moves) {
    const to = JSON.stringify(move.to);
    const request = requests.find(
      (each) => each.length < BATCH_LIMITS.selection && JSON.stringify(each[0]?.to) === to,
    );
    if (request) request.push(move);
    else requests.push([move]);
  }
  return requests;
}

export function createMoveSender(
  { api, user, serverUrl }: Pick<Session, 'api' | 'user' | 'serverUrl'>,
  queryClient: QueryClient,
): MoveSender {
  const storageKey = `moves ${serverUrl} ${user.id}`;
  const inTurn = oneAtATime();
  /** What each of the admin's own moves made of a version, so that the next need not wait to read it. */
  const ownVersions = new Map<string, number>();
  const timers = new Map<ReturnType<typeof setTimeout>, () => Promise<void>>();
  const unanswered = new Set<PendingMove>();
  const listeners = new Set<(tasks: Task[]) => void>();
  let isStopped = false;
  let retryToast: string | undefined;

  function show(added: PendingMove[], removed: PendingMove[]): void {
    if (isStopped) return;
    const others = usePendingMoves.getState().moves.filter((move) => !removed.includes(move));
    usePendingMoves.setState({ moves: [...others, ...added] });
  }

  function setStage(moves: PendingMove[], stage: PendingMove['stage']): void {
    for (const move of moves) move.stage = stage;
    show([], []);
  }

  function store(): void {
    const text = unanswered.size > 0 ? JSON.stringify([...unanswered]) : null;
    writePreference(storageKey, text).catch(reportCrash);
  }

  function release(moves: PendingMove[]): void {
    if (moves.filter((move) => unanswered.delete(move)).length > 0) store();
  }

  function withdraw(moves: PendingMove[]): void {
    release(moves);
    show([], moves);
  }

  function latestVersion(id: string, version: number): number {
    const next = ownVersions.get(`${id} ${version}`);
    return next !== undefined && next > version ? latestVersion(id, next) : version;
  }

  async function request(moves: PendingMove[]): Promise<BatchResult> {
    const tasks = moves.map(({ taskId: id, version }) => ({
      id,
      version: latestVersion(id, version),
    }));
    const to = moves[0]?.to ?? {};
    const outlivesPage = Platform.OS === 'web' && !isInForeground();
    const reply = await api.call('moveTasks', { body: { ...to, tasks }, outlivesPage });
    const result: BatchResult = { done: [...reply.moved], refused: [] };
    for (const { id, version } of tasks) {
      const moved = reply.moved.find((task) => task.id === id);
      if (moved) ownVersions.set(`${id} ${version}`, moved.version);
    }
    for (const { id, code, message } of reply.refused) {
      // A deleted task cannot be read.
      if (code === 'not_found') continue;
      const task = await api.call('getTask', { id });
      // An earlier try may have arrived although its answer did not.
      if (isAt(task, to)) result.done.push(task);
      else result.refused.push({ task, message });
    }
    return result;
  }

  async function send(moves: PendingMove[]): Promise<BatchResult> {
    setStage(moves, 'sending');
    // Side by side, since a page that is closing waits for no answer.
    const results = await inTurn(() => Promise.all(inRequests(moves).map(request)));
    const done = results.flatMap((result) => result.done);
    const refused = results.flatMap((result) => result.refused);
    const stale = refused.map(({ task }) => task);
    showInDay(queryClient, [...done, ...stale]);
    release(moves);
    setStage(moves, 'sent');
    show(
      [],
      moves.filter(({ taskId }) => !done.some(({ id }) => id === taskId)),
    );
    void queryClient.invalidateQueries().finally(() => show([], moves));
    if (stale.length > 0) for (const listener of listeners) listener(stale);
    return { done, refused };
  }

  function sendAfter(ms: number, all: PendingMove[], onLeaving?: () => void): void {
    async function attempt(): Promise<void> {
      clearTimeout(timer);
      timers.delete(timer);
      const moves = all.filter((move) => unanswered.has(move));
      if (moves.length === 0) return;
      onLeaving?.();
      try {
        showRefusals(await send(moves));
        if (unanswered.size === 0) retryToast = void dismissToast(retryToast);
      } catch (error) {
        if (isStopped) return;
        const title = `${counted(moves.length, 'task')} not moved`;
        if (error instanceof ApiError && error.status < 500 && ![401, 429].includes(error.status)) {
          withdraw(moves);
          return showFailure(title, messageOf(error));
        }
        setStage(moves, 'failed');
        sendAfter(RETRY_MS, moves);
        if (retryToast) return;
        retryToast = `retry ${moves[0]?.taskId}`;
        const description = 'The move is kept, and goes as soon as the server answers.';
        showToast(`${title} yet`, { id: retryToast, description, staysUntilClosed: true });
      }
    }
    const timer = setTimeout(attempt, ms);
    timers.set(timer, attempt);
  }

  function keep(moves: PendingMove[]): void {
    for (const move of moves) unanswered.add(move);
    store();
    show(moves, []);
  }

  async function sendAll(): Promise<void> {
    await Promise.all([...timers.values()].map((attempt) => attempt()));
    await inTurn(() => Promise.resolve());
  }

  async function resume(): Promise<void> {
    const stored = JSON.parse((await readPreference(storageKey)) ?? '[]') as PendingMove[];
    if (stored.length === 0 || isStopped) return;
    keep(stored);
    sendAfter(0, stored);
  }

  return {
    withdraw,
    sendAll,
    sendNow(moves) {
      show(moves, []);
      return send(moves).catch((error: unknown) => {
        withdraw(moves);
        void queryClient.invalidateQueries();
        throw error;
      });
    },
    sendSoon(moves, onLeaving) {
      keep(moves);
      sendAfter(WAIT_MS, moves, onLeaving);
    },
    async isOutdated(move) {
      const { taskId: id, version } = move;
      const task = await api.call('getTask', { id }).catch(() => undefined);
      const isWaiting = unanswered.has(move) && move.stage === 'waiting';
      return isWaiting && !!task && task.version !== latestVersion(id, version);
    },
    onRefused(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    start() {
      isStopped = false;
      resume().catch(reportCrash);
      const stops = [
        onForegroundChange((inFront) => void (inFront || sendAll())),
        beforeSignOut(sendAll),
      ];
      return () => {
        for (const stop of stops) stop();
        for (const timer of timers.keys()) clearTimeout(timer);
        timers.clear();
        usePendingMoves.setState({ moves: [] });
        isStopped = true;
      };
    },
  };
}
