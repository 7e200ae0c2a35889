import { z } from 'zod';

import { HttpError } from '../../../http/errors.js';
import { createRatingCell, integerCell } from './cells.js';
import {
  isLoveRating,
  type CsvFormat,
  type CsvRow,
  type FileContext,
  type LetterboxdKind,
  type ItemFact,
} from './format.js';

const MAX_RATING = 5;

const KIND_PATTERNS: [LetterboxdKind, RegExp][] = [
  ['watchlist', /watch[ _-]?list[^/]*$/i],
  ['watched', /(?<![a-z])watched[^/]*$/i],
  ['likes', /(?<![a-z])like[sd](?:\/films)?[^/]*$|(?:^|\/)films(?: ?\(\d+\))?\.csv$/i],
];

const FIELDS_BY_KIND: Record<LetterboxdKind, Partial<ItemFact>> = {
  watchlist: { listStatus: 'watchlist' },
  watched: { isFinished: true },
  likes: { isLoved: true },
};

const rowSchema = z.object({
  name: z.string(),
  year: integerCell.optional(),
  rating: createRatingCell(MAX_RATING),
  watched_date: z.string().optional(),
});

/** In a diary the URI names the entry and not the film, so only the name and year join files. */
function parseFilm(cells: CsvRow): ItemFact {
  const { name, year, rating, watched_date } = rowSchema.parse(cells);
  return {
    key: JSON.stringify([name, year]),
    targetType: 'item',
    category: 'movie',
    isMiniseriesPossible: true,
    title: name,
    year,
    isLoved: isLoveRating(rating, MAX_RATING),
    dateText: watched_date,
  };
}

/** Three files share one header, so only the name or the user can tell them apart. */
function getFileKind({ path, letterboxdKind }: FileContext): LetterboxdKind {
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(path))?.[0] ?? letterboxdKind;
  if (!kind) {
    throw new HttpError(
      'import_kind_required',
      `File "${path}" can be a Letterboxd watchlist, watched films or likes; send letterboxdKind`,
    );
  }
  return kind;
}

function parseWatchedFilm(cells: CsvRow): ItemFact[] {
  return [{ ...parseFilm(cells), isFinished: true }];
}

/** The more specific signatures come first. */
export const letterboxdFormats: CsvFormat[] = [
  {
    source: 'letterboxd',
    signature: ['letterboxd_uri', 'name', 'rating'],
    parseRow: parseWatchedFilm,
  },
  {
    source: 'letterboxd',
    signature: ['letterboxd_uri', 'name', 'watched_date'],
    parseRow: parseWatchedFilm,
  },
  {
    source: 'letterboxd',
    signature: ['letterboxd_uri', 'name'],
    parseRow: (cells, file) => [{ ...parseFilm(cells), ...FIELDS_BY_KIND[getFileKind(file)] }],
  },
  {
    source: 'letterboxd',
    signature: ['position', 'name', 'year', 'url'],
    // A list that is uploaded by itself is meant to be followed; those of a whole export are not.
    parseRow: (cells, { path }) => [
      { ...parseFilm(cells), listStatus: /(?:^|\/)lists\//i.test(path) ? 'inactive' : 'watchlist' },
    ],
  },
];
