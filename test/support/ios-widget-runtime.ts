import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const packageDirectory = path.dirname(require.resolve('expo-widgets/package.json'));

/** Bundles the widget extension's JavaScript runtime with the command that its Xcode build runs. */
function buildRuntimeSource() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'morrow-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  const args = [
    ...'export:embed --platform ios --dev false --skip-server --max-workers 1'.split(' '),
    ...['--entry-file', path.join(packageDirectory, 'bundle/index.ts')],
    ...['--bundle-output', bundlePath],
  ];
  try {
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
      stdio: 'pipe',
      env: {
        ...process.env,
        NODE_ENV: 'production',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_OVERRIDE_METRO_CONFIG: path.join(packageDirectory, 'metro.config.js'),
      },
    });
    return readFileSync(bundlePath, 'utf8');
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}

/** Returns a function that evaluates a `'widget'` layout as the extension does, to its view tree. */
export function createWidgetRenderer() {
  const context = createContext({});
  runInContext(buildRuntimeSource(), context);
  return (layout, props, environment) => {
    runInContext(`globalThis.__expoWidgetLayout = (${layout})`, context);
    return JSON.parse(JSON.stringify(context.__expoWidgetRender(props, environment)));
  };
}
