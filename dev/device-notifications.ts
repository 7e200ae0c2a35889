import AsyncStorage from '@react-native-async-storage/async-storage';
import { isRunningInExpoGo, reloadAppAsync } from 'expo';
import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';
import { Platform } from 'react-native';

import type { AppServices } from '@/services/app-services';
import type * as NotificationServices from '@/services/device/notification-services';
import type { ErrorReporter } from '@/services/error-reporter';

const STORAGE_KEY = 'dev-device-notifications';

/** expo-notifications throws at import in Expo Go on Android. */
export const isDeviceNotificationsSupported =
  Platform.OS === 'ios' || (Platform.OS === 'android' && !isRunningInExpoGo());

// The secure store is synchronous, and the choice is needed before the runtime is created.
export const isDeviceNotificationsSelected =
  isDeviceNotificationsSupported && getItem(STORAGE_KEY) === 'true';

export function setDeviceNotificationsSelected(isSelected: boolean): void {
  setItem(STORAGE_KEY, String(isSelected), { keychainAccessible: AFTER_FIRST_UNLOCK });
  void reloadAppAsync();
}

/** Returns the phone's own push gateway and background task if the dev menu has selected them. */
export function loadDeviceNotifications(errorReporter: ErrorReporter): Partial<AppServices> {
  if (!isDeviceNotificationsSelected) return {};
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import would load it everywhere
  const services: typeof NotificationServices = require('@/services/device/notification-services');
  return services.createNotificationServices(AsyncStorage, errorReporter);
}
