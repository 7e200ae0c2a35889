import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const NOTIFICATIONS_PATH = 'expo-notifications/android/src/main/java/expo/modules/notifications';

/** The library declarations that the code in modules/ and plugins/ uses, by file in node_modules. */
const EXPECTED_DECLARATIONS = {
  [`${NOTIFICATIONS_PATH}/service/NotificationsService.kt`]: [
    'open class NotificationsService',
    'open fun handleIntent(context: Context, intent: Intent)',
    'open fun onSetupScheduledNotifications(context: Context, intent: Intent)',
    'protected open fun getSchedulingDelegate(context: Context)',
  ],
  [`${NOTIFICATIONS_PATH}/service/interfaces/SchedulingDelegate.kt`]: [
    'fun getAllScheduledNotifications()',
    'fun triggerNotification(identifier: String)',
  ],
  [`${NOTIFICATIONS_PATH}/notifications/triggers/NotificationTriggers.kt`]: [
    'class DateTrigger(',
    'fun nextTriggerDate(): Date?',
  ],
  'expo-notifications/ios/ExpoNotifications/Notifications/NotificationCenterManager.swift': [
    'func didReceive(_ response: UNNotificationResponse, completionHandler: @escaping () -> Void) -> Bool',
    'public func addDelegate(_ delegate: NotificationDelegate)',
  ],
  'react-native/Libraries/AppDelegate/RCTRootViewFactory.h': [
    'initializeReactHostWithLaunchOptions:(NSDictionary *__nullable)launchOptions bundleConfiguration:(RCTBundleConfiguration *)bundleConfiguration devMenuConfiguration:(RCTDevMenuConfiguration *)devMenuConfiguration;',
  ],
  'react-native/Libraries/AppDelegate/RCTReactNativeFactory.h': [
    'RCTRootViewFactory *rootViewFactory;',
    'RCTBundleConfiguration *bundleConfiguration;',
  ],
};

/** No check compiles native code, so this is what notices a library upgrade that breaks it. */
export function checkNativeSymbols(rootDirectory) {
  for (const [fileName, declarations] of Object.entries(EXPECTED_DECLARATIONS)) {
    const source = readFileSync(path.join(rootDirectory, 'node_modules', fileName), 'utf8');
    for (const declaration of declarations) {
      assert(source.replace(/\s+/g, ' ').includes(declaration), `${fileName} lacks ${declaration}`);
    }
  }
}
