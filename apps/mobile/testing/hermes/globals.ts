import { TextDecoder } from 'expo/src/winter/TextDecoder';
import { URL, URLSearchParams } from 'expo/src/winter/url';

/** Chai extends the browser's events as it loads, and never sends one here. */
class Unused {
  dispatchEvent(): void {}
}

// These are the classes that Expo gives the app.
Object.assign(globalThis, {
  TextDecoder,
  URL,
  URLSearchParams,
  Event: Unused,
  EventTarget: Unused,
});
