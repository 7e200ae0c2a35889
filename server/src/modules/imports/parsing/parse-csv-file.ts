import { CSV_DELIMITERS, listHeadRecords, readCsvRecords } from '../files/csv.js';
import type { SourceFile } from '../files/text.js';
import { getColumnKey } from '../formats/cells.js';
import type { CsvFormat, CsvRow, Fact, FileContext } from '../formats/format.js';
import { goodreadsFormat } from '../formats/goodreads.js';
import { imdbFormat } from '../formats/imdb.js';
import { letterboxdFormats } from '../formats/letterboxd.js';
import { storygraphFormat } from '../formats/storygraph.js';
import { tvTimeFormats } from '../formats/tvtime.js';
import { findDateOrder } from './dates.js';
import type { EntryCollector } from './entry-collector.js';

const CSV_FORMATS = [
  ...tvTimeFormats,
  imdbFormat,
  ...letterboxdFormats,
  goodreadsFormat,
  storygraphFormat,
];

interface CsvLayout {
  format: CsvFormat;
  delimiter: string;
  headerIndex: number;
  columnKeys: string[];
}

/** Finds the first record that is the header of a known format. A title or preamble can precede it. */
function findLayout(head: string): CsvLayout | undefined {
  for (const delimiter of CSV_DELIMITERS) {
    for (const [headerIndex, cells] of listHeadRecords(head, delimiter).entries()) {
      const columnKeys = cells.map(getColumnKey);
      const format = CSV_FORMATS.find(({ signature }) =>
        signature.every((key) => columnKeys.includes(key)),
      );
      if (format) return { format, delimiter, headerIndex, columnKeys };
    }
  }
  return undefined;
}

function createRow(columnKeys: string[], cells: string[]): CsvRow {
  const row: CsvRow = {};
  for (const [index, cell] of cells.entries()) {
    const key = columnKeys[index];
    const value = cell.trim();
    if (key && value) row[key] ??= value.replaceAll('\u00a0', ' ');
  }
  return row;
}

/** Files that were joined repeat their header. */
function isHeaderRow({ signature }: CsvFormat, row: CsvRow): boolean {
  return signature.every((key) => getColumnKey(row[key] ?? '') === key);
}

/** Adds the rows of `file` to `collector`. Returns false if `head` has no known header. */
export async function parseCsvFile(
  collector: EntryCollector,
  file: SourceFile & FileContext,
  head: string,
): Promise<boolean> {
  const layout = findLayout(head);
  if (!layout) return false;

  const { format, columnKeys } = layout;
  collector.sources.add(format.source);
  collector.dateOrdersByFileName.set(file.path, findDateOrder(head));
  await readCsvRecords(file, layout, (cells, rowNumber) => {
    const row = createRow(columnKeys, cells);
    const formatRow = (): string => Object.values(row).join(', ');
    const parseRow = (): Fact[] => {
      if (Object.keys(row).length === 0 || isHeaderRow(format, row)) return [];
      const facts = format.parseRow(row, file);
      const hasExtraField = cells.slice(columnKeys.length).some((cell) => cell.trim() !== '');
      return hasExtraField
        ? [...facts, { problem: 'field_count_wrong', detail: formatRow() }]
        : facts;
    };
    const describeField = (key: string): string =>
      `${key} = "${row[key] ?? ''}" in: ${formatRow()}`;
    collector.addRow(format.source, { fileName: file.path, rowNumber }, parseRow, describeField);
  });
  return true;
}
