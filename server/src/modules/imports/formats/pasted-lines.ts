import type { EntryFields } from '../../../lib/import-types.js';
import { parseCatalogLink, parseOwnLink } from '../../../providers/links/parse-catalog-link.js';
import type { ItemFact } from './format.js';

/** A bullet, a number or a checkbox, as notes apps copy them. */
const LIST_MARKER_PATTERN = /^(?:(?:[-*•◦–☐☑✓]|\d{1,3}[.)]|\[[ x]?\])(?:\s+|$))+/i;

function describeLink(text: string): EntryFields {
  const ownTarget = parseOwnLink(text);
  if (ownTarget) return { targetType: ownTarget.targetType, morrowId: ownTarget.id };

  const link = parseCatalogLink(text);
  if (!link) return { title: text };
  if (link.kind === 'unsupported') return { title: text, unsupportedReason: 'link_unsupported' };
  if (link.kind === 'search') return { title: link.query, category: link.category ?? undefined };
  const { source, type, id, storefront, fallback } = link;
  const externalId = { source, type, id, storefront };
  return {
    title: fallback?.query,
    category: fallback?.category ?? undefined,
    externalIds: [externalId],
  };
}

export function parsePastedLine(line: string): ItemFact[] {
  const text = line.replace(/\s+/g, ' ').trim().replace(LIST_MARKER_PATTERN, '');
  if (text === '') return [];
  const fields = describeLink(text);
  const key = JSON.stringify(fields.externalIds ?? text.toLowerCase());
  return [{ ...fields, key, listStatus: 'watchlist' }];
}
