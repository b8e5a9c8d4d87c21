import type * as Phone from './sentry';
import { readWebSettings } from './web-settings';

export const loadSentry: typeof Phone.loadSentry = async () => {
  const { sentryDsn: dsn } = await readWebSettings();
  return dsn ? { sdk: await import('./sentry-sdk'), dsn } : null;
};
