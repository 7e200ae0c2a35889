const { readdirSync } = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

/** Each has a file in `test/batches/`. */
const BATCH_DIRECTORIES = ['src/components', 'src/screens', 'test'];

/** These call `jest.mock`, which has no effect on a module that another file has loaded. */
const UNBATCHED_FILES = [
  'src/components/alerts/local-notifications.test.tsx',
  'src/screens/sign-in/links.test.tsx',
  'test/production-entry.test.tsx',
];

/** Returns the test files of the batch for `directory`, relative to the repository. */
function listBatchedFiles(directory) {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { recursive: true })
    .map((name) => path.posix.join(directory, ...name.split(path.sep)))
    .filter((name) => name.endsWith('.test.tsx') && !name.endsWith('.android.test.tsx'))
    .filter((name) => !UNBATCHED_FILES.includes(name))
    .sort();
}

module.exports = { BATCHED_FILES: BATCH_DIRECTORIES.flatMap(listBatchedFiles), listBatchedFiles };
