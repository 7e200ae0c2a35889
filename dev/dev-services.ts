import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getAdapter } from 'axios';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform, TextInput } from 'react-native';

import type { AppServices } from '@/services/app-services';
import { nativeTheme } from '@/services/device/native-theme';
import { secureTokenStore } from '@/services/device/secure-token-store';
import { systemBrowser } from '@/services/device/system-browser';
import { systemCalendar } from '@/services/device/system-calendar';
import { systemCamera } from '@/services/device/system-camera';
import { systemDatePicker } from '@/services/device/system-date-picker';
import { systemFilePicker } from '@/services/device/system-file-picker';
import { systemFileSharing } from '@/services/device/system-file-sharing';
import { systemGeolocation } from '@/services/device/system-geolocation';
import { systemLocale } from '@/services/device/system-locale';
import { systemScreenReader } from '@/services/device/system-screen-reader';
import { systemTextSharing } from '@/services/device/system-text-sharing';

import { browserDatePicker } from './browser-date-picker';
import { browserFilePicker } from './browser-file-picker';
import { browserFileSharing } from './browser-file-sharing';
import { browserTheme } from './browser-theme';
import { loadDeviceNotifications } from './device-notifications';
import { loadDeviceWidgets } from './device-widgets';
import type { FakeServices } from './fakes/fake-services';

const isBrowser = Platform.OS === 'web';
export const isDevelopmentBuild = !isBrowser && !isRunningInExpoGo();

/** The server runs on the machine that serves the bundle, which a phone reaches over the LAN. */
function getServerUrl(): string {
  const { hostname } = isBrowser
    ? window.location
    : new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`);
  return `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT ?? 3000}`;
}

/** Returns `fakes`, with the device's own service in place of each one that can run here. */
export function createDevServices(fakes: FakeServices): AppServices {
  const errorReporter = { reportError: console.error, setUserId: () => undefined };
  return {
    ...fakes,
    ...loadDeviceNotifications(errorReporter),
    serverUrl: getServerUrl(),
    appVersion: `${Constants.expoConfig?.version}-dev`,
    browser: systemBrowser,
    deviceCalendar: isDevelopmentBuild ? systemCalendar : fakes.deviceCalendar,
    camera: isBrowser ? fakes.camera : systemCamera,
    datePicker: isBrowser ? browserDatePicker : systemDatePicker,
    deviceLocale: systemLocale,
    errorReporter,
    filePicker: isBrowser ? browserFilePicker : systemFilePicker,
    fileSharing: isBrowser ? browserFileSharing : systemFileSharing,
    geolocation: isBrowser ? fakes.geolocation : systemGeolocation,
    httpAdapter: fakes.connectivity.wrapAdapter(getAdapter('xhr')),
    screenReader: isBrowser ? fakes.screenReader : systemScreenReader,
    // BottomSheetTextInput calls TextInput.State.currentlyFocusedInput, which react-native-web lacks.
    SheetTextInput: isBrowser ? TextInput : BottomSheetTextInput,
    storage: AsyncStorage,
    systemTheme: isBrowser ? browserTheme : nativeTheme,
    textSharing: systemTextSharing,
    tokenStore: isBrowser ? fakes.tokenStore : secureTokenStore,
    widgets: isDevelopmentBuild ? loadDeviceWidgets(fakes.widgets) : fakes.widgets,
  };
}
