import { setImmediate as nextTurn } from 'node:timers/promises';

/** Small enough that a request which waits for one batch is not kept noticeably. */
export const BATCH_SIZE = 200;

/** Goes through a long list a batch at a time, and lets waiting requests run in between. */
export async function* inBatches<T>(items: readonly T[]): AsyncGenerator<T[]> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    yield items.slice(start, start + BATCH_SIZE);
    await nextTurn();
  }
}

/** The same for a long query. `readAfter` returns up to BATCH_SIZE rows that follow the last one. */
export async function* readInBatches<Row>(
  readAfter: (last: Row | undefined) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  for (
    let rows = await readAfter(undefined);
    rows.length > 0;
    rows = await readAfter(rows.at(-1))
  ) {
    yield rows;
    await nextTurn();
  }
}
