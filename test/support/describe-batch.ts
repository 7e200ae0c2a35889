import { listBatchedFiles } from './batched-files';

/** Declares the tests of every batched file in `directory`, under the name of their file. */
export function describeBatch(directory: string) {
  describe.each(listBatchedFiles(directory))('%s', (fileName) => {
    // A recorded call would keep its test's component tree in memory.
    afterEach(() => void jest.clearAllMocks());
    afterAll(() => void jest.restoreAllMocks());

    jest.requireActual(`../../${fileName}`);
  });
}
