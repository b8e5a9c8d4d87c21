import type { Handler } from '../context/handler';
import { RequestError } from '../foundation/request-error';

export const health: Handler<'health'> = async (context) => {
  if (!(await context.health.isHealthy())) throw new RequestError('unavailable');
  return { ok: true };
};

export const appSettings: Handler<'appSettings'> = async ({ settings }) => ({
  googleMapsWebKey: settings.googleMapsWebKey,
  sentryDsn: settings.sentryDsn,
});
