import plist from '@expo/plist';
import configPlugins from 'expo/config-plugins.js';
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MANIFEST_PATH = 'src/main/AndroidManifest.xml';
const APP_GROUP = 'group.app.morrow.tracker';

/** Text that a config plugin must have written, by generated file. */
const EXPECTED_NATIVE_TEXT = {
  'ios/Morrow.xcodeproj/project.pbxproj': [
    'ExpoWidgetsTarget.appex',
    'expo-sharing-extension.appex',
  ],
  'ios/Morrow/AppDelegate.swift': [
    'import React\n',
    'factory.rootViewFactory.initializeReactHost(',
  ],
  'ios/Morrow/PrivacyInfo.xcprivacy': ['1C8F.1', 'CA92.1'],
  'ios/Morrow/Info.plist': [
    '<string>morrow</string>',
    'UIApplicationSceneManifest',
    'NSSupportsLiveActivities',
  ],
  'ios/Morrow/Morrow.entitlements': ['applinks:morrow.example.com', APP_GROUP],
  'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements': [APP_GROUP],
  'ios/ExpoWidgetsTarget/index.swift': [
    'CountdownWidget()',
    'UpcomingWidget()',
    'LockScreenWidget()',
    'WidgetLiveActivity()',
  ],
  'ios/expo-sharing-extension/expo-sharing-extension.entitlements': [APP_GROUP],
  'ios/expo-sharing-extension/Info.plist': [
    'NSExtensionActivationSupportsText',
    'NSExtensionActivationSupportsWebURLWithMaxCount',
  ],
  [`android/app/${MANIFEST_PATH}`]: [
    'android:scheme="morrow"',
    'android:host="morrow.example.com"',
    '"android.intent.action.SEND"',
    '.widget.CountdownWidget"',
    '.widget.UpcomingWidget"',
  ],
  'android/app/src/main/res/values/styles.xml': ['Theme.App.SplashScreen'],
};

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCalendarsFullAccessUsageDescription',
  'NSCalendarsUsageDescription',
  'NSCameraUsageDescription',
  // expo-dev-client adds this key, and a build phase that removes it from a release build.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // App Store Connect requires this key, because expo-location links CoreMotion.
  'NSMotionUsageDescription',
];

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_CALENDAR',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WRITE_CALENDAR',
].map((name) => `android.permission.${name}`);

function runAutolinking(projectDirectory, command, platform) {
  const args = ['node_modules/expo/bin/autolinking', command, '--platform', platform, '--json'];
  return JSON.parse(execFileSync(process.execPath, args, { cwd: projectDirectory }));
}

function checkGeneratedText(projectDirectory) {
  for (const [fileName, expectedTexts] of Object.entries(EXPECTED_NATIVE_TEXT)) {
    const content = readFileSync(path.join(projectDirectory, fileName), 'utf8');
    for (const text of expectedTexts) assert(content.includes(text), `${fileName} lacks ${text}`);
  }
}

function checkLocalModules(projectDirectory) {
  const { modules } = runAutolinking(projectDirectory, 'resolve', 'apple');
  assert(
    modules.some((module) =>
      module.appDelegateSubscribers.includes('NotificationResponsesSubscriber'),
    ),
    'autolinking does not resolve modules/notification-responses',
  );
  assert(
    JSON.stringify(runAutolinking(projectDirectory, 'resolve', 'android')).includes(
      'app.morrow.alarms.ExactAlarmsModule',
    ),
    'autolinking does not resolve modules/alarms',
  );
}

function checkXcodeProject(projectDirectory) {
  const { Target, XcodeUtils } = configPlugins.IOSConfig;
  const project = XcodeUtils.getPbxproj(projectDirectory);
  assert(!project.writeSync().includes('sentry'), 'the build runs sentry-cli without SENTRY_ORG');

  const resourcePhasesById = project.hash.project.objects.PBXResourcesBuildPhase;
  for (const [, { name, buildPhases }] of Target.getNativeTargets(project)) {
    const manifests = buildPhases
      .flatMap(({ value }) => resourcePhasesById[value]?.files ?? [])
      .filter(({ comment }) => comment.startsWith('PrivacyInfo.xcprivacy'));
    assert.equal(manifests.length, 1, `target ${name} has ${manifests.length} privacy manifests`);
  }
}

async function readReceiver(sourceDirectory, className) {
  const { manifest } = await configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(
    path.join(sourceDirectory, MANIFEST_PATH),
  );
  const receiver = manifest.application[0].receiver.find(({ $: attributes }) =>
    attributes['android:name'].endsWith(className),
  );
  assert(receiver, `the manifest in ${sourceDirectory} lacks receiver ${className}`);
  const actions = receiver['intent-filter']?.[0].action ?? [];
  return {
    isRemoved: receiver.$['tools:node'] === 'remove',
    actions: actions.map(({ $: attributes }) => attributes['android:name']),
  };
}

async function checkAlertReceiver(projectDirectory) {
  const appDirectory = path.join(projectDirectory, 'android/app');
  const libraryDirectory = path.join(projectDirectory, 'node_modules/expo-notifications/android');
  const { isRemoved } = await readReceiver(appDirectory, 'NotificationsService');
  assert(isRemoved, 'NotificationsService is not removed');

  const { actions } = await readReceiver(appDirectory, 'AlertReceiver');
  for (const action of (await readReceiver(libraryDirectory, 'NotificationsService')).actions) {
    assert(actions.includes(action), `AlertReceiver lacks action ${action}`);
  }
}

function checkIosPermissions(projectDirectory) {
  const info = plist.default.parse(
    readFileSync(path.join(projectDirectory, 'ios/Morrow/Info.plist'), 'utf8'),
  );
  const usageKeys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));

  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys.filter((name) => name !== 'NSLocalNetworkUsageDescription')) {
    assert.match(info[key], /^Morrow /, `${key} has its plugin's default text`);
  }
}

/** Gradle merges the app's manifest with those of the linked packages, so this reads them all. */
async function checkAndroidPermissions(projectDirectory) {
  const { modules } = runAutolinking(projectDirectory, 'resolve', 'android');
  const { dependencies } = runAutolinking(projectDirectory, 'react-native-config', 'android');
  const manifestPaths = [
    path.join(projectDirectory, 'android/app'),
    ...modules.flatMap((module) => module.projects ?? []).map((project) => project.sourceDir),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ]
    .map((sourceDirectory) => path.join(sourceDirectory, MANIFEST_PATH))
    .filter(existsSync);
  const manifests = await Promise.all(
    manifestPaths.map((manifestPath) =>
      configPlugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath),
    ),
  );

  const declarations = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
  const permissions = new Set(declarations.map(({ $: attributes }) => attributes['android:name']));
  for (const { $: attributes } of declarations) {
    if (attributes['tools:node'] === 'remove') permissions.delete(attributes['android:name']);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
}

/** Checks the iOS and Android projects that `expo prebuild` wrote to `projectDirectory`. */
export async function checkNativeProjects(projectDirectory) {
  checkGeneratedText(projectDirectory);
  checkLocalModules(projectDirectory);
  checkXcodeProject(projectDirectory);
  await checkAlertReceiver(projectDirectory);
  checkIosPermissions(projectDirectory);
  await checkAndroidPermissions(projectDirectory);
  console.log(
    'prebuild: found the extensions, local modules, privacy manifests and expected permissions',
  );
}
