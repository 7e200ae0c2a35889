import type { ListStatus } from '../../../lib/import-types.js';
import { createRatingCell } from './cells.js';
import { isLoveRating, type ItemFact } from './format.js';

const MAX_RATING = 5;

const LIST_STATUSES_BY_SHELF = new Map<string, ListStatus>([
  ['to_read', 'watchlist'],
  ['currently_reading', 'in_progress'],
  ['did_not_finish', 'stopped'],
]);

export const starRatingCell = createRatingCell(MAX_RATING);

/** Goodreads and StoryGraph name their shelves alike. The shelf decides, whatever the date says. */
export function describeBook(
  shelf: string,
  rating: number | undefined,
  dateText: string | undefined,
): Omit<ItemFact, 'key'> {
  return {
    targetType: 'item',
    category: 'book',
    isLoved: isLoveRating(rating, MAX_RATING),
    ...(shelf === 'read'
      ? { isFinished: true, dateText }
      : { listStatus: LIST_STATUSES_BY_SHELF.get(shelf) ?? 'inactive' }),
  };
}

export function cleanAuthorName(name: string): string {
  return name.replace(/\s+/g, ' ').trim();
}
