import type { Clock } from '../lib/clock.js';
import type { PartialDate } from '../lib/partial-date.js';
import { compareText } from '../lib/text.js';
import { DATE_PRECISIONS } from '../lib/catalog-enums.js';
import { DAY_MS } from '../lib/time.js';
import type { ExternalIdResolution } from './catalog-provider.js';
import type { ExternalId, ProviderEntry } from './entries.js';

export const MAX_CAST_COUNT = 20;
/** For this long after its first release, a work can gain regional dates or first-season episodes. */
const ROLLOUT_DURATION_MS = 365 * DAY_MS;

export type IdNamespace = Pick<ExternalId, 'source' | 'type'>;

export function getIds(entry: { externalIds: ExternalId[] }, namespace: IdNamespace): string[] {
  return entry.externalIds
    .filter(({ source, type }) => source === namespace.source && type === namespace.type)
    .map(({ id }) => id);
}

/** Skips absent values of `ids`. */
export function createExternalIds(
  { source, type }: IdNamespace,
  ...ids: (string | number | undefined)[]
): ExternalId[] {
  return [...new Set(ids)].filter(Boolean).map((id) => ({ source, type, id: String(id) }));
}

export const IMDB_TITLE: IdNamespace = { source: 'imdb', type: 'title' };
export const ISBN_EDITION: IdNamespace = { source: 'isbn', type: 'edition' };
export const TVDB_SERIES: IdNamespace = { source: 'tvdb', type: 'series' };
export const TVDB_EPISODE: IdNamespace = { source: 'tvdb', type: 'episode' };
export const MUSICBRAINZ_ARTIST: IdNamespace = { source: 'musicbrainz', type: 'artist' };

export function createResolution(
  entry: ProviderEntry | null | undefined,
): ExternalIdResolution | null {
  return entry ? { kind: 'entry', entry } : null;
}

/** Joins the present values of `parts` with commas; undefined when there are none. */
export function joinLabels(parts: (string | undefined)[]): string | undefined {
  return parts.filter(Boolean).join(', ') || undefined;
}

export function getYear(date: PartialDate | null): number | undefined {
  return date ? Number(date.date.slice(0, 4)) : undefined;
}

/** Orders by period end, then the more precise date first, with null last. */
export function comparePartialDates(left: PartialDate | null, right: PartialDate | null): number {
  if (!left || !right) return Number(!left) - Number(!right);
  return (
    compareText(left.date, right.date) ||
    DATE_PRECISIONS.indexOf(left.precision) - DATE_PRECISIONS.indexOf(right.precision)
  );
}

export function getYouTubeUrl(videoId: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(videoId)}`;
}

/** Quotes `text` for a provider's query language, without the characters that could end the quote. */
export function quotePhrase(text: string): string {
  return `"${text.replace(/["\\\s]+/g, ' ').trim()}"`;
}

/** Converts a `rating` out of `maxRating` to a score out of 10 with one decimal. */
export function scaleScore(rating: number | undefined, maxRating: number): number | undefined {
  return rating && Math.round((rating / maxRating) * 100) / 10;
}

/** Whether a listing needs only the summary of a work that came out on `date`. */
export function isBackCatalog(date: string | undefined, clock: Clock): boolean {
  return date !== undefined && Date.parse(date) < clock.getNow() - ROLLOUT_DURATION_MS;
}
