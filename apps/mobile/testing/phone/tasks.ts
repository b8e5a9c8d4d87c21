import type * as BackgroundTask from 'expo-background-task';
import type * as TaskManager from 'expo-task-manager';
import { phone } from './state';

function unregister(name: string) {
  if (phone.pollTask === name) phone.pollTask = null;
  if (phone.locationTask?.name === name) phone.locationTask = phone.stream = null;
}

const isRegistered = (name: string) => phone.pollTask === name || phone.locationTask?.name === name;

export const taskManager = {
  defineTask: (name, run) => void phone.process.tasks.set(name, run as never),
  isTaskRegisteredAsync: async (name) => isRegistered(name),
  async unregisterTaskAsync(name) {
    if (!isRegistered(name)) throw new Error(`Task '${name}' not found`);
    unregister(name);
  },
} satisfies Partial<typeof TaskManager>;

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 } as never,
  async registerTaskAsync(name) {
    if (!phone.process.tasks.has(name)) throw new Error(`Task '${name}' is not defined`);
    phone.pollTask = name;
  },
  unregisterTaskAsync: async (name) => unregister(name),
} satisfies Partial<typeof BackgroundTask>;

/** As expo-task-manager does, drops a task that the entry module did not define. */
export async function runTask(name: string, data: object | null, error: object | null = null) {
  const run = phone.process.tasks.get(name);
  await (run ? run({ data, error }) : unregister(name));
}
