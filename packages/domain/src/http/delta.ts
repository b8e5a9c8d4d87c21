import * as z from 'zod';

/**
 * Delta encoding (RFC 3229). A caller that names this in `A-IM`, and its copy in `If-None-Match`,
 * may be answered 226 with only those items of the reply's lists that its copy lacks.
 */
export const DELTA = { name: 'changed-items', status: 226 } as const;

const runSchema = z.object({ at: z.number(), from: z.number(), count: z.number() });
/** `count` items of the caller's list, starting at `from`, belong at `at` in the new one. */
export type Run = z.infer<typeof runSchema>;

export const deltaSchema = z.object({
  reply: z.unknown(),
  kept: z.record(z.string(), z.array(runSchema)),
});

type Lists = Record<string, unknown[] | undefined>;

/** Puts the items that did not change back in, as the very same objects. */
export function withKeptItems(reply: object, kept: Record<string, Run[]>, copy: object): object {
  const whole = { ...reply } as Lists;
  for (const [name, runs] of Object.entries(kept)) {
    const [items = [], known = []] = [whole[name], (copy as Lists)[name]];
    for (const { at, from, count } of runs) items.splice(at, 0, ...known.slice(from, from + count));
  }
  return whole;
}
