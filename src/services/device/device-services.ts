import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import Constants from 'expo-constants';

import type { AppServices } from '../app-services';
import { nativeLinks } from './native-links';
import { nativeTheme } from './native-theme';
import { networkConnectivity } from './network-connectivity';
import { createNotificationServices } from './notification-services';
import { secureTokenStore } from './secure-token-store';
import { createSentryErrorReporter } from './sentry-error-reporter';
import type { Settings } from './settings';
import { systemBrowser } from './system-browser';
import { systemCalendar } from './system-calendar';
import { systemCamera } from './system-camera';
import { systemClock } from './system-clock';
import { systemDatePicker } from './system-date-picker';
import { systemFilePicker } from './system-file-picker';
import { systemFileSharing } from './system-file-sharing';
import { systemGeolocation } from './system-geolocation';
import { systemLocale } from './system-locale';
import { systemScreenReader } from './system-screen-reader';
import { systemStoreReview } from './system-store-review';
import { systemTextSharing } from './system-text-sharing';
import { UnavailableBillingGateway } from './unavailable-billing-gateway';
import { createSystemWidgets } from './widgets/system-widgets';

export function createDeviceServices({ serverUrl, sentryDsn }: Settings): AppServices {
  const errorReporter = createSentryErrorReporter(sentryDsn);
  return {
    ...createNotificationServices(AsyncStorage, errorReporter),
    serverUrl,
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    billingGateway: new UnavailableBillingGateway(),
    browser: systemBrowser,
    camera: systemCamera,
    clock: systemClock,
    connectivity: networkConnectivity,
    datePicker: systemDatePicker,
    deviceCalendar: systemCalendar,
    deviceLocale: systemLocale,
    errorReporter,
    filePicker: systemFilePicker,
    fileSharing: systemFileSharing,
    geolocation: systemGeolocation,
    httpAdapter: getAdapter('xhr'),
    incomingLinks: nativeLinks,
    screenReader: systemScreenReader,
    SheetTextInput: BottomSheetTextInput,
    storage: AsyncStorage,
    storeReview: systemStoreReview,
    systemTheme: nativeTheme,
    textSharing: systemTextSharing,
    tokenStore: secureTokenStore,
    widgets: createSystemWidgets(AsyncStorage),
  };
}
