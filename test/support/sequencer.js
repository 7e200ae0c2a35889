const { default: Sequencer } = require('@jest/test-sequencer');

const isEntryTest = (test) => test.path.endsWith('production-entry.test.tsx');

/**
 * Starts with the file that loads every module, once per platform. With an empty cache, each worker
 * then transforms another platform's modules instead of the same ones.
 */
module.exports = class extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((left, right) => isEntryTest(right) - isEntryTest(left));
  }
};
