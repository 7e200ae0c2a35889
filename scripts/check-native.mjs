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

import { checkNativeProjects } from './check-native-projects.mjs';
import { checkNativeSymbols } from './check-native-symbols.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_BYTES = 8_500_000;
const UNCOPIED_NAMES = ['.git', 'android', 'ios', 'node_modules', 'screenshots', 'server'];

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
      SENTRY_ORG: '',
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
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode, nothing from dev/`);
  }
}

/** Prebuild edits package.json and writes ios/ and android/, so it runs on a copy. */
function prebuildCopy(projectDirectory) {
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
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'morrow-native-'));
try {
  const projectDirectory = path.join(temporaryDirectory, 'project');
  checkNativeSymbols(rootDirectory);
  prebuildCopy(projectDirectory);
  await checkNativeProjects(projectDirectory);
  if (!process.argv.includes('--skip-bundles'))
    checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
