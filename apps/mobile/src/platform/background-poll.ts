import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'inbox-poll';
/** The least that either system allows; they treat it as a wish. */
const EVERY_MINUTES = 15;

/** Must run while the entry module loads: the system drops a task that it finds undefined. */
export function receivePolls(poll: () => Promise<void>): void {
  defineTask(TASK, async () => {
    await poll();
    return BackgroundTask.BackgroundTaskResult.Success;
  });
}

export function startPolls(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}

export function stopPolls(): Promise<void> {
  return BackgroundTask.unregisterTaskAsync(TASK);
}
