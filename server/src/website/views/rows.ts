import type { Category } from '../../lib/catalog-enums.js';
import { formatReleaseDetail, type LabelViewer } from '../../modules/catalog/releases/labels.js';
import type { Release } from '../../modules/catalog/releases/schemas.js';
import type { SearchResult } from '../../modules/lists/search/schemas.js';
import type {
  CreatorSummary,
  ItemLabel,
  ItemSummary,
} from '../../modules/tracking/items/schemas.js';
import type { Progress } from '../../modules/tracking/progress/schemas.js';
import type { ProviderCredit } from '../../providers/catalog-provider.js';
import { createFollowAction, type Action } from './actions.js';
import {
  CATEGORY_ICONS,
  createCategoryChip,
  createCreatorArtwork,
  createItemArtwork,
  CREATOR_CHIPS,
  type Artwork,
  type Chip,
} from './artwork.js';
import {
  describeSchedule,
  formatReleaseDateTime,
  getCurrentRelease,
  getDaysUntil,
  hasNamedReleases,
  joinFacts,
} from './dates.js';

/** A card in a list, as `templates/partials/rows.eta` renders it. */
export interface Row {
  /** The element id that a form post returns to. */
  anchor?: string;
  href: string | null;
  title: string;
  artwork: Artwork;
  badge?: Chip;
  detailIcon?: string;
  detail: string | null;
  note?: string;
  chips?: Chip[];
  /** Shown as a countdown. A row with an `action` has room for Today and Tomorrow only. */
  daysUntil?: number | null;
  action?: Action;
  /** An icon without a fill, below `action`. */
  secondaryAction?: Action;
}

export interface RowSection {
  heading: string;
  /** Shows large covers instead of cards. */
  isShelf?: boolean;
  credits?: ProviderCredit[];
  rows: Row[];
}

export const FINISHED_LABELS: Record<Category, string> = {
  tv: 'Watched',
  movie: 'Watched',
  book: 'Read',
  music: 'Listened',
  game: 'Played',
  event: 'Attended',
};

export function createProgressChip(category: Category, progress: Progress): Chip | null {
  const { isFinished, airedCount, watchedCount } = progress;
  if (isFinished) return { label: FINISHED_LABELS[category], tone: 'accent' };
  if (airedCount === 0) return null;
  if (watchedCount === airedCount) return { label: 'Caught up', tone: 'accent' };
  return { label: `Seen ${watchedCount} of ${airedCount}` };
}

export function createItemLink(item: ItemLabel): Pick<Row, 'href' | 'title' | 'artwork'> {
  return { href: `/titles/${item.id}`, title: item.title, artwork: createItemArtwork(item) };
}

export function createReleaseRow(item: ItemLabel, release: Release, viewer: LabelViewer): Row {
  const subtitle = release.platforms.length > 0 ? release.platforms.join(', ') : item.subtitle;
  return {
    ...createItemLink(item),
    detailIcon: CATEGORY_ICONS[item.category],
    detail:
      hasNamedReleases(item) || !subtitle || release.availability
        ? formatReleaseDetail(release)
        : subtitle,
    note: formatReleaseDateTime(release, viewer),
    daysUntil: getDaysUntil(release, viewer.today),
  };
}

export function createItemRow(item: ItemSummary, viewer: LabelViewer): Row {
  return {
    ...createItemLink(item),
    anchor: item.id,
    detail: item.subtitle,
    note: describeSchedule(item, viewer),
    daysUntil: getDaysUntil(getCurrentRelease(item, viewer.today), viewer.today),
  };
}

export function createCreatorRow(creator: CreatorSummary): Row {
  return {
    anchor: creator.id,
    href: `/creators/${creator.id}`,
    title: creator.name,
    artwork: createCreatorArtwork(creator),
    badge: CREATOR_CHIPS[creator.kind],
    detail: creator.subtitle,
  };
}

/** Returns a row whose Follow button returns to that row on the page at `pagePath`. */
export function createSearchResultRow(
  result: SearchResult,
  pagePath: string,
  viewer: LabelViewer,
): Row {
  const action = createFollowAction({ ...result, name: result.title }, `${pagePath}#${result.id}`);
  if (result.targetType === 'creator') return { ...createCreatorRow(result), action };

  // A show's or movie's next date can be years after its first, so only its year adds information.
  const isYearShown = hasNamedReleases(result) || !result.hasSchedule;
  return {
    ...createItemRow(result, viewer),
    badge: createCategoryChip(result.category),
    detail: result.city
      ? joinFacts([result.city, result.venueName])
      : joinFacts([result.subtitle, isYearShown && result.year]),
    action,
  };
}
