import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseText } from 'csv-parse/sync';
import { pipeline } from 'node:stream/promises';

import { HttpError } from '../../../http/errors.js';
import { assertWithinLimit } from './limits.js';
import { readText, type SourceFile } from './text.js';

export const CSV_DELIMITERS = [',', ';', '\t'];

const MAX_HEAD_RECORD_COUNT = 20;
const CSV_OPTIONS: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  ltrim: true,
};

/** Returns the first records of `head`, which can end in the middle of one. */
export function listHeadRecords(head: string, delimiter: string): string[][] {
  const options = { delimiter, to: MAX_HEAD_RECORD_COUNT, skip_records_with_error: true };
  return parseText(head, { ...CSV_OPTIONS, ...options });
}

/** Counting lines is far faster than parsing them, so a file that is too long is refused at once. */
async function assertLineCount(file: SourceFile): Promise<void> {
  let lineCount = 0;
  for await (const text of readText(file)) {
    lineCount += text.match(/[^\r\n][\r\n]/g)?.length ?? 0;
    assertWithinLimit('rowCount', lineCount - 1);
  }
}

/** Calls `onRecord` for each record below the one at `headerIndex`, without keeping any. */
export async function readCsvRecords(
  file: SourceFile,
  { delimiter, headerIndex }: { delimiter: string; headerIndex: number },
  onRecord: (cells: string[], lineNumber: number) => void,
): Promise<void> {
  await assertLineCount(file);
  let recordLength = 0;
  async function* readLimitedText(): AsyncGenerator<string> {
    for await (const text of readText(file)) {
      assertWithinLimit('recordLength', (recordLength += text.length));
      yield text;
    }
  }
  const parser = parse({
    ...CSV_OPTIONS,
    delimiter,
    from: headerIndex + 2,
    on_record: (cells, { lines }) => {
      recordLength = 0;
      onRecord(cells, lines);
      return null;
    },
  });
  try {
    await pipeline(readLimitedText, parser.resume());
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new HttpError(
      'import_file_damaged',
      `File "${file.path}" is not valid CSV: ${error.message}`,
    );
  }
}
