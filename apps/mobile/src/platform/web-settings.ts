import { routes, type Reply } from '@dispatch/domain';

type WebSettings = Reply<'appSettings'>;

const NOTHING_SET: WebSettings = { googleMapsWebKey: null, sentryDsn: null };

let reading: Promise<WebSettings> | null = null;

/** The keys that the server hands to the browser app. The app works without them. */
export function readWebSettings(): Promise<WebSettings> {
  reading ??= fetch('/app/settings.json')
    .then(async (response) => routes.appSettings.reply.parse(await response.json()))
    .catch(() => {
      reading = null;
      return NOTHING_SET;
    });
  return reading;
}
