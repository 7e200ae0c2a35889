import type { Category } from '../../lib/catalog-enums.js';
import type { ItemDetails } from '../../modules/items/schemas.js';
import {
  formatReleaseDate,
  formatReleaseName,
  type LabelViewer,
} from '../../modules/releases/labels.js';
import { isWithdrawn } from '../../modules/releases/release.js';
import { createFollowAction, type Action } from './actions.js';
import { createCategoryChip, createItemArtwork, type Artwork, type Chip } from './artwork.js';
import {
  describeSchedule,
  formatReleaseDateTime,
  getCurrentRelease,
  getDaysUntil,
  joinFacts,
} from './dates.js';
import { FINISHED_LABELS } from './rows.js';

/** The top of a Title or Creator page. */
export interface Hero {
  artwork: Artwork;
  backdropUrl: string | null;
  badge: Chip;
  facts: string | null;
  schedule?: string;
  daysUntil?: number | null;
  actions: Action[];
  trailerUrl?: string | null;
}

interface DateRow {
  name: string;
  date: string;
  daysUntil: number | null;
}

export const LINK_HEADINGS: Record<Category, string> = {
  tv: 'Where to watch',
  movie: 'Where to watch',
  book: 'Where to buy',
  music: 'Where to listen',
  game: 'Where to buy',
  event: 'Tickets',
};

function formatRuntime(runtimeMinutes: number): string {
  const hours = Math.floor(runtimeMinutes / 60);
  const minutes = runtimeMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

function createTitleActions(item: ItemDetails): Action[] {
  const { isLoved, isFinished } = item.progress;
  const returnTo = `/titles/${item.id}`;
  const finishedLabel = FINISHED_LABELS[item.category];
  const actions: Action[] = [
    createFollowAction({ ...item, targetType: 'item', name: item.title }, returnTo),
    {
      path: `${returnTo}/love`,
      fields: { isLoved: !isLoved, returnTo },
      label: isLoved ? 'Loved' : 'Love',
      icon: isLoved ? 'heart-fill' : 'heart',
      tone: isLoved ? 'selected' : undefined,
    },
  ];
  if (item.category !== 'tv' && (item.status === 'out_now' || isFinished)) {
    actions.push({
      path: `${returnTo}/mark`,
      fields: { isDone: !isFinished, returnTo },
      label: isFinished ? finishedLabel : `Mark ${finishedLabel.toLowerCase()}`,
      icon: isFinished ? 'check-circle-fill' : 'check-circle',
      tone: isFinished ? 'selected' : undefined,
    });
  }
  return actions;
}

export function createTitleHero(item: ItemDetails, viewer: LabelViewer): Hero {
  const { subtitle, year, genre, runtimeMinutes } = item;
  return {
    artwork: createItemArtwork(item),
    backdropUrl: item.coverUrl,
    badge: createCategoryChip(item.category),
    facts: joinFacts([subtitle, year, genre, runtimeMinutes && formatRuntime(runtimeMinutes)]),
    schedule: describeSchedule(item, viewer),
    daysUntil: getDaysUntil(getCurrentRelease(item, viewer.today), viewer.today),
    actions: createTitleActions(item),
    trailerUrl: item.trailerUrl,
  };
}

function describeMove(
  release: ItemDetails['releases'][number],
  viewer: LabelViewer,
): string | null {
  const previous = { date: release.previousDate, datePrecision: release.previousDatePrecision };
  return previous.date && `moved from ${formatReleaseDate(previous, viewer)}`;
}

export function createDateRows(item: ItemDetails, viewer: LabelViewer): DateRow[] {
  if (item.category === 'tv' || isWithdrawn(item)) return [];
  return item.releases.map((release) => ({
    name: joinFacts([formatReleaseName(release), release.platforms.join(', ')]),
    date: joinFacts([formatReleaseDateTime(release, viewer), describeMove(release, viewer)]),
    daysUntil: getDaysUntil(release, viewer.today),
  }));
}
