export type Queue = <T>(job: () => Promise<T>) => Promise<T>;

/** Runs jobs in the order given, each after the last has ended, well or badly. */
export function oneAtATime(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Callers share a run that has not begun. One that has begun may miss what they ask about. */
export function sharedRun(queue: Queue, job: () => Promise<void>): () => Promise<void> {
  let waiting: Promise<void> | null = null;
  return () =>
    (waiting ??= queue(() => {
      waiting = null;
      return job();
    }));
}
