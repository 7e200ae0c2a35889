import type {
  Category,
  ItemCredit,
  ItemDetails,
  ItemSeries,
  ItemSummary,
  Release,
} from '@/lib/api/generated';
import { listSeasonNumbers } from '@/lib/progress/seasons';

import { formatRuntime } from './dates';
import { getExactDate } from './releases';
import { formatCount, joinDetails } from './text';

/** The names are those credited with `role`, or without one the item's subtitle. */
interface BylineSource {
  prefix: string;
  role?: string;
}

const SUBTITLE_BYLINE_SOURCE: BylineSource = { prefix: 'By' };
const BYLINE_SOURCES: Partial<Record<Category, BylineSource>> = {
  movie: { prefix: 'Directed by', role: 'Director' },
  book: SUBTITLE_BYLINE_SOURCE,
  music: SUBTITLE_BYLINE_SOURCE,
  game: { prefix: 'By', role: 'Developer' },
  event: { prefix: 'At' },
};

/** Returns today's release if `item` has one, otherwise its next. */
export function getCurrentRelease(
  { latestRelease, nextRelease }: ItemSummary,
  today: string,
): Release | null {
  return getExactDate(latestRelease) === today ? latestRelease : nextRelease;
}

interface Byline {
  prefix: string;
  credits: Pick<ItemCredit, 'name' | 'creatorId'>[];
}

/** Names who made `item`, or for an event where it is. Null if that is unknown. */
export function getByline({
  category,
  subtitle,
  credits,
  creators,
  customItem,
}: ItemDetails): Byline | null {
  const source = customItem ? SUBTITLE_BYLINE_SOURCE : BYLINE_SOURCES[category];
  if (!source) return null;
  const { prefix, role } = source;
  if (role) {
    const roleCredits = credits.filter(
      ({ kind, roles }) => kind !== 'cast' && roles.includes(role),
    );
    return roleCredits.length > 0 ? { prefix, credits: roleCredits } : null;
  }
  const creatorId = creators.find(({ name }) => name === subtitle)?.id ?? null;
  return subtitle ? { prefix, credits: [{ name: subtitle, creatorId }] } : null;
}

/** Returns "2025 · Mystery, Drama · Harbour One". */
export function formatItemFacts({ category, year, genre, subtitle }: ItemDetails): string {
  return joinDetails(year, genre, category === 'tv' && subtitle);
}

/** Returns "2 seasons" or "2 h 18 min". Null if the length is unknown. */
export function formatItemLength(item: ItemDetails): string | null {
  if (item.category !== 'tv')
    return item.runtimeMinutes ? formatRuntime(item.runtimeMinutes) : null;
  const seasonCount = listSeasonNumbers(item).length;
  return seasonCount > 0 ? formatCount(seasonCount, 'season') : null;
}

/** Returns "Part 2 of 3", "Book 2" or, without a position, "Part of this series". */
export function formatSeriesPosition(
  category: Category,
  { position, itemCount }: ItemSeries,
): string {
  if (position === null) return 'Part of this series';
  const label = `${category === 'book' ? 'Book' : 'Part'} ${position}`;
  return itemCount === null ? label : `${label} of ${itemCount}`;
}
