import { BlobReader, isZipFile } from '@zip.js/zip.js';

import { HttpError } from '../../../http/errors.js';
import { MAX_SEARCH_QUERY_LENGTH } from '../../../lib/shared-limits.js';
import { listArchiveFiles } from '../files/archive.js';
import { assertWithinLimit } from '../files/limits.js';
import { readHead, type SourceFile } from '../files/text.js';
import { parsePastedLine } from '../formats/pasted-lines.js';
import type { ImportUpload } from '../records/schemas.js';
import { EntryCollector, type DateContext, type ParsedUpload } from './entry-collector.js';
import { parseCsvFile } from './parse-csv-file.js';
import { parseJsonFile } from './parse-json-file.js';

async function listSourceFiles(file: File, password: string | undefined): Promise<SourceFile[]> {
  if (await isZipFile(new BlobReader(file))) return listArchiveFiles(file, password);
  if (/\.zip$/i.test(file.name)) {
    throw new HttpError('import_file_damaged', `File "${file.name}" is not a complete ZIP archive`);
  }
  return [{ path: file.name, byteCount: file.size, readBytes: () => file.stream() }];
}

function parsePastedText(collector: EntryCollector, text: string): void {
  for (const [index, line] of text.split(/\r\n?|[\n\u2028\u2029]/).entries()) {
    const isReadable = line.length <= MAX_SEARCH_QUERY_LENGTH;
    if (isReadable) collector.sources.add('text');
    collector.addRow('text', { rowNumber: index + 1 }, () =>
      isReadable ? parsePastedLine(line) : [{ problem: 'row_unreadable', detail: line }],
    );
  }
}

/** Reads every file and pasted line into entries, with no database or network access. */
export async function parseUpload(
  { files, text, password, letterboxdKind }: ImportUpload,
  dateContext: DateContext,
): Promise<ParsedUpload> {
  const sourceFiles: SourceFile[] = [];
  for (const file of files) {
    sourceFiles.push(...(await listSourceFiles(file, password)));
    assertWithinLimit('archiveMemberCount', sourceFiles.length);
  }
  const byteCount = sourceFiles.reduce((sum, file) => sum + file.byteCount, 0);
  assertWithinLimit('unpackedByteCount', byteCount);

  const collector = new EntryCollector(dateContext);
  for (const file of sourceFiles) {
    const head = await readHead(file);
    const isRecognized =
      (await parseJsonFile(collector, file, head)) ||
      (await parseCsvFile(collector, { ...file, letterboxdKind }, head));
    if (!isRecognized) {
      collector.problems.addProblem({ reason: 'file_unrecognized', fileName: file.path });
    }
  }
  if (text) parsePastedText(collector, text);

  if (collector.sources.size === 0) {
    throw new HttpError(
      'import_format_unknown',
      'No file has the CSV header or JSON records of TV Time, Trakt, IMDb, Letterboxd, Goodreads, StoryGraph or Morrow, and text has no title',
    );
  }
  return collector.finishParsing();
}
