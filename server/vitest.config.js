import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,migrations,test}/**/*.test.ts'],
    globalSetup: 'test/global-setup.ts',
    setupFiles: 'test/setup.ts',
    // Every test has an empty database and its own dependencies, so files can share loaded modules.
    isolate: false,
    // `maxWorkers` keeps its default, which leaves a core to the suite that `npm test` runs beside it.
    // A larger young generation makes garbage collection less frequent.
    execArgv: ['--max-semi-space-size=64'],
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
