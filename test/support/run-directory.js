const { mkdtempSync, rmSync } = require('node:fs');
const { tmpdir } = require('node:os');
const path = require('node:path');

/** Creates the directory that the workers of one Jest run share. */
module.exports = function createRunDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'morrow-test-'));
  process.env.TEST_RUN_DIRECTORY = directory;
  process.once('exit', () => rmSync(directory, { recursive: true }));
};
