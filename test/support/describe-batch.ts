import { listBatchedFiles } from './batched-files';

/** Declares the tests of every batched file in `directory`, under the name of their file. */
export function describeBatch(directory: string) {
  describe.each(listBatchedFiles(directory))('%s', (fileName) => {
    afterAll(() => {
      jest.restoreAllMocks();
      jest.clearAllMocks();
    });

    jest.requireActual(`../../${fileName}`);
  });
}
