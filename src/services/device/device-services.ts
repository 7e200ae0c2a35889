import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';

import type { AppServices } from '../app-services';
import { inAppBrowser } from './in-app-browser';
import { networkConnectivity } from './network-connectivity';
import { createNotificationServices } from './notification-services';
import { secureTokenStore } from './secure-token-store';
import { createSentryErrorReporter } from './sentry-error-reporter';
import type { Settings } from './settings';
import { systemClock } from './system-clock';
import { systemGeolocation } from './system-geolocation';
import { systemLinks } from './system-links';
import { systemLocale } from './system-locale';
import { systemStoreReview } from './system-store-review';

export function createDeviceServices({ serverUrl, sentryDsn }: Settings): AppServices {
  const errorReporter = createSentryErrorReporter(sentryDsn);
  return {
    ...createNotificationServices(AsyncStorage, errorReporter),
    serverUrl,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    browser: inAppBrowser,
    clock: systemClock,
    connectivity: networkConnectivity,
    deviceLocale: systemLocale,
    errorReporter,
    geolocation: systemGeolocation,
    httpAdapter: getAdapter('xhr'),
    incomingLinks: systemLinks,
    storage: AsyncStorage,
    storeReview: systemStoreReview,
    tokenStore: secureTokenStore,
  };
}
