import * as Sentry from '@sentry/react-native';
import { waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';

import { returnToForeground } from '../../../test/support/device';
import { networkConnectivity } from './network-connectivity';
import { secureTokenStore } from './secure-token-store';
import { createSentryErrorReporter } from './sentry-error-reporter';
import { readSettings } from './settings';
import { systemLinks } from './system-links';
import { systemLocale } from './system-locale';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock('expo-linking', () => ({ getLinkingURL: jest.fn(), addEventListener: jest.fn() }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK: 'AFTER_FIRST_UNLOCK',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
    deleteItemAsync: async (key) => values.delete(key),
  };
});

const CREDENTIALS = { userId: 'user-id', sessionToken: 'session-token' };

describe('readSettings', () => {
  it('removes the trailing slash of the server URL', () => {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://morrow.example.com/';

    expect(readSettings().serverUrl).toBe('https://morrow.example.com');
  });

  it('names a server URL that is not set', () => {
    process.env.EXPO_PUBLIC_SERVER_URL = '';

    expect(readSettings).toThrow('EXPO_PUBLIC_SERVER_URL');
  });
});

describe('secureTokenStore', () => {
  it('stores credentials that are readable while the phone is locked', async () => {
    await secureTokenStore.writeCredentials(CREDENTIALS);

    expect(await secureTokenStore.readCredentials()).toEqual(CREDENTIALS);
    expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
      keychainAccessible: 'AFTER_FIRST_UNLOCK',
    });
  });

  it('returns null after deletion', async () => {
    await secureTokenStore.writeCredentials(CREDENTIALS);

    await secureTokenStore.deleteCredentials();

    expect(await secureTokenStore.readCredentials()).toBeNull();
  });
});

describe('createSentryErrorReporter', () => {
  const DSN = 'https://key@sentry.example.com/1';

  function getSentryOptions(dsn) {
    createSentryErrorReporter(dsn);
    return Sentry.init.mock.lastCall[0];
  }

  it('is disabled without a DSN', () => {
    expect(getSentryOptions('').enabled).toBe(false);
  });

  it('records no breadcrumbs, sessions or traces', () => {
    const options = getSentryOptions(DSN);

    expect(options).toMatchObject({
      enabled: true,
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
    });
    expect(options.tracesSampleRate).toBeUndefined();
  });

  it('sends the user id and no email address or URL', () => {
    const event = getSentryOptions(DSN).beforeSend({
      user: { id: 'user-id', email: 'maya@example.com' },
      request: { url: 'https://morrow.example.com/sign-in?token=secret' },
      exception: { values: [{ value: 'maya@example.com cannot open morrow://invites/secret' }] },
    });

    expect(event).toEqual({
      user: { id: 'user-id' },
      exception: { values: [{ value: '[redacted] cannot open [redacted]' }] },
    });
  });
});

describe('networkConnectivity', () => {
  it('reads the state at subscription and again in the foreground', async () => {
    const listener = jest.fn();
    Network.getNetworkStateAsync
      .mockResolvedValueOnce({ isConnected: false })
      .mockResolvedValue({ isConnected: true, isInternetReachable: false });

    const unsubscribe = networkConnectivity.subscribe(listener);
    returnToForeground();

    await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
    expect(listener).toHaveBeenNthCalledWith(1, false);
    unsubscribe();
  });
});

describe('systemLinks', () => {
  it('delivers the launch URL and then later ones', () => {
    const listener = jest.fn();
    Linking.getLinkingURL.mockReturnValue('morrow://titles/1');

    systemLinks.subscribe(listener);
    Linking.addEventListener.mock.lastCall[1]({ url: 'morrow://titles/2' });

    expect(listener.mock.calls).toEqual([['morrow://titles/1'], ['morrow://titles/2']]);
  });
});

describe('systemLocale', () => {
  it('replaces a region code that names no country', () => {
    Localization.getLocales.mockReturnValueOnce([{ regionCode: '419', languageCode: 'es' }]);

    expect(systemLocale.getLocale()).toEqual({
      timeZone: 'Europe/London',
      region: 'US',
      language: 'es',
    });
  });
});
