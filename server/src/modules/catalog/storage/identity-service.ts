import { randomUUID } from 'node:crypto';

import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';
import {
  getExternalIdKey,
  type ExternalId,
  type ProviderEntry,
} from '../../../providers/entries.js';
import { mergeTargets } from './merge-service.js';
import { listExternalIdOwners, type ExternalIdOwner } from './queries.js';

/** In these categories a provider has one id per title; books, albums and events have several. */
const SINGLE_ID_CATEGORIES: (Category | null)[] = ['tv', 'movie', 'game'];

interface Identity extends Pick<ExternalIdOwner, 'id' | 'category' | 'provider'> {
  isStored: boolean;
  /** In a merge the lowest rank survives. */
  rank: number;
  mergedInto?: Identity;
}

function getCategory(entry: ProviderEntry): Category | null {
  return entry.targetType === 'item' ? entry.category : null;
}

function getAliasIds(entry: ProviderEntry): ExternalId[] {
  return entry.targetType === 'item' ? (entry.aliasIds ?? []) : [];
}

function getSurvivor(identity: Identity): Identity {
  return identity.mergedInto ? getSurvivor(identity.mergedInto) : identity;
}

/** Two shows that one provider keeps apart stay apart, even when it gives both the same IMDb id. */
function findMatches(
  entry: ProviderEntry,
  provider: string,
  identitiesByKey: Map<string, Identity>,
): Identity[] {
  const category = getCategory(entry);
  const isOwnIdRequired =
    SINGLE_ID_CATEGORIES.includes(category) &&
    entry.externalIds.some(({ source }) => source === provider);
  const matches = entry.externalIds.flatMap((externalId) => {
    const identity = identitiesByKey.get(getExternalIdKey(externalId));
    if (identity?.category !== category) return [];
    const isDistinct =
      isOwnIdRequired && identity.provider === provider && externalId.source !== provider;
    return isDistinct ? [] : getSurvivor(identity);
  });
  const aliasMatches = getAliasIds(entry).flatMap((aliasId) => {
    const identity = identitiesByKey.get(getExternalIdKey(aliasId));
    return identity && identity.provider !== provider ? getSurvivor(identity) : [];
  });
  return [...new Set([...matches, ...aliasMatches])].sort((left, right) => left.rank - right.rank);
}

/**
 * Returns `entries`, each with the id of the item or creator that it describes: a stored one that
 * shares an external id, or a new one. Stored rows that an entry shows to be the same are merged;
 * `survivorIds` are the rows that remain of those.
 */
export async function identifyEntries<Entry extends ProviderEntry>(
  database: Database,
  provider: string,
  entries: Entry[],
): Promise<{ entries: (Entry & { id: string })[]; survivorIds: string[] }> {
  const identitiesById = new Map<string, Identity>();
  const identitiesByKey = new Map<string, Identity>();
  const addIdentity = (fields: Omit<Identity, 'rank'>): Identity => {
    const identity = identitiesById.get(fields.id) ?? { ...fields, rank: identitiesById.size };
    identitiesById.set(fields.id, identity);
    return identity;
  };
  const externalIds = entries.flatMap((entry) => [...entry.externalIds, ...getAliasIds(entry)]);
  for (const owner of await listExternalIdOwners(database, externalIds)) {
    identitiesByKey.set(
      getExternalIdKey(owner.externalId),
      addIdentity({ ...owner, isStored: true }),
    );
  }

  const assignments: [Entry, Identity][] = [];
  for (const entry of entries) {
    const [match, ...duplicates] = findMatches(entry, provider, identitiesByKey);
    const identity =
      match ??
      addIdentity({ id: randomUUID(), category: getCategory(entry), provider, isStored: false });
    for (const duplicate of duplicates) {
      duplicate.mergedInto = identity;
      if (duplicate.isStored) await mergeTargets(database, duplicate.id, identity.id);
    }
    for (const key of entry.externalIds.map(getExternalIdKey)) {
      if (!identitiesByKey.has(key)) identitiesByKey.set(key, identity);
    }
    assignments.push([entry, identity]);
  }

  const identifiedEntries = assignments.map(([entry, identity]) => ({
    ...entry,
    id: getSurvivor(identity).id,
  }));
  const rows = identifiedEntries.flatMap(({ targetType, id: targetId, externalIds }) =>
    externalIds.map(({ source, type, id }) => ({
      source,
      type,
      externalId: id,
      targetType,
      targetId,
    })),
  );
  await database.models.ExternalId.bulkCreate(rows, { ignoreDuplicates: true });
  const survivorIds = [...identitiesById.values()]
    .filter(({ isStored, mergedInto }) => isStored && mergedInto)
    .map((identity) => getSurvivor(identity).id);
  return { entries: identifiedEntries, survivorIds };
}
