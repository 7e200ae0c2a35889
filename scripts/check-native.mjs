import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 10_000_000;
const UNCOPIED_NAMES = ['.git', 'android', 'ios', 'node_modules', 'screenshots', 'server'];

/** Text that a config plugin must have written, by generated file. */
const EXPECTED_NATIVE_TEXT = {
  'ios/Morrow/Info.plist': ['<string>morrow</string>', 'UIApplicationSceneManifest'],
  'ios/Morrow/Morrow.entitlements': ['applinks:morrow.example.com'],
  'android/app/src/main/AndroidManifest.xml': [
    'android:scheme="morrow"',
    'android:host="morrow.example.com"',
  ],
  'android/app/src/main/res/values/styles.xml': ['Theme.App.SplashScreen'],
};

const rootDirectory = path.resolve(import.meta.dirname, '..');

function runExpo(workingDirectory, args) {
  execFileSync(process.execPath, [path.join(rootDirectory, 'node_modules/expo/bin/cli'), ...args], {
    cwd: workingDirectory,
    stdio: 'inherit',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://morrow.example.com',
    },
  });
}

function checkBundles(outputDirectory) {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(rootDirectory, [
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  const { fileMetadata } = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json')));
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { size } = statSync(bundlePath);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`));
    const forbiddenSources = sources.filter((source) => /^\/?(dev|e2e|test|server)\//.test(source));

    assert.match(bundlePath, /\.hbc$/, `${platform} bundle is not Hermes bytecode`);
    assert(
      size < MAX_BUNDLE_BYTES,
      `${platform} bundle has ${size} bytes; limit is ${MAX_BUNDLE_BYTES}`,
    );
    assert(
      sources.some((source) => /^\/?src\/app\.tsx$/.test(source)),
      `${platform} source map lacks src/app.tsx`,
    );
    assert.deepEqual(forbiddenSources, [], `${platform} bundle contains ${forbiddenSources}`);
    console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode, nothing from dev/`);
  }
}

/** Prebuild edits package.json and writes ios/ and android/, so it runs on a copy. */
function checkConfigPlugins(projectDirectory) {
  for (const name of readdirSync(rootDirectory)) {
    if (UNCOPIED_NAMES.includes(name)) continue;
    cpSync(path.join(rootDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo(projectDirectory, ['prebuild', '--no-install']);

  for (const [fileName, expectedTexts] of Object.entries(EXPECTED_NATIVE_TEXT)) {
    const content = readFileSync(path.join(projectDirectory, fileName), 'utf8');
    for (const text of expectedTexts) assert(content.includes(text), `${fileName} lacks ${text}`);
  }
  console.log('prebuild: the config plugins applied');
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'morrow-native-'));
try {
  checkBundles(path.join(temporaryDirectory, 'export'));
  checkConfigPlugins(path.join(temporaryDirectory, 'project'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
