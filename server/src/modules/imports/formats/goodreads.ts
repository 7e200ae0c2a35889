import { z } from 'zod';

import { cleanAuthorName, describeBook, starRatingCell } from './books.js';
import { createIsbnIds, integerCell, keywordCell } from './cells.js';
import type { CsvFormat } from './format.js';

const rowSchema = z.object({
  book_id: integerCell,
  title: z.string(),
  author: z.string().optional(),
  isbn: z.string().optional(),
  isbn13: z.string().optional(),
  my_rating: starRatingCell,
  date_read: z.string().optional(),
  exclusive_shelf: keywordCell,
});

/** `Additional Authors` is not read, because it mixes in translators and illustrators. */
export const goodreadsFormat: CsvFormat = {
  source: 'goodreads',
  signature: ['book_id', 'exclusive_shelf'],
  parseRow(cells) {
    const row = rowSchema.parse(cells);
    return [
      {
        ...describeBook(row.exclusive_shelf, row.my_rating, row.date_read),
        key: String(row.book_id),
        title: row.title,
        authors: row.author ? [cleanAuthorName(row.author)] : [],
        externalIds: createIsbnIds(row.isbn13, row.isbn),
      },
    ];
  },
};
