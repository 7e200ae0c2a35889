import type { TargetType } from '../../lib/catalog-enums.js';
import {
  buildId,
  createIsbnLink,
  createSearchLink,
  type ParsedLink,
  type LinkBuilder,
} from './link-builders.js';
import { findUrls } from './find-urls.js';
import { matchSitePatterns } from './link-patterns.js';

/** Ids that users paste without a URL. */
const IDENTIFIER_PATTERNS: [RegExp, LinkBuilder][] = [
  [/\bspotify:(?<type>artist|album):(?<id>\w{22})\b/, buildId('spotify')],
  [/^(?<id>tt\d{7,})$/, buildId('imdb', 'title')],
  [
    /^(?:ISBN(?:[- ]?1[03]\b)?[\s:]*)?(?<id>\d[\d\s\p{Pd}]{8,15}[\dX])[.,;]?$/iu,
    ({ id = '' }) => createIsbnLink(id.replace(/[^\dX]/gi, '')),
  ],
];

const OWN_LINK_PATTERN =
  /\/(?<section>titles|creators)\/(?<id>[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/;
const URL_ISBN_PATTERN = /[/=](?<isbn>97[89]\d{10})\b/;

// ’ is also an apostrophe, so it closes a quotation only at the end of a word.
const QUOTED_TITLE_PATTERN = /["“„«「『]([^"“”«»」』]+)["”“»」』]|‘(.+?)’(?!\p{L})/u;

function parseIdentifier(text: string): ParsedLink | null {
  for (const [pattern, buildLink] of IDENTIFIER_PATTERNS) {
    const parts = pattern.exec(text)?.groups;
    if (parts) return buildLink(parts);
  }
  return null;
}

/** Most bookstores put the ISBN in a page's URL. */
function parseUrlIsbn({ pathname, search }: URL): ParsedLink | null {
  const isbn = URL_ISBN_PATTERN.exec(pathname + search)?.groups?.isbn;
  return isbn ? createIsbnLink(isbn) : null;
}

function parseQuotedTitle(text: string): ParsedLink | null {
  const [, doubleQuotedTitle, singleQuotedTitle] = QUOTED_TITLE_PATTERN.exec(text) ?? [];
  const title = doubleQuotedTitle ?? singleQuotedTitle ?? '';
  return findUrls(title).length > 0 ? null : createSearchLink(title, null);
}

/**
 * Parses the first supported URL or the identifier in `pastedText` without any network request.
 * Returns null for plain text.
 */
export function parseCatalogLink(pastedText: string): ParsedLink | null {
  // Text copied from a web page can contain invisible formatting characters.
  const text = pastedText.replace(/\p{Cf}/gu, '').trim();
  const urls = findUrls(text);
  if (urls.length === 0) return parseIdentifier(text.normalize('NFKC'));

  const [link] = urls.flatMap((url) => matchSitePatterns(url) ?? parseUrlIsbn(url) ?? []);
  return link ?? parseQuotedTitle(text) ?? { kind: 'unsupported' };
}

/** Reads a link to one of Morrow's own pages. The host is ignored, since a server can have several. */
export function parseOwnLink(text: string): { targetType: TargetType; id: string } | null {
  const { section, id } = OWN_LINK_PATTERN.exec(text.toLowerCase())?.groups ?? {};
  return id ? { targetType: section === 'titles' ? 'item' : 'creator', id } : null;
}
