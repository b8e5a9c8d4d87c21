import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import { type ErrorCode, SECOND } from '@dispatch/domain';
import { RequestError } from '../../foundation/request-error';
import type { CustomerFile, Upload } from './read-file';
import { tooLarge } from './table';
import type { WorkerReply } from './worker';

const TIME_LIMIT_MS = 60 * SECOND;
const MEMORY_LIMIT_MB = 768;
const PAST_A_LIMIT = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Reading a large file takes seconds, so it has a thread of its own while the server answers on. */
export async function readInWorker(upload: Upload): Promise<CustomerFile> {
  const worker = new Worker(path.join(import.meta.dirname, 'import-worker.cjs'), {
    workerData: upload,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_LIMIT_MB },
  });
  try {
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    const [reply] = (await once(worker, 'message', { signal })) as [WorkerReply];
    if ('error' in reply) throw new RequestError(reply.error.code as ErrorCode, reply.error);
    return reply.file;
  } catch (error) {
    if (!PAST_A_LIMIT.includes((error as NodeJS.ErrnoException).code ?? '')) throw error;
    throw tooLarge('This file holds too much to read');
  } finally {
    void worker.terminate();
  }
}
