import { hash } from 'node:crypto';
import type { Run } from '@dispatch/domain';
import { LRUCache } from 'lru-cache';

/** For each list of a reply, a hash of each of its items. */
type ItemTags = Map<string, string[]>;

const ITEMS_REMEMBERED = 50_000;

/**
 * By the reply's ETag. Both are hashes of content, so they mean the same after a restore. A reply
 * that this process does not know is answered whole.
 */
const sentReplies = new LRUCache<string, ItemTags>({
  maxSize: ITEMS_REMEMBERED,
  sizeCalculation: (lists) => [...lists.values()].reduce((sum, tags) => sum + tags.length, 1),
});

const listsOf = (reply: object): [string, unknown[]][] =>
  Object.entries(reply).filter(([, value]) => Array.isArray(value));

const tagOf = (item: unknown): string => hash('sha1', JSON.stringify(item), 'base64url');

function split(
  items: unknown[],
  tags: string[],
  known: string[],
): { changed: unknown[]; runs: Run[] } {
  const places = new Map(known.map((tag, place) => [tag, place]));
  const changed: unknown[] = [];
  const runs: Run[] = [];
  for (const [at, tag] of tags.entries()) {
    const [from, run] = [places.get(tag), runs.at(-1)];
    if (from === undefined) changed.push(items[at]);
    else if (run && run.at + run.count === at && run.from + run.count === from) run.count += 1;
    else runs.push({ at, from, count: 1 });
  }
  return { changed, runs };
}

/** Remembers a reply, and returns how it differs from the caller's copy, if that is known. */
export function deltaOf(reply: object, etag: string, copyTag: string | undefined): object | null {
  const lists = listsOf(reply);
  const tags =
    sentReplies.get(etag) ?? new Map(lists.map(([name, items]) => [name, items.map(tagOf)]));
  sentReplies.set(etag, tags);
  const known = copyTag && copyTag !== etag && sentReplies.get(copyTag);
  if (!known) return null;

  const changes: Record<string, unknown> = { ...reply };
  const kept: Record<string, Run[]> = {};
  for (const [name, items] of lists) {
    const { changed, runs } = split(items, tags.get(name) ?? [], known.get(name) ?? []);
    [changes[name], kept[name]] = [changed, runs];
  }
  return { reply: changes, kept };
}
