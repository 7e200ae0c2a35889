// The simulated phone's zone. Workers inherit it.
process.env.TZ = 'Europe/London';

// Workers inherit these V8 options too. Each test file gets a new realm, which can reuse bytecode,
// and a larger young generation is collected less often.
process.execArgv.push(
  '--no-flush-bytecode',
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
);
// A finished realm is garbage, of which V8 would keep gigabytes. Jest gives a worker 500 ms to exit,
// too little to release such a heap on a busy machine.
process.execArgv.push('--heap-growing-percent=100');
// Most code runs too briefly to repay the default, early optimization.
if (process.versions.node.startsWith('20.')) process.execArgv.push('--interrupt-budget=400000');

const ALIAS_MAPPER = { '^@/(.*)$': '<rootDir>/src/$1' };

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Reading a global is slow inside Jest's sandbox, and rendering reads these all the time.
  sandboxInjectedGlobals: [
    'Array',
    'Boolean',
    'Error',
    'Map',
    'Math',
    'Number',
    'Object',
    'Reflect',
    'Set',
    'String',
    'WeakMap',
  ],
};

/**
 * Compiles for Hermes, as Metro does, where the preset would compile to ES5. It includes Tamagui's
 * .mjs files, and does not read the source maps or Babel settings of libraries.
 */
function createTransform(platform) {
  const babelOptions = {
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
    babelrc: false,
    browserslistConfigFile: false,
    inputSourceMap: false,
  };
  return { '\\.(m?js|jsx|tsx?)$': ['<rootDir>/test/support/babel-transformer.js', babelOptions] };
}

/** Tests that need no React Native run once, without the start-up cost of a preset. */
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: ['**/*.test.ts', '!**/services/device/**'],
  moduleNameMapper: ALIAS_MAPPER,
};

const DEVICE_SERVICE_TESTS = '**/services/device/**/*.test.ts';

// Android repeats only the acceptance checks and the files that reach platform-specific code.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: [DEVICE_SERVICE_TESTS, '**/*.test.tsx', '!**/*.android.test.tsx'],
  android: [
    DEVICE_SERVICE_TESTS,
    '**/{acceptance,production-entry}.test.tsx',
    '**/{invite-services,local-notifications,sheet,*.android}.test.tsx',
  ],
};

const platformProjects = Object.entries(TEST_PATTERNS_BY_PLATFORM).map(([platform, testMatch]) => ({
  ...sharedOptions,
  displayName: platform,
  // Names the transform cache's directory. The default is a hash of the checkout's path.
  id: `morrow-${platform}`,
  preset: `jest-expo/${platform}`,
  testMatch,
  resolver: '<rootDir>/test/support/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  transform: createTransform(platform),
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|tamagui|@tamagui|@gorhom/bottom-sheet|@shopify/flash-list|phosphor-react-native|sonner-native))',
    // Already compiled to CommonJS.
    '/node_modules/react-native-(gesture-handler|screens|svg)/lib/commonjs/.+\\.js$',
    // Babel loads these itself.
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    ...ALIAS_MAPPER,
    // The react-native export condition selects the browser build, which has no HTTP adapter.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
  },
}));

module.exports = {
  projects: [logicProject, ...platformProjects],
  globalSetup: '<rootDir>/test/support/run-directory.js',
  testSequencer: '<rootDir>/test/support/sequencer.js',
  testTimeout: 240_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
};
