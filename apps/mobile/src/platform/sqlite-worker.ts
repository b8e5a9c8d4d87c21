// In a browser, expo-sqlite makes one worker for the life of the page and gives no way to it. After
// a failed start, that worker answers every call with "Invalid VFS state" (web/worker.ts).

/** Stands in for that worker, so that the real one can be replaced. */
class ReplaceableWorker extends EventTarget {
  private worker: Worker | null = null;

  constructor(private readonly start: () => Worker) {
    super();
  }

  postMessage(message: unknown): void {
    if (!this.worker) {
      this.worker = this.start();
      this.worker.onmessage = ({ data }) =>
        this.dispatchEvent(new MessageEvent('message', { data }));
      this.worker.onerror = () => onWorkerError();
    }
    this.worker.postMessage(message);
  }

  /** Also lets go of the files that it had opened. */
  terminate(): void {
    this.worker?.terminate();
    this.worker = null;
  }
}

let sqliteWorker: ReplaceableWorker | null = null;
let onWorkerError = (): void => {};

/** Runs the first call to expo-sqlite. If that fails, the next call gets a new worker. */
export async function withReplaceableWorker<T>(open: () => Promise<T>): Promise<T> {
  const BrowserWorker = window.Worker;
  function createWorker(...args: ConstructorParameters<typeof Worker>): ReplaceableWorker {
    window.Worker = BrowserWorker;
    return (sqliteWorker = new ReplaceableWorker(() => new BrowserWorker(...args)));
  }
  if (!sqliteWorker) Object.assign(window, { Worker: createWorker });
  try {
    return await new Promise<T>((resolve, reject) => {
      onWorkerError = () => reject(new Error('The SQLite worker did not start'));
      open().then(resolve, reject);
    });
  } catch (error) {
    sqliteWorker?.terminate();
    throw error;
  } finally {
    window.Worker = BrowserWorker;
  }
}
