import { parentPort, workerData } from 'node:worker_threads';
import type { ErrorBody } from '@dispatch/domain';
import { RequestError } from '../../foundation/request-error';
import { type CustomerFile, type Upload, readCustomerFile } from './read-file';

export type WorkerReply = { file: CustomerFile } | { error: ErrorBody };

async function answer(upload: Upload): Promise<WorkerReply> {
  try {
    return { file: await readCustomerFile(upload) };
  } catch (error) {
    if (error instanceof RequestError) return { error: error.body };
    throw error;
  }
}

void answer(workerData as Upload).then((reply) => parentPort?.postMessage(reply));
