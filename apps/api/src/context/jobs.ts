import type { Context } from './context';

export type Job = (context: Context, stopping: AbortSignal) => Promise<void>;

/** Runs a job now and after every pause. The function returned waits for a run in progress. */
export function repeat(context: Context, job: Job, pauseMs: number): () => Promise<void> {
  const stopping = new AbortController();
  let timer: NodeJS.Timeout | undefined;

  async function run(): Promise<void> {
    try {
      await job(context, stopping.signal);
    } catch (error) {
      context.log.error({ err: error, job: job.name }, 'A background job failed');
    }
    if (!stopping.signal.aborted) timer = setTimeout(() => (running = run()), pauseMs).unref();
  }

  let running = run();
  return () => {
    stopping.abort();
    clearTimeout(timer);
    return running;
  };
}
