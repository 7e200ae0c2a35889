import { isDeepStrictEqual } from 'node:util';

import type { AppContext } from '../../../context.js';
import type { Creator } from '../../../database/models/catalog.js';
import { upsertRows } from '../../../database/upsert-rows.js';
import { normalizeTitle } from '../../../lib/text.js';
import type { ProviderCreator } from '../../../providers/entries.js';
import { createFieldPicker, stripNul, type EntrySource } from './entry-source.js';
import { identifyEntries } from './identity-service.js';
import { storeLinks } from './link-service.js';
import { updateSearchIndex } from './search-index-service.js';

function createCreatorRow(
  entry: ProviderCreator & { id: string },
  stored: Creator | undefined,
  { provider, depth }: EntrySource,
  now: number,
): Creator {
  // A band that is both is listed as an artist, under the music provider's name for it.
  const isBecomingArtist = stored?.kind === 'performer' && entry.kind === 'artist';
  const isOverwriteAllowed =
    !stored || isBecomingArtist || (stored.provider === provider && depth === 'details');
  const pickField = createFieldPicker(isOverwriteAllowed);
  const name = isOverwriteAllowed ? entry.name : stored.name;
  return {
    id: entry.id,
    kind: !stored || isBecomingArtist ? entry.kind : stored.kind,
    name,
    normalizedName: normalizeTitle(name),
    subtitle: pickField(stored?.subtitle, entry.subtitle),
    imageUrl: pickField(stored?.imageUrl, entry.imageUrl),
    provider: isOverwriteAllowed ? provider : stored.provider,
    sourceUrl: pickField(stored?.sourceUrl, entry.sourceUrl),
    detailsFetchedAt: depth === 'details' ? now : (stored?.detailsFetchedAt ?? null),
    createdAt: stored?.createdAt ?? now,
  };
}

/** Returns the stored id of each of `creators`. Call it inside a write transaction. */
export async function storeCreators(
  { database, clock }: AppContext,
  source: EntrySource,
  creators: ProviderCreator[],
): Promise<{ creatorIds: string[]; survivorIds: string[] }> {
  if (creators.length === 0) return { creatorIds: [], survivorIds: [] };
  const { Creator } = database.models;
  const { entries, survivorIds } = await identifyEntries(
    database,
    source.provider,
    stripNul(creators),
  );
  const creatorIds = entries.map((entry) => entry.id);
  const storedRows = await Creator.findAll({ where: { id: creatorIds }, raw: true });
  const storedRowsById = new Map<string, Creator>(storedRows.map((row) => [row.id, row]));

  const rowsById = new Map(storedRowsById);
  for (const entry of entries) {
    rowsById.set(entry.id, createCreatorRow(entry, rowsById.get(entry.id), source, clock.getNow()));
  }
  const changedRows = [...rowsById.values()].filter(
    (row) => !isDeepStrictEqual(row, storedRowsById.get(row.id)),
  );
  await upsertRows(Creator, changedRows);
  await updateSearchIndex(database, changedRows);
  if (source.depth === 'details') await storeLinks(database, source.provider, entries);
  return { creatorIds, survivorIds };
}
