import isbn from 'isbn3';
import querystring from 'node:querystring';

import type { Category } from '../../lib/catalog-enums.js';
import type { ExternalId } from '../entries.js';
import { ISBN_EDITION } from '../mapping.js';

interface LinkQuery {
  query: string;
  /** Null searches every category. */
  category: Category | null;
}

interface IdLink extends ExternalId {
  kind: 'id';
  /** The search to run when no provider knows the id. */
  fallback?: LinkQuery;
}

export type ParsedLink = IdLink | ({ kind: 'search' } & LinkQuery) | { kind: 'unsupported' };

/** The named groups of a link pattern. */
type LinkParts = Partial<Record<string, string>>;
export type LinkBuilder = (parts: LinkParts) => ParsedLink | null;

// A later year, as in `blade-runner-2049`, is part of the title. A counter can follow the year.
const RELEASE_YEAR_SUFFIX = /[-_](?:19\d\d|20[0-3]\d)(?:-\d)?$/;

// Only the end of a qualifier names the medium, as in "(The Game album)" or "(British game show)".
const WIKIPEDIA_QUALIFIERS: [RegExp, Category][] = [
  [/\bgame(?: series)?$/, 'game'],
  [/\bfilm(?: series)?$/, 'movie'],
  [/\b(?:novel|novella|book|author|writer|memoir)(?: series)?$/, 'book'],
  [/(?:series|serial|show|program|programme|season)$/, 'tv'],
  [/\b(?:album|ep|band|singer|musician|rapper)$/, 'music'],
];
const WIKIPEDIA_NUMBER_SUFFIX = /,? (?:born )?\d+$/;
const WIKIPEDIA_SEASON_SUFFIX = /_(?:season|series)_\d+$/;

function convertSlugToQuery(slug: string): string {
  return querystring
    .unescape(slug)
    .toLowerCase()
    .replace(/[-_\s]+/g, ' ')
    .trim();
}

function createFallback(slug: string | undefined, category: Category): LinkQuery | undefined {
  const query = convertSlugToQuery(slug ?? '');
  return query ? { query, category } : undefined;
}

export function createSearchLink(slug: string, category: Category | null): ParsedLink | null {
  const query = convertSlugToQuery(slug);
  return query ? { kind: 'search', query, category } : null;
}

export function createIsbnLink(text: string): IdLink | null {
  const id = isbn.asIsbn13(text.toUpperCase());
  return id ? { kind: 'id', ...ISBN_EDITION, id } : null;
}

/** Builds an id link from the groups `id` and, unless `defaultType` is given, `type`. */
export function buildId(source: string, defaultType = ''): (parts: LinkParts) => IdLink {
  return ({ id = '', type = defaultType }) => ({ kind: 'id', source, type, id });
}

export function buildSearch(category: Category): LinkBuilder {
  return ({ slug = '' }) => createSearchLink(slug, category);
}

/** For sites that append the release year to the slugs of namesakes. */
export function buildSearchWithoutYear(category: Category): LinkBuilder {
  return ({ slug = '' }) => createSearchLink(slug.replace(RELEASE_YEAR_SUFFIX, ''), category);
}

export function buildAmazonLink({ id = '', slug = '' }: LinkParts): ParsedLink | null {
  const title = slug.replace(/-(?:ebook|audiobook)$/i, '');
  const isbnLink = createIsbnLink(id);
  if (isbnLink) return { ...isbnLink, fallback: createFallback(title, 'book') };
  return createSearchLink(title, title === slug ? null : 'book');
}

export function buildAppleMusicLink(parts: LinkParts): IdLink {
  return {
    ...buildId('applemusic')(parts),
    storefront: parts.storefront,
    fallback: createFallback(parts.slug, 'music'),
  };
}

export function buildBandcampLink({ name = '', slug }: LinkParts): IdLink {
  return {
    kind: 'id',
    source: 'bandcamp',
    type: slug ? 'album' : 'artist',
    id: slug ? `${name}/${slug}` : name,
    fallback: createFallback(slug ?? name, 'music'),
  };
}

export function buildSteamLink(parts: LinkParts): IdLink {
  return { ...buildId('steam', 'app')(parts), fallback: createFallback(parts.slug, 'game') };
}

export function buildWikipediaLink({ slug = '' }: LinkParts): ParsedLink | null {
  const pageName = querystring.unescape(slug).replace(WIKIPEDIA_SEASON_SUFFIX, '');
  const [title = '', qualifierSlug = ''] = pageName.split(/_\(([^()]*)\)$/);
  if (WIKIPEDIA_SEASON_SUFFIX.test(slug)) return createSearchLink(title, 'tv');

  const qualifier = convertSlugToQuery(qualifierSlug).replace(WIKIPEDIA_NUMBER_SUFFIX, '');
  const category = WIKIPEDIA_QUALIFIERS.find(([pattern]) => pattern.test(qualifier))?.[1];
  return createSearchLink(title, category ?? null);
}
