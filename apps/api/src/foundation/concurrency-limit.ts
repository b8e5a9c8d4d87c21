import fastq from 'fastq';

export interface ConcurrencyLimit {
  run<T>(work: () => Promise<T>): Promise<T>;
  waiting(): number;
}

/** Lets a few pieces of work run at once, and the rest wait in order. */
export function limitConcurrency(atOnce: number): ConcurrencyLimit {
  const queue = fastq.promise((work: () => Promise<unknown>) => work(), atOnce);
  return {
    run: <T>(work: () => Promise<T>) => queue.push(work) as Promise<T>,
    waiting: () => queue.length(),
  };
}
