const { default: Sequencer } = require('@jest/test-sequencer');

function isEntryTest(test) {
  return test.path.endsWith('production-entry.test.tsx');
}

/**
 * Starts with the file that loads every module, once per platform. With an empty cache, each worker
 * then transforms another platform's modules instead of the same ones.
 */
module.exports = class EntryFirstSequencer extends Sequencer {
  sort(tests) {
    const otherTests = tests.filter((test) => !isEntryTest(test));
    return [...tests.filter(isEntryTest), ...super.sort(otherTests)];
  }
};
