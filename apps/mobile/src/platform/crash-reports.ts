import type { ErrorEvent } from '@sentry/react-native';
import { loadSentry, type Sentry } from './sentry';

let starting: Promise<Sentry | null> = Promise.resolve(null);
let userId: string | null = null;

/** A page's address can hold an invite token or a search. */
const withoutQuery = (text?: string): string | undefined => text?.replace(/[?#][^\s=]+=\S*/g, '');

/** Names what may leave, so that nothing the SDK adds in future leaves unnoticed. */
function keepOnlyTheError(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, environment, sdk } = event;
  const values = event.exception?.values?.map((error) => ({
    type: error.type,
    value: withoutQuery(error.value),
    mechanism: error.mechanism && { type: error.mechanism.type, handled: error.mechanism.handled },
    stacktrace: {
      frames: error.stacktrace?.frames?.map((frame) => ({
        filename: withoutQuery(frame.filename),
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
        in_app: frame.in_app,
      })),
    },
  }));
  return {
    ...{ type, event_id, timestamp, level, platform, release, environment, sdk },
    exception: { values },
    user: userId ? { id: userId } : undefined,
  };
}

async function start(): Promise<Sentry | null> {
  const sentry = await loadSentry();
  sentry?.sdk.init({
    dsn: sentry.dsn,
    // Native crash reports bypass `beforeSend`, and name the device and the installation.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: keepOnlyTheError,
  });
  return sentry?.sdk ?? null;
}

/** Does nothing unless a Sentry address is set. */
export async function startCrashReports(): Promise<void> {
  starting = start().catch(() => null);
  await starting;
}

export function setCrashReportUser(id: string | null): void {
  userId = id;
}

export function reportCrash(error: unknown): void {
  console.error(error);
  void starting.then((sdk) => sdk?.captureException(error));
}
