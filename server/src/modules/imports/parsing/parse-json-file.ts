import { readJsonRecords } from '../files/json.js';
import type { SourceFile } from '../files/text.js';
import { parseMorrowRecord } from '../formats/morrow.js';
import { parseTraktRecord } from '../formats/trakt.js';
import type { EntryCollector } from './entry-collector.js';

/** An array that is empty, or has Trakt's titles or its list of failed requests. */
const TRAKT_HEAD_PATTERN = /^\s*\[(?:\s*\]|.*"(?:movie|show|endpoint)"\s*:)/s;
const MORROW_HEAD_PATTERN = /^\s*\{.*"exportedAt"\s*:/s;

/** Adds the records of `file` to `collector`. Returns false if `head` starts no known document. */
export async function parseJsonFile(
  collector: EntryCollector,
  file: SourceFile,
  head: string,
): Promise<boolean> {
  const fileName = file.path;
  if (MORROW_HEAD_PATTERN.test(head)) {
    collector.sources.add('morrow');
    for await (const { value, position, arrayName } of readJsonRecords(file, '$.records.*.*')) {
      const location = { fileName, rowNumber: position };
      collector.addRow('morrow', location, () => parseMorrowRecord(arrayName, value));
    }
    return true;
  }
  if (TRAKT_HEAD_PATTERN.test(head)) {
    collector.sources.add('trakt');
    for await (const { value, position } of readJsonRecords(file, '$.*')) {
      const location = { fileName, rowNumber: position };
      collector.addRow('trakt', location, () => parseTraktRecord(value, file));
    }
    return true;
  }
  return false;
}
