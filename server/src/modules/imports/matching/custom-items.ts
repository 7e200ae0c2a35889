import type { Database } from '../../../database/database.js';
import type { StoredImportEntry } from '../../../database/models/imports.js';
import type { Category } from '../../../lib/catalog-enums.js';
import type { EntryFields, ImportedCustomItem } from '../../../lib/import-types.js';
import { parsePartialDate } from '../../../lib/partial-date.js';
import { MAX_CUSTOM_TEXT_LENGTH } from '../../../lib/shared-limits.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import type { SearchResult } from '../../lists/search/schemas.js';
import { customItemFieldsSchema } from '../../tracking/custom-items/schemas.js';
import { getEntryTitle } from '../parsing/entry-title.js';

/** Fits a file's text to `createTextSchema`. Truncation can leave half of a surrogate pair. */
function sanitizeText(text: string): string {
  return text
    .replace(/[\s\0]+/g, ' ')
    .slice(0, MAX_CUSTOM_TEXT_LENGTH)
    .replace(/\p{Surrogate}/gu, '');
}

export function createCustomItemFields(
  fields: EntryFields,
  category: Category,
): ImportedCustomItem {
  const year = parsePartialDate(fields.year?.toString());
  return customItemFieldsSchema.parse({
    title: sanitizeText(getEntryTitle(fields)),
    creatorName: fields.authors?.map(sanitizeText)[0],
    date: year?.date,
    datePrecision: year?.precision,
    ...fields.customItem,
    category,
  });
}

/** Finds the user's equal custom item, so that a second import creates no copy. */
export async function findEqualCustomItem(
  { models }: Database,
  userId: string,
  { category, title, creatorName = null, date = null }: ImportedCustomItem,
): Promise<CatalogTarget | undefined> {
  const stored = await models.CustomItem.findOne({
    where: { userId, category, title, creatorName, date },
  });
  return stored ? { targetType: 'item', id: stored.id } : undefined;
}

/** Stands in, in the preview, for the custom item that an entry has yet to create. */
export function presentPlannedCustomItem({
  targetId,
  fields: { customItem, year },
}: Pick<StoredImportEntry, 'targetId' | 'fields'>): SearchResult | null {
  if (!customItem || !targetId) return null;
  return {
    targetType: 'item',
    id: targetId,
    category: customItem.category,
    title: customItem.title,
    subtitle: customItem.creatorName ?? null,
    coverUrl: null,
    backdropUrl: null,
    year: year ?? null,
    lifecycle: 'active',
    hasSchedule: false,
    status: 'coming_soon',
    latestRelease: null,
    nextRelease: null,
    isFollowed: false,
    customItem: { isSearchEnabled: customItem.isSearchEnabled ?? true },
  };
}
