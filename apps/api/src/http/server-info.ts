import type { Handler } from '../context/handler';

export const health: Handler<'health'> = async ({ db }) => {
  await db.sql.selectFrom('users').select('id').limit(1).execute();
  return { ok: true };
};

export const appSettings: Handler<'appSettings'> = async ({ settings }) => ({
  googleMapsWebKey: settings.googleMapsWebKey,
  sentryDsn: settings.sentryDsn,
});
