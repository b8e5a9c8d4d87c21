/** Chai extends the browser's events as it loads, and never sends one here. */
class Unused {
  dispatchEvent(): void {}
}

// The classes that Expo gives the app. Its URL needs the decoder as it loads, hence the order.
Object.assign(globalThis, { TextDecoder: require('expo/src/winter/TextDecoder').TextDecoder });
const { URL, URLSearchParams } = require('expo/src/winter/url');
Object.assign(globalThis, { URL, URLSearchParams, Event: Unused, EventTarget: Unused });
