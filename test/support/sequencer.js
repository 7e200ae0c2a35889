const { default: Sequencer } = require('@jest/test-sequencer');

function getRank({ path, context }) {
  const projectName = context.config.displayName.name;
  if (projectName === 'ios' && path.endsWith('production-entry.test.tsx')) return 0;
  if (projectName === 'logic') return 1;
  return /(\.batch\.ts|acceptance\.test\.tsx)$/.test(path) ? 2 : 3;
}

/**
 * Starts with the file that loads every module, and then the logic tests. With an empty cache, one
 * worker compiles React Native while the others run files that do not need it. The batches are
 * the longest files, so they come next, and no worker is left to finish one alone.
 */
module.exports = class EntryFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).toSorted((first, second) => getRank(first) - getRank(second));
  }
};
