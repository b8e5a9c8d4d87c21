import type * as Testing from '@testing-library/react-native/pure';
import { isIos, pass, phone, quiet, startProcess } from './phone';
import { PASSWORD, SERVER_URL } from './shop';

// Drives the real App as a person would.

type Name = string | RegExp;

const library = (): typeof Testing => require('@testing-library/react-native/pure');

export const screen = () => library().screen;

/** Call before the tests: navigation and lists are real; gestures, animation and layout are not. */
export function withRealScreens() {
  jest.dontMock('@/app');
  jest.doMock('@gorhom/bottom-sheet', () => ({
    __esModule: true,
    ...require('@gorhom/bottom-sheet/mock'),
  }));
  jest.doMock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
  jest.doMock('expo-font', () => ({ isLoaded: () => true }));
  jest.doMock('expo-splash-screen', () => ({ hide: () => undefined }));
  jest.doMock('react-native-maps', () => ({}));
  jest.doMock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
  );
  jest.doMock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
  );
  jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
    const whole = () => ({ x: 0, y: 0, width: 400, height: 900 });
    return {
      ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
      measureParentSize: whole,
      measureFirstChildLayout: whole,
      measureItemLayout: () => ({ ...whole(), height: 100 }),
    };
  });
  // The app updates from its own stores and timers, as on a phone, and not inside `act`.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Lets requests, renders and the frames between them finish. */
export async function settle() {
  for (let frame = 0; frame < 4; frame++) {
    await quiet();
    jest.advanceTimersByTime(16);
  }
  await quiet();
}

export async function launch() {
  // Loading the library installs the fake clock anew.
  const now = Date.now();
  const { render } = library();
  jest.setSystemTime(now);

  phone.appState = 'active';
  startProcess();
  const App = phone.process.App!;
  render(<App />);
  await settle();
}

export const button = (name: Name) => screen().queryByRole('button', { name });

export async function tap(name: Name, role: 'button' | 'tab' | 'switch' = 'button') {
  // React Navigation announces a tab as a button on iOS, where the tab role does not work.
  const announced = role === 'tab' && isIos ? 'button' : role;
  library().fireEvent.press(screen().getByRole(announced, { name }));
  await settle();
}

export const row = (testID: string) => library().within(screen().getByTestId(testID));

export async function tapRow(testID: string) {
  library().fireEvent.press(row(testID).getAllByRole('button')[0]!);
  await settle();
}

/** Waits as a person would, since a step's buttons ignore a double tap. */
export async function tapStep(name: Name) {
  await pass(600);
  await settle();
  await tap(name);
}

export async function type(label: string, text: string) {
  library().fireEvent.changeText(screen().getByLabelText(label), text);
  await settle();
}

export async function signInAs({ email }: { email: string }) {
  await launch();
  await type('Server address', SERVER_URL);
  await type('E-mail', email);
  await type('Password', PASSWORD);
  await tap('Sign in');
}

export function expectText(...texts: Name[]) {
  for (const text of texts) expect(screen().getAllByText(text)).not.toHaveLength(0);
}

export function expectNoText(text: Name) {
  expect(screen().queryAllByText(text)).toHaveLength(0);
}
