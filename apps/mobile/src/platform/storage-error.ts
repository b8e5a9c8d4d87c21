export type StorageProblem = 'other_tab' | 'needs_https' | 'private_tab' | 'failed';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The work storage cannot be opened: ${problem}`);
  }
}
