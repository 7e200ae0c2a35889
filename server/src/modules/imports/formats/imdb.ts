import { z } from 'zod';

import type { EntryFields } from '../../../lib/import-types.js';
import { normalizeText } from '../../../lib/text.js';
import { createExternalIds, IMDB_TITLE } from '../../../providers/mapping.js';
import { createRatingCell, imdbIdCell, integerCell } from './cells.js';
import { isLoveRating, type CsvFormat } from './format.js';

const MAX_RATING = 10;

/** IMDb translates its types, so these are only hints. The first pattern that matches counts. */
const TYPE_HINTS: [RegExp, EntryFields][] = [
  [/podcast|musi[ck]/, { unsupportedReason: 'type_unsupported' }],
  [/game|spiel$|gioco|juego|jeu/, { category: 'game' }],
  [/seri|episod|folge/, { category: 'tv' }],
  [/movie|film|pelicula|short|video|special/, { category: 'movie' }],
];

const rowSchema = z.object({
  const: imdbIdCell,
  position: z.string().optional(),
  title: z.string().optional(),
  original_title: z.string().optional(),
  title_type: z.string().default('').transform(normalizeText),
  year: integerCell.optional(),
  your_rating: createRatingCell(MAX_RATING),
  you_rated: createRatingCell(MAX_RATING),
});

/** A watchlist or custom list has a `Position` column, and the ratings have none. */
export const imdbFormat: CsvFormat = {
  source: 'imdb',
  signature: ['const', 'title'],
  parseRow(cells) {
    const row = rowSchema.parse(cells);
    const rating = row.your_rating ?? row.you_rated;
    const hint = TYPE_HINTS.find(([pattern]) => pattern.test(row.title_type))?.[1];
    return [
      {
        ...hint,
        key: row.const,
        targetType: 'item',
        title: row.title,
        alternateTitle: row.original_title,
        year: row.year,
        externalIds: createExternalIds(IMDB_TITLE, row.const),
        listStatus: row.position ? 'watchlist' : undefined,
        // `Date Rated` is not the day on which the title was watched, so that stays unknown.
        isFinished: Boolean(rating),
        isLoved: isLoveRating(rating, MAX_RATING),
      },
    ];
  },
};
