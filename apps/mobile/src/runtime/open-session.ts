import {
  createApi,
  createServerClock,
  openTechnician,
  type Api,
  type AuthLoss,
  type ServerClock,
  type Technician,
} from '@dispatch/client';
import type { RawFix, Topic, User } from '@dispatch/domain';
import { startPolls } from '@/platform/background-poll';
import { reportCrash } from '@/platform/crash-reports';
import { randomBytes } from '@/platform/ids';
import { stopFixes } from '@/platform/location';
import { StorageError, type StorageProblem } from '@/platform/storage-error';
import { readToken } from '@/platform/token-vault';
import { sharedDatabase, waitForDatabase } from './database';
import { type Inbox, openInbox } from './inbox';
import { runLiveUpdates } from './live-updates';
import type { Credentials } from './saved-sign-in';
import { rememberOutbox, sendStepsLeftBehind } from './steps-left-behind';
import { runTracking, type TechnicianRuntime } from './tracking';

/** What the screens get. */
export interface Session {
  user: User;
  serverUrl: string;
  api: Api;
  clock: ServerClock;
  inbox: Inbox;
  /** The long poll, which runs only in the foreground. */
  onChange(listener: (topics: Topic[]) => void): () => void;
  /** Null for an admin, and with a storage problem. */
  technician: TechnicianRuntime | null;
  storageProblem: StorageProblem | null;
}

export interface OpenSession {
  session: Session;
  takeFixes(fixes: RawFix[]): Promise<void>;
  /** Sends, refreshes and shows what is new, once. */
  catchUp(): Promise<void>;
  close(): Promise<void>;
}

interface SessionEvents {
  onAuthLost(reason: AuthLoss): void;
  onStorageAvailable(): void;
}

/** Wires the client to the device for one signed-in user. Needs no network. */
export async function openSession(
  credentials: Credentials,
  { onAuthLost, onStorageAvailable }: SessionEvents,
): Promise<OpenSession> {
  const { user, serverUrl } = credentials;
  let { token } = credentials;
  const clock = createServerClock();
  const getToken = async (): Promise<string | null> => (token ??= await readToken());
  const api = createApi({ serverUrl, clock, getToken, onAuthLost });
  const inbox = await openInbox(api, clock, credentials);
  const openOutbox = async (): Promise<Technician> =>
    openTechnician({
      ...{ serverUrl, user, api, clock, randomBytes },
      database: await sharedDatabase(),
      onInboxChanged: inbox.check,
    });
  // Storage that does not open now is tried again at the next start.
  const leftBehind =
    user.role === 'admin' ? sendStepsLeftBehind(user.id, openOutbox).catch(() => null) : null;

  let technician: Technician | null = null;
  let storageProblem: StorageProblem | null = null;
  if (user.role === 'technician') {
    try {
      technician = await openOutbox();
      await rememberOutbox(user.id).catch(() => undefined);
    } catch (error) {
      storageProblem = error instanceof StorageError ? error.problem : 'failed';
      if (storageProblem === 'failed') reportCrash(error);
    }
  }

  const tracking = technician && (await runTracking(technician, clock));
  const live = runLiveUpdates({ api, clock, inbox, work: technician?.work });
  const stopRetryingStorage = storageProblem && waitForDatabase(onStorageAvailable);
  startPolls().catch(reportCrash);

  return {
    session: {
      ...{ user, serverUrl, api, clock, inbox, storageProblem },
      onChange: live.onChange,
      technician: tracking?.runtime ?? null,
    },
    takeFixes: tracking?.takeFixes ?? stopFixes,
    async catchUp() {
      await tracking?.checkDevice();
      await technician?.work.retryNow();
      await inbox.check();
      await tracking?.settle();
    },
    async close() {
      stopRetryingStorage?.();
      live.stop();
      inbox.close();
      const closing = technician?.close();
      await tracking?.stop();
      await closing;
      await leftBehind?.then((stop) => stop?.());
    },
  };
}
