import type { CatalogLink } from './catalog-link.js';
import { buildId, createIsbnLink, createSearchLink } from './link-builders.js';
import { SITE_PATTERNS } from './link-patterns.js';

const URL_PATTERN =
  /(?<![\w.@-])(?:https?:\/\/[^\s<>"“”]+|(?:[a-z\d-]+\.)+[a-z]{2,}(?:[/?][^\s<>"“”]*)?)/gi;
const SCHEME_PATTERN = /^https?:\/\//i;
// Titles such as "will.i.am" have the form of a host name, so an unknown host needs more evidence.
const SCHEMELESS_URL_PATTERN = /^www\.|^[^/]+\.(?:com|org|net|be|co|io|it|link|ly|to|tv|uk)\/./i;
const TRAILING_PUNCTUATION_PATTERN = /[.,;:!?'’»\]}…]$/;
const SPOTIFY_URI_PATTERN = /\bspotify:(?<type>artist|album):(?<id>\w{22})\b/;
const ISBN_PATTERN = /^(?:ISBN(?:-1[03])?[\s:]*)?(?<digits>\d[\d\s\p{Pd}]{8,15}[\dX])$/iu;
const QUOTED_TITLE_PATTERN = /["“„«](?<title>[^"“”«»]+)["”“»]/;

function trimTrailingPunctuation(text: string): string {
  let address = text;
  const hasUnmatchedParenthesis = (): boolean =>
    address.endsWith(')') && address.split(')').length > address.split('(').length;
  while (TRAILING_PUNCTUATION_PATTERN.test(address) || hasUnmatchedParenthesis()) {
    address = address.slice(0, -1);
  }
  return address;
}

function parseUrl(address: string): URL | null {
  if (SCHEME_PATTERN.test(address)) return URL.parse(address);
  const url = URL.parse(`https://${address}`);
  const isKnownSite = url && SITE_PATTERNS.some(({ host }) => host.test(url.hostname));
  return isKnownSite || SCHEMELESS_URL_PATTERN.test(address) ? url : null;
}

function findFirstUrl(text: string): URL | null {
  for (const [candidate] of text.matchAll(URL_PATTERN)) {
    const url = parseUrl(trimTrailingPunctuation(candidate));
    if (url) return url;
  }
  return null;
}

function matchSitePatterns(url: URL): CatalogLink | null {
  for (const { host, paths } of SITE_PATTERNS) {
    const hostMatch = host.exec(url.hostname);
    if (!hostMatch) continue;
    for (const [pattern, buildLink] of paths) {
      const pathMatch = pattern.exec(url.pathname + url.search);
      if (pathMatch) return buildLink({ ...hostMatch.groups, ...pathMatch.groups });
    }
  }
  return null;
}

function parseIdentifier(text: string): CatalogLink | null {
  const spotifyParts = SPOTIFY_URI_PATTERN.exec(text)?.groups;
  if (spotifyParts) return buildId('spotify')(spotifyParts);

  const isbnDigits = ISBN_PATTERN.exec(text)?.groups?.digits;
  return isbnDigits ? createIsbnLink(isbnDigits.replace(/[^\dX]/gi, '')) : null;
}

/**
 * Parses the first URL, Spotify URI or ISBN in `pastedText` without any network request.
 * Returns null for plain text.
 */
export function parseCatalogLink(pastedText: string): CatalogLink | null {
  // Text copied from a web page can contain invisible formatting characters.
  const text = pastedText.replace(/\p{Cf}/gu, '').trim();
  const url = findFirstUrl(text);
  if (!url) return parseIdentifier(text);

  const quotedTitle = QUOTED_TITLE_PATTERN.exec(text)?.groups?.title ?? '';
  const titleLink = findFirstUrl(quotedTitle) ? null : createSearchLink(quotedTitle, null);
  return matchSitePatterns(url) ?? titleLink ?? { kind: 'unsupported' };
}
