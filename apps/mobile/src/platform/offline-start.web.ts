/** Has the browser keep the app's files, so that it opens again with no signal. */
export function enableOfflineStart(): void {
  // Private windows may refuse; the app then works as before, for as long as it stays open.
  navigator.serviceWorker?.register('/app/service-worker.js').catch(() => undefined);
}
