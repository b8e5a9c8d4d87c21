import * as sdk from '@sentry/react-native';
import { builtInSentryDsn } from './build-settings';

export type Sentry = typeof sdk;

export async function loadSentry(): Promise<{ sdk: Sentry; dsn: string } | null> {
  const dsn = builtInSentryDsn();
  return dsn ? { sdk, dsn } : null;
}
