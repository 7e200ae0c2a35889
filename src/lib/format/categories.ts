import type { Category, CreatorKind } from '@/lib/api/generated';
import { CATEGORIES } from '@/lib/api/generated/constants.gen';

import { formatList } from './text';

export type CategoryFilter = Category | 'all';

/** Names one item of a category. */
export const CATEGORY_LABELS: Record<Category, string> = {
  tv: 'TV',
  movie: 'Movie',
  book: 'Book',
  music: 'Album',
  game: 'Game',
  event: 'Event',
};

/** Names one item inside a sentence. Each plural adds an s. */
export const CATEGORY_NOUNS: Record<Category, string> = {
  tv: 'show',
  movie: 'movie',
  book: 'book',
  music: 'album',
  game: 'game',
  event: 'event',
};

/** Names a whole category. */
export const CATEGORY_PLURAL_LABELS: Record<Category, string> = {
  tv: 'TV',
  movie: 'Movies',
  book: 'Books',
  music: 'Music',
  game: 'Games',
  event: 'Events',
};

/** In display order, for a row of filters. */
export const CATEGORY_OPTIONS = CATEGORIES.map((value) => ({
  value,
  label: CATEGORY_PLURAL_LABELS[value],
}));

export const CATEGORY_FILTER_OPTIONS: { value: CategoryFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...CATEGORY_OPTIONS,
];

export const CREATOR_KIND_LABELS: Record<CreatorKind, string> = {
  author: 'Author',
  artist: 'Artist',
  performer: 'Performer',
  person: 'Person',
  film_collection: 'Movie series',
  game_series: 'Game series',
  game_studio: 'Game studio',
};

/** Returns "TV, Movies and Books", in display order. */
export function formatCategoryList(categories: readonly Category[]): string {
  const orderedCategories = CATEGORIES.filter((category) => categories.includes(category));
  return formatList(orderedCategories.map((category) => CATEGORY_PLURAL_LABELS[category]));
}
