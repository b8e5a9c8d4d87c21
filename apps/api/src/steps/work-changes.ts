import { hash } from 'node:crypto';
import { type Reply, TAG_LENGTH, type TaskEvent } from '@dispatch/domain';
import { LRUCache } from 'lru-cache';
import type { Call, Caller } from '../context/handler';
import type { Sql } from '../database/database';
import { readWork } from './my-work';
import { readHistoryMark, requireMark } from './history-marks';

const LIST_ID_LENGTH = 16;
const TAG = new RegExp(`.{${TAG_LENGTH}}`, 'gs');

/** Joined tags by their hash, which spares a phone sending them. After a miss it sends them once. */
const tagLists = new LRUCache<string, string>({
  maxSize: 10_000_000,
  sizeCalculation: (tags) => tags.length + LIST_ID_LENGTH,
});

const LIST_UNKNOWN = {
  listId: null,
  changed: [],
  staleTags: [],
  hasOlderHistory: false,
  historyMark: null,
};

const digest = (text: string, length: number): string =>
  hash('sha1', text, 'base64url').slice(0, length);

/**
 * A tag is a hash of what the phone is shown, not a place in a sequence. So it covers every way in
 * which a task can change, and means the same in every process and after any restore.
 */
export async function readWorkChanges(
  sql: Sql,
  caller: Caller,
  request: Call<'syncWork'>['body'],
): Promise<Omit<Reply<'syncWork'>, 'now'>> {
  await requireMark(sql, request.knownMark);
  const knownTags = request.listId ? tagLists.get(request.listId) : request.tags;
  if (knownTags === undefined) return LIST_UNKNOWN;

  const { tasks, events, hasOlderHistory } = await readWork(sql, caller, request.history);
  const timelines = new Map<string, TaskEvent[]>(tasks.map(({ id }) => [id, []]));
  for (const event of events) timelines.get(event.taskId)?.push(event);
  const copies = tasks.map((task) => {
    const copy = { task, events: timelines.get(task.id) ?? [] };
    return { tag: digest(JSON.stringify(copy), TAG_LENGTH), ...copy };
  });

  const [known, current] = [new Set(knownTags.match(TAG)), new Set(copies.map(({ tag }) => tag))];
  const list = [...current].join('');
  const listId = digest(list, LIST_ID_LENGTH);
  tagLists.set(listId, list);
  return {
    listId,
    changed: copies.filter(({ tag }) => !known.has(tag)),
    staleTags: [...known].filter((tag) => !current.has(tag)),
    hasOlderHistory,
    historyMark: await readHistoryMark(sql),
  };
}
