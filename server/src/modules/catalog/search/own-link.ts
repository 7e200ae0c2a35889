import type { CatalogTarget } from '../storage/queries.js';

const OWN_LINK_PATTERN =
  /\/(?<section>titles|creators)\/(?<id>[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\b/;

/** Reads a link to one of Morrow's own pages. The host is ignored, since a server can have several. */
export function parseOwnLink(text: string): CatalogTarget | null {
  const { section, id } = OWN_LINK_PATTERN.exec(text.toLowerCase())?.groups ?? {};
  return id ? { targetType: section === 'titles' ? 'item' : 'creator', id } : null;
}
