import './support/native-networking';

import { render, screen, waitFor } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { AppRegistry } from 'react-native';

import { RELEASE_INSTANT, SHOW_TITLE } from './support/alerts';
import { setUpApp } from './support/app-harness';
import { notificationsById } from './support/native-modules';
import { START_INSTANT } from './support/start-time';
import { followItem } from './support/tracking';

// jest-expo includes the native module by which libraries detect Expo Go.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}));

const app = setUpApp();

// The production entry reads the system clock, which must agree with the test server's.
beforeAll(() => {
  const getRealNow = Date.now;
  const offsetMs = START_INSTANT - getRealNow();
  jest.spyOn(Date, 'now').mockImplementation(() => getRealNow() + offsetMs);
});

// Sentry starts an interval at import.
const startInterval = jest.spyOn(globalThis, 'setInterval');
afterAll(() => startInterval.mock.results.forEach(({ value }) => clearInterval(value)));

/** Evaluates index.ts and returns the component that it registers. */
function loadProductionEntry() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  process.env.EXPO_PUBLIC_SERVER_URL = app.serverUrl;
  jest.requireActual('../index');
  const [, getComponent] = registerComponent.mock.lastCall;
  return getComponent();
}

it('signs in from its launch link, shows the brief and schedules the release alert', async () => {
  const { client, email } = await app.createAccount();
  await followItem(client, SHOW_TITLE);
  const token = await app.devServer.createSignInToken(email);
  getLinkingURL.mockReturnValueOnce(`morrow://sign-in?token=${token}`);
  const captureException = jest.spyOn(jest.requireActual('@sentry/core'), 'captureException');

  const Root = loadProductionEntry();
  render(<Root />);

  expect(await screen.findByRole('button', { name: /Tomorrow/ })).toHaveTextContent(/Halcyon/);
  await waitFor(() =>
    expect([...notificationsById.values()][0]?.trigger.timestamp).toBe(RELEASE_INSTANT),
  );
  expect(captureException.mock.calls).toEqual([]);
});
