const config = require('./jest.config');
const { BATCHED_FILES } = require('./test/support/batched-files');

/**
 * Runs the same tests as `jest.config.js`, with most of the iOS files in three batches. Jest loads the
 * app's 3,000 modules again for every file, and discards the code that V8 has optimized.
 */
module.exports = {
  ...config,
  projects: config.projects.map((project) =>
    project.displayName === 'ios'
      ? {
          ...project,
          testMatch: [
            '**/test/batches/*.batch.ts',
            ...project.testMatch,
            ...BATCHED_FILES.map((fileName) => `!**/${fileName}`),
          ],
        }
      : project,
  ),
};
