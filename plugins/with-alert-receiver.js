const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const ACTIONS = [
  'expo.modules.notifications.NOTIFICATION_EVENT',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.REBOOT',
  'android.intent.action.QUICKBOOT_POWERON',
  'com.htc.intent.action.QUICKBOOT_POWERON',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const RECEIVERS = [
  // It would also get the boot broadcast, and delete overdue requests before they are shown.
  {
    $: {
      'android:name': 'expo.modules.notifications.service.NotificationsService',
      'tools:node': 'remove',
    },
  },
  {
    $: { 'android:name': 'app.morrow.alarms.AlertReceiver', 'android:exported': 'false' },
    'intent-filter': [{ action: ACTIONS.map((name) => ({ $: { 'android:name': name } })) }],
  },
];

function getName(receiver) {
  return receiver.$['android:name'];
}

/** Replaces the Android receiver of expo-notifications with its subclass in `modules/alarms`. */
module.exports = function withAlertReceiver(config) {
  return withAndroidManifest(config, (modConfig) => {
    AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => !RECEIVERS.map(getName).includes(getName(receiver)),
    );
    application.receiver = [...otherReceivers, ...RECEIVERS];
    return modConfig;
  });
};
