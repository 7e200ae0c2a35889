import type { Item } from '../../../database/models/catalog.js';
import type { Category, ItemLifecycle } from '../../../lib/catalog-enums.js';
import { normalizeTitle } from '../../../lib/text.js';
import type { EventDetails, ProviderItem } from '../../../providers/entries.js';
import { joinLabels } from '../../../providers/mapping.js';
import { createFieldPicker, type EntrySource } from './entry-source.js';

const MAX_GENRE_COUNT = 3;
/** A listing holds all that a fetch of such an item would return. */
const FULLY_LISTED_CATEGORIES: Category[] = ['event', 'movie', 'game'];

export type IdentifiedItem = ProviderItem & { id: string };

function getEventColumns(event: EventDetails | undefined): EventDetails {
  return {
    venueName: event?.venueName ?? null,
    city: event?.city ?? null,
    latitude: event?.latitude ?? null,
    longitude: event?.longitude ?? null,
    localTime: event?.localTime ?? null,
    startsAt: event?.startsAt ?? null,
    onSaleAt: event?.onSaleAt ?? null,
  };
}

/** An unlisted item that its provider describes again is listed again. */
function getLifecycle(entry: ProviderItem, stored: Item | undefined): ItemLifecycle {
  if (entry.lifecycle) return entry.lifecycle;
  return !stored || stored.lifecycle === 'unlisted' ? 'active' : stored.lifecycle;
}

/**
 * Combines `entry` with the stored row. Only the provider that first stored an item overwrites its
 * columns, and not from a summary; any other source fills the empty ones.
 */
export function createItemRow(
  entry: IdentifiedItem,
  stored: Item | undefined,
  { provider, depth }: EntrySource,
  now: number,
): Item {
  const isOwnProvider = !stored || stored.provider === provider;
  const isOverwriteAllowed = !stored || (isOwnProvider && depth !== 'summary');
  const pickField = createFieldPicker(isOverwriteAllowed);
  const title = isOverwriteAllowed ? entry.title : stored.title;
  // Only a listing has seen all editions, so only it can tell that a book has a single language.
  const isLanguageKnown = !stored || (isOwnProvider && depth === 'listing');
  const isComplete =
    depth === 'details' ||
    (depth === 'listing' && FULLY_LISTED_CATEGORIES.includes(entry.category));
  return {
    id: entry.id,
    ownerId: null,
    category: entry.category,
    lifecycle: isOverwriteAllowed ? getLifecycle(entry, stored) : stored.lifecycle,
    title,
    normalizedTitle: normalizeTitle(title),
    subtitle: pickField(stored?.subtitle, entry.subtitle),
    coverUrl: pickField(stored?.coverUrl, entry.coverUrl),
    year: pickField(stored?.year, entry.year),
    language: isLanguageKnown ? (entry.language ?? null) : stored.language,
    ...getEventColumns(isOverwriteAllowed ? (entry.event ?? stored) : stored),
    datePendingSince: stored?.datePendingSince ?? null,
    provider: stored?.provider ?? provider,
    detailsFetchedAt: isComplete ? now : (stored?.detailsFetchedAt ?? null),
    createdAt: stored?.createdAt ?? now,
    genre: pickField(stored?.genre, joinLabels(entry.genres?.slice(0, MAX_GENRE_COUNT) ?? [])),
    runtimeMinutes: pickField(stored?.runtimeMinutes, entry.runtimeMinutes),
    sourceUrl: isOwnProvider ? pickField(stored?.sourceUrl, entry.sourceUrl) : stored.sourceUrl,
    synopsis: pickField(stored?.synopsis, entry.synopsis),
    backdropUrl: pickField(stored?.backdropUrl, entry.backdropUrl),
    score: pickField(stored?.score, entry.score),
  };
}
