import { z } from 'zod';

import { cleanAuthorName, describeBook, starRatingCell } from './books.js';
import { createIsbnIds, keywordCell } from './cells.js';
import type { CsvFormat } from './format.js';

/** `Dates Read` lists each read as `start-end` or as its end. */
const LAST_DATE_PATTERN = /\d{4}\/\d\d\/\d\d$/;

const rowSchema = z.object({
  title: z.string(),
  authors: z.string().default(''),
  isbn_uid: z.string().optional(),
  read_status: keywordCell
    .pipe(z.enum(['to_read', 'currently_reading', 'paused', 'read', 'did_not_finish']))
    .optional(),
  last_date_read: z.string().optional(),
  dates_read: z.string().default(''),
  star_rating: starRatingCell,
});

export const storygraphFormat: CsvFormat = {
  source: 'storygraph',
  signature: ['isbn_uid', 'read_status'],
  parseRow(cells) {
    const row = rowSchema.parse(cells);
    const authors = row.authors.split(',').map(cleanAuthorName).filter(Boolean);
    const dateText = row.last_date_read ?? LAST_DATE_PATTERN.exec(row.dates_read)?.[0];
    return [
      {
        ...describeBook(row.read_status ?? '', row.star_rating, dateText),
        key: JSON.stringify([row.title, authors]),
        title: row.title,
        authors,
        externalIds: createIsbnIds(row.isbn_uid),
      },
    ];
  },
};
