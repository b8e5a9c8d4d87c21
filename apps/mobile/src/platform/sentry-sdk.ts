// A file of its own gives the browser's download a name, by which the service worker skips it.
export { captureException, init } from '@sentry/react-native';
