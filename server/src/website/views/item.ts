import type { Category, ReleaseType } from '../../lib/catalog-enums.js';
import type { Viewer } from '../../lib/viewer.js';
import { isMarkedByEpisode } from '../../modules/tracking/custom-items/policy.js';
import type { ItemCredit, ItemDetails } from '../../modules/tracking/items/schemas.js';
import { listComingSales } from '../../modules/catalog/events/sales.js';
import {
  formatPlatforms,
  formatReleaseDate,
  formatReleaseName,
  type LabelViewer,
} from '../../modules/catalog/releases/labels.js';
import { isWithdrawn } from '../../modules/catalog/releases/release.js';
import type { Release } from '../../modules/catalog/releases/schemas.js';
import { createFollowAction, type Action } from './actions.js';
import { createCategoryChip, createItemArtwork, type Artwork, type Chip } from './artwork.js';
import {
  describeSchedule,
  formatReleaseDateTime,
  getCurrentRelease,
  getDaysUntil,
  joinFacts,
} from './dates.js';
import { localizeSale } from './events.js';
import { FINISHED_LABELS } from './rows.js';

/** The top of a Title or Creator page. */
export interface Hero {
  artwork: Artwork;
  /** Shown blurred behind the top of the page. */
  backdropUrl: string | null;
  /** Shown sharp above the heading. */
  bannerUrl?: string | null;
  score?: string;
  ageRating?: string | null;
  badge: Chip;
  byline?: { prefix: string; credits: ItemCredit[] };
  facts: string | null;
  schedule?: string;
  daysUntil?: number | null;
  actions: Action[];
  /** Opens the item on a service of the user's, or in the store of their platform. */
  serviceLink?: ItemDetails['links'][number];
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

/** Lists say "New book" and "New album", which would be wrong on the page of an old one. */
const DATE_ROW_NAMES: Partial<Record<ReleaseType, string>> = {
  publication: 'Publication',
  album: 'Album release',
};

const BYLINES: Partial<Record<Category, { prefix: string; role: string }>> = {
  movie: { prefix: 'Directed by', role: 'Director' },
  game: { prefix: 'By', role: 'Developer' },
};

const NO_BREAK_SPACE = '\u00a0';

export function formatRuntime(runtimeMinutes: number): string {
  const hours = Math.floor(runtimeMinutes / 60);
  const minutes = runtimeMinutes % 60;
  const parts = [...(hours > 0 ? [hours, 'h'] : []), ...(minutes > 0 ? [minutes, 'min'] : [])];
  return parts.join(NO_BREAK_SPACE);
}

function createItemActions(item: ItemDetails): Action[] {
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
  if (!isMarkedByEpisode(item) && (item.customItem || item.status === 'out_now' || isFinished)) {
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

function createByline(item: ItemDetails): Hero['byline'] {
  const byline = BYLINES[item.category];
  if (!byline) return undefined;
  const credits = item.credits.filter(
    ({ kind, roles }) => kind !== 'cast' && roles.includes(byline.role),
  );
  return credits.length > 0 ? { prefix: byline.prefix, credits } : undefined;
}

export function createItemHero(item: ItemDetails, viewer: LabelViewer): Hero {
  const { subtitle, year, genre, runtimeMinutes } = item;
  return {
    artwork: createItemArtwork(item),
    backdropUrl: item.backdropUrl ? null : item.coverUrl,
    bannerUrl: item.backdropUrl,
    score: item.score?.toFixed(1),
    ageRating: item.ageRating,
    badge: createCategoryChip(item.category),
    byline: createByline(item),
    facts: joinFacts([subtitle, year, genre, runtimeMinutes && formatRuntime(runtimeMinutes)]),
    schedule: describeSchedule(item, viewer),
    daysUntil: getDaysUntil(getCurrentRelease(item, viewer.today), viewer.today),
    actions: createItemActions(item),
    serviceLink: item.links.find(({ isPreferred }) => isPreferred),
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

function createDateRow(name: string, release: Release, viewer: LabelViewer): DateRow {
  const date = formatReleaseDateTime(release, viewer);
  return { name, date, daysUntil: getDaysUntil(release, viewer.today) };
}

export function createDateRows(item: ItemDetails, viewer: Viewer): DateRow[] {
  if (isMarkedByEpisode(item) || isWithdrawn(item)) return [];
  const releaseRows = item.releases.map((release) => {
    const name = DATE_ROW_NAMES[release.type] ?? formatReleaseName(release);
    const row = createDateRow(joinFacts([name, formatPlatforms(release)]), release, viewer);
    return {
      ...row,
      date: joinFacts([
        row.date,
        release.availability && 'You have it',
        describeMove(release, viewer),
      ]),
    };
  });
  const saleRows = listComingSales(item, viewer.now).map((sale) =>
    createDateRow(sale.name ?? 'Tickets on sale', localizeSale(sale, viewer), viewer),
  );
  return [...saleRows, ...releaseRows];
}
