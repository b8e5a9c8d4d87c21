import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

// Lets a technician's browser open the app with no signal. It keeps the app's files, never data.

/** Filled in by the build. */
declare const APP_FILES: Parameters<typeof precacheAndRoute>[0];
declare function skipWaiting(): Promise<void>;

// The page comes from the server whenever that answers, so an upgrade shows on the next load.
const page = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    {
      fetchDidSucceed: async ({ response }) =>
        response.status < 500 ? response : Promise.reject(new Error('The server is down')),
    },
    new PrecacheFallbackPlugin({ fallbackURL: 'index.html' }),
  ],
});
registerRoute(new NavigationRoute(page));
precacheAndRoute(APP_FILES);
void skipWaiting();
