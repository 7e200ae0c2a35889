const { default: Sequencer } = require('@jest/test-sequencer');

function getRank({ path, context }) {
  const projectName = context.config.displayName.name;
  if (projectName === 'ios' && path.endsWith('production-entry.test.tsx')) return 0;
  return projectName === 'logic' ? 1 : 2;
}

/**
 * Starts with the file that loads every module, and then the logic tests. With an empty cache, one
 * worker compiles React Native while the others run files that do not need it.
 */
module.exports = class EntryFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).toSorted((first, second) => getRank(first) - getRank(second));
  }
};
