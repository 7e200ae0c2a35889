// The simulated phone's zone. Workers inherit it.
process.env.TZ = 'Europe/London';

const ALIAS_MAPPER = { '^@/(.*)$': '<rootDir>/src/$1' };
const ROOTS = ['<rootDir>/src', '<rootDir>/test'];

/** Tests that need no React Native run once, without the start-up cost of a preset. */
const logicProject = {
  displayName: 'logic',
  roots: ROOTS,
  testMatch: ['**/*.test.ts', '!**/services/device/**'],
  moduleNameMapper: ALIAS_MAPPER,
};

const DEVICE_SERVICE_TESTS = '**/services/device/**/*.test.ts';

// Whole-app tests are slow, so Android repeats only the acceptance checks and the files that reach
// platform-specific code.
const TEST_PATTERNS_BY_PLATFORM = {
  ios: [DEVICE_SERVICE_TESTS, '**/*.test.tsx'],
  android: [
    DEVICE_SERVICE_TESTS,
    '<rootDir>/src/**/*.test.tsx',
    '<rootDir>/test/{acceptance,local-notifications,production-entry,search}.test.tsx',
  ],
};

const platformProjects = Object.entries(TEST_PATTERNS_BY_PLATFORM).map(([platform, testMatch]) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ROOTS,
  testMatch,
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  // The preset has no transform for the .mjs files in Tamagui.
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@sentry/react-native|tamagui|@tamagui|@gorhom/bottom-sheet|@shopify/flash-list|phosphor-react-native|sonner-native))',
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
  testTimeout: 60_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  workerIdleMemoryLimit: '1GB',
};
