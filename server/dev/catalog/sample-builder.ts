import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Category, DatePrecision, LinkKind, TargetType } from '../../src/lib/catalog-enums.js';
import { parsePartialDate, type PartialDate } from '../../src/lib/partial-date.js';
import { normalizeText } from '../../src/lib/text.js';
import { addDays } from '../../src/lib/time.js';
import type { ExternalId, ProviderItem, ProviderLink } from '../../src/providers/entries.js';

export const SAMPLE_PROVIDER_NAME = 'sample';
export const SAMPLE_TIME_ZONE = 'Europe/London';

export interface SampleOptions {
  /** The day of seeding, from which every day offset is counted. */
  today: string;
  /** Serves the directories `backdrops`, `covers` and `stills`. */
  imagesUrl: string;
}

/** A day offset, the period that contains one, or null for a date to be announced. */
export type SampleDate = number | { dayOffset: number; precision: DatePrecision } | null;

export interface SampleItem {
  title: string;
  genre: string;
  synopsis: string;
}

const SERVICES_BY_CATEGORY: Record<Category, [LinkKind, string][]> = {
  tv: [['buy', 'Reel Store']],
  movie: [['rent', 'Reel Store']],
  book: [
    ['buy', 'Foxglove Books'],
    ['read', 'Your library'],
  ],
  music: [
    ['listen', 'Tonearm'],
    ['buy', 'Crate Records'],
  ],
  game: [['buy', 'Arcade Store']],
  event: [['tickets', 'Box Office']],
};
const TRAILER_CATEGORIES: Category[] = ['tv', 'movie', 'game'];

/** Returns the name of a title's cover file, which is also its sample id: `the-salt-line`. */
export function createSlug(title: string): string {
  return normalizeText(title.replace('&', '')).replaceAll(' ', '-');
}

export function createSampleId(type: TargetType, slug: string): ExternalId {
  return { source: SAMPLE_PROVIDER_NAME, type, id: slug };
}

export function createLinks(category: Category, slug: string): ProviderLink[] {
  return SERVICES_BY_CATEGORY[category].map(([kind, name]) => ({
    kind,
    name,
    url: `https://example.com/${createSlug(name)}/${slug}`,
  }));
}

export function resolveSampleDate(sampleDate: SampleDate, today: string): PartialDate | null {
  if (sampleDate === null) return null;
  if (typeof sampleDate === 'number') return { date: addDays(today, sampleDate), precision: 'day' };
  const day = addDays(today, sampleDate.dayOffset);
  const year = day.slice(0, 4);
  const quarter = `${year}-Q${Math.ceil(Number(day.slice(5, 7)) / 3)}`;
  return parsePartialDate({ day, month: day.slice(0, 7), quarter, year }[sampleDate.precision]);
}

/** Returns undefined if the sample catalog has no image at `imagePath`. */
export function findImageUrl({ imagesUrl }: SampleOptions, imagePath: string): string | undefined {
  return existsSync(path.join(import.meta.dirname, imagePath))
    ? `${imagesUrl}/${imagePath}`
    : undefined;
}

/** Adds the id, artwork, year, links and trailer that every sample item has to `fields`. */
export function createSampleItem(
  options: SampleOptions,
  { title, genre, synopsis }: SampleItem,
  fields: Pick<ProviderItem, 'category'> & Partial<ProviderItem>,
  sampleId = createSlug(title),
): ProviderItem {
  const { category, externalIds = [], episodes, releases } = fields;
  const firstDate = episodes?.[0]?.airDate ?? releases?.[0]?.date?.date;
  const trailer = { name: 'Official trailer', url: `https://example.com/trailers/${sampleId}` };
  return {
    targetType: 'item',
    title,
    genres: genre.split(', '),
    synopsis,
    year: firstDate ? Number(firstDate.slice(0, 4)) : undefined,
    coverUrl: findImageUrl(options, `covers/${createSlug(title)}.jpg`),
    backdropUrl: findImageUrl(options, `backdrops/${createSlug(title)}.jpg`),
    links: createLinks(category, sampleId),
    trailers: TRAILER_CATEGORIES.includes(category) ? [trailer] : [],
    ...fields,
    externalIds: [createSampleId('item', sampleId), ...externalIds],
  };
}
