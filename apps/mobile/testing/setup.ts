import { randomBytes } from 'node:crypto';
import { killApp } from './phone';
import { location } from './phone/location';
import { adapter, network, quiet } from './phone/network';
import { notifications } from './phone/notifications';
import { newPhone, phone, subscribe } from './phone/state';
import { asyncStorage, requireOptionalNativeModule, secureStore, sqlite } from './phone/storage';
import { backgroundTask, taskManager } from './phone/tasks';
import { openShop, shop } from './shop';

const asDefault = (value: object) => ({ __esModule: true, default: value });

jest.doMock('expo-location', () => location);
jest.doMock('expo-task-manager', () => taskManager);
jest.doMock('expo-background-task', () => backgroundTask);
jest.doMock('expo-notifications', () => notifications);
jest.doMock('expo-network', () => network);
jest.doMock('expo-sqlite', () => sqlite);
jest.doMock('expo-secure-store', () => secureStore);
jest.doMock('@react-native-async-storage/async-storage', () => asDefault(asyncStorage));
jest.doMock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.doMock('expo-localization', () => ({
  getCalendars: () => [{ uses24hourClock: true }],
  getLocales: () => phone.languages.map((languageCode) => ({ languageCode })),
}));
jest.doMock('expo-file-system', () => require('./phone/files').fileSystem);
jest.doMock('expo-crypto', () => ({ getRandomBytes: (count: number) => randomBytes(count) }));
jest.doMock('expo-constants', () => asDefault({ expoConfig: { extra: phone.buildSettings } }));
jest.doMock('expo', () => ({
  requireOptionalNativeModule,
  registerRootComponent: (App: never) => (phone.process.App = App),
}));

jest.doMock('react-native/Libraries/AppState/AppState', () =>
  asDefault({
    get currentState() {
      return phone.appState;
    },
    addEventListener: (_event: string, listener: (state: string) => void) =>
      subscribe(phone.process.appStateListeners, listener),
  }),
);

const linking = {
  getInitialURL: async () => phone.launchLink,
  addEventListener: (_event: string, listener: (event: { url: string }) => void) =>
    subscribe(phone.process.linkListeners, listener),
  async openURL(url: string) {
    if (phone.unhandledLinks.test(url)) throw new Error(`No app handles ${url}`);
    phone.openedLinks.push(url);
  },
  openSettings: async () => void phone.openedLinks.push('settings'),
};
jest.doMock('expo-linking', () => ({
  ...linking,
  useLinkingURL: () =>
    require('react').useSyncExternalStore(
      (listener: () => void) => subscribe(phone.process.linkListeners, listener).remove,
      () => phone.launchLink,
    ),
}));
jest.doMock('react-native/Libraries/Linking/Linking', () => asDefault(linking));

jest.doMock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = adapter;
  return axios;
});

// A test that wants the screens or the real SDK asks for them.
jest.doMock('@/app', () => ({}));
jest.doMock('@/platform/toast', () => {
  const toasts = jest.requireActual('@/platform/toast');
  toasts.setToastDisplay({ show: (toast) => phone.process.toasts.push(toast), dismiss() {} });
  return toasts;
});
jest.doMock('@sentry/react-native', () => ({}));
jest.doMock('sonner-native', () => ({
  Toaster: () => null,
  toast: Object.assign(
    (title: string, options: object) => phone.process.toasts.push({ title, ...options }),
    { dismiss: () => undefined },
  ),
}));

beforeEach(async () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-10T09:00:00Z') });
  killApp();
  Object.assign(phone, newPhone());
  console.error = (...parts) => void phone.errorLog.push(parts);
  await openShop();
});

// A crash report or a complaint from React fails the test, unless the test has cleared it.
afterEach(async () => {
  await quiet();
  killApp();
  await shop.server.close();
  expect(phone.errorLog).toEqual([]);
});
