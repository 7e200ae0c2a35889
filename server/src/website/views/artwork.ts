import type { Category, CreatorKind } from '../../lib/catalog-enums.js';
import type { CreatorSummary, ItemLabel } from '../../modules/tracking/items/schemas.js';
import { CATEGORY_LABELS } from '../../modules/catalog/releases/labels.js';

/** An image over the `icon` or `initials` that show when it is missing or fails to load. */
export interface Artwork {
  url: string | null;
  shape: 'poster' | 'square' | 'round';
  icon?: string;
  initials?: string;
}

export interface Chip {
  label: string;
  icon?: string;
  tone?: 'accent' | 'amber';
}

export const CATEGORY_ICONS: Record<Category, string> = {
  tv: 'television-fill',
  movie: 'film-slate-fill',
  book: 'book-open-fill',
  music: 'vinyl-record-fill',
  game: 'game-controller-fill',
  event: 'ticket-fill',
};

export const CREATOR_CHIPS: Record<CreatorKind, Chip> = {
  author: { label: 'Author', icon: 'pen-nib-fill' },
  artist: { label: 'Artist', icon: 'microphone-stage-fill' },
  performer: { label: 'Performer', icon: 'microphone-stage-fill' },
  person: { label: 'Person', icon: 'user-fill' },
  film_collection: { label: 'Movie series', icon: CATEGORY_ICONS.movie },
  game_series: { label: 'Game series', icon: CATEGORY_ICONS.game },
  game_studio: { label: 'Game studio', icon: CATEGORY_ICONS.game },
};

const graphemeSegmenter = new Intl.Segmenter();

export function getInitials(name: string): string {
  const words = name.replace(/^the\s+/i, '').split(/\s+/, 2);
  return words
    .map((word) => graphemeSegmenter.segment(word).containing(0)?.segment)
    .join('')
    .toUpperCase();
}

export function createCategoryChip(category: Category): Chip {
  return { label: CATEGORY_LABELS[category], icon: CATEGORY_ICONS[category] };
}

export function createItemArtwork({ category, coverUrl }: ItemLabel): Artwork {
  const shape = category === 'music' ? 'square' : 'poster';
  return { url: coverUrl, shape, icon: CATEGORY_ICONS[category] };
}

export function createCreatorArtwork({ name, imageUrl }: CreatorSummary): Artwork {
  return { url: imageUrl, shape: 'round', initials: getInitials(name) };
}
