import { JSONParser, type ParsedElementInfo } from '@streamparser/json';

import { HttpError } from '../../../http/errors.js';
import { assertWithinLimit } from './limits.js';
import { readText, type SourceFile } from './text.js';

interface JsonRecord {
  value: unknown;
  /** Counts from 1 within its array. */
  position: number;
  /** The property that holds its array. */
  arrayName: string;
}

/** Yields the array elements that `jsonPath` selects, without holding the document in memory. */
export async function* readJsonRecords(
  file: SourceFile,
  jsonPath: string,
): AsyncGenerator<JsonRecord> {
  const parser = new JSONParser({ paths: [jsonPath], keepStack: false });
  const records: JsonRecord[] = [];
  parser.onValue = ({ value, key, stack }: ParsedElementInfo) => {
    records.push({ value, position: Number(key) + 1, arrayName: String(stack.at(-1)?.key) });
  };
  parser.onError = () => {
    throw new HttpError('import_file_damaged', `File "${file.path}" is not valid JSON`);
  };

  let recordLength = 0;
  for await (const text of readText(file)) {
    parser.write(text);
    recordLength = records.length > 0 ? 0 : recordLength + text.length;
    assertWithinLimit('recordLength', recordLength);
    yield* records.splice(0);
  }
  if (!parser.isEnded) parser.end();
}
