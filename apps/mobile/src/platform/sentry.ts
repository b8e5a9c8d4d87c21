import { builtInSentryDsn } from './build-settings';
import * as sdk from './sentry-sdk';

export type Sentry = typeof sdk;

export async function loadSentry(): Promise<{ sdk: Sentry; dsn: string } | null> {
  const dsn = builtInSentryDsn();
  return dsn ? { sdk, dsn } : null;
}
