import 'react-native-gesture-handler/jestSetup';

import { configure } from '@testing-library/react-native';

import { PHONE_WINDOW, setWindow } from './device';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  // Rows this short let a list mount about 40 of them without scrolling.
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 25 }),
}));
// The real sheet waits for layout events, so under Jest it never closes.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottom-sheet-mock'));
// On a slow machine, a toast would expire before the test has read it or pressed its button.
jest.mock('sonner-native', () => {
  const library = jest.requireActual('sonner-native');
  const withoutExpiry = (show) => (message, options) =>
    show(message, { ...options, duration: Infinity });
  const { success, error, dismiss } = library.toast;
  return {
    ...library,
    toast: { success: withoutExpiry(success), error: withoutExpiry(error), dismiss },
  };
});
// Only a QR code's logo needs this CSS parser, whose 130 modules every test file would load.
jest.mock('react-native-svg/css', () => ({}));
jest.mock('expo-crypto', () => {
  const { randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    randomUUID,
    getRandomBytesAsync: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
  };
});
// The preset's stub of the native module has no `performHapticsAsync`.
jest.mock('expo-haptics');
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ regionCode: 'GB', languageCode: 'en' }]);
  const getCalendars = jest.fn(() => [{ timeZone: 'Europe/London', uses24hourClock: true }]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

// React captures a stack for each element in development, and Jest raises the limit to 100 frames.
// While modules load, jest-expo needs about ten to find the stub of a native module.
Error.stackTraceLimit = 10;

// The preset's mock function records every call, and React makes several for each component.
performance.now = Date.now;

// The preset and the worklets mock start each frame after 0 ms, so an animation would use a whole core.
jest.requireMock('react-native-worklets');
globalThis.requestAnimationFrame = (callback) => setTimeout(() => callback(performance.now()), 16);

configure({ asyncUtilTimeout: 20_000 });

setWindow(PHONE_WINDOW);
beforeEach(() => {
  setWindow(PHONE_WINDOW);
  // Responses and layout callbacks arrive at any time, as on a phone, so React schedules its own updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// Toasts and the query cache keep timers that outlive the component tree.
const timers = new Set();
let hasFinished = false;
const startTimer = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = startTimer(() => {
    timers.delete(timer);
    callback(...args);
  }, delayMs);
  // A request that is cut off when the server stops schedules its retry after the last test.
  if (hasFinished) clearTimeout(timer);
  else timers.add(timer);
  return timer;
};
afterAll(() => {
  hasFinished = true;
  timers.forEach(clearTimeout);
});
