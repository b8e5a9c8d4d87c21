import { ATTENTION_KINDS, type AttentionReason } from '../records/dispatch';

type Weighed = Pick<AttentionReason, 'kind' | 'refusedStatus'>;

/** Lower is weightier. "This was already repaired" outweighs all else. */
export function weightOf({ kind, refusedStatus }: Weighed): number {
  return refusedStatus === 'completed' ? -1 : ATTENTION_KINDS.indexOf(kind);
}

/** Entries that are only overdue come last, so that a backlog pushes nothing else out of sight. */
export function weightiestFirst<Entry>(
  entries: Entry[],
  reasonsOf: (entry: Entry) => Weighed[],
): Entry[] {
  const rankOf = (entry: Entry): number =>
    reasonsOf(entry)
      .filter(({ kind }) => kind !== 'overdue')
      .reduce<number>((rank, reason) => Math.min(rank, weightOf(reason)), ATTENTION_KINDS.length);
  return [...entries].sort((a, b) => rankOf(a) - rankOf(b));
}
