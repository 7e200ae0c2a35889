// The native halves of the libraries whose jest-expo stub is missing or returns nothing.
import { NativeModule, requireOptionalNativeModule } from 'expo';
import { NativeModules } from 'react-native';

export const notificationsById = new Map();
const keychain = new Map();

const MEMBERS_BY_MODULE_NAME = {
  CalendarNext: {
    ExpoCalendar: class {},
    ExpoCalendarAttendee: class {},
    ExpoCalendarEvent: class {},
    ExpoCalendarReminder: class {},
  },

  ExpoNetwork: { getNetworkStateAsync: async () => ({ isConnected: true }) },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationPermissionsModule: { getPermissionsAsync: async () => ({ granted: true }) },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (id, content, trigger) =>
      notificationsById.set(id, { identifier: id, content, trigger }),
    cancelScheduledNotificationAsync: async (id) => notificationsById.delete(id),
    getAllScheduledNotificationsAsync: async () => [...notificationsById.values()],
  },
  ExpoNotificationsEmitter: { getLastNotificationResponse: () => null },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => keychain.set(key, value),
  },
  ExpoSharing: { getSharedPayloads: () => [] },
  ExpoWidgets: {
    Widget: class {
      updateTimeline() {}
    },
    LiveActivityFactory: class {
      getInstances() {
        return [];
      }
    },
  },
};

for (const [moduleName, members] of Object.entries(MEMBERS_BY_MODULE_NAME)) {
  const stub = requireOptionalNativeModule(moduleName) ?? new NativeModule();
  globalThis.expo.modules[moduleName] = Object.assign(stub, members);
}

Object.assign(jest.requireMock('expo-crypto'), {
  CryptoDigestAlgorithm: {},
  digestStringAsync: async (_algorithm, text) => encodeURIComponent(text),
});

NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
