import type { Database } from '../../../database/database.js';
import type { TargetType } from '../../../lib/catalog-enums.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { CatalogProvider, ProviderCredit } from '../../../providers/catalog-provider.js';
import type { CatalogTarget } from '../../catalog/storage/queries.js';
import { listCreatorSummaries, listItemSummaries } from '../../tracking/items/queries.js';
import type { SearchResult } from './schemas.js';

/** Returns one result for each distinct target, items before creators. */
export async function listSearchResults(
  database: Database,
  viewer: Viewer,
  targets: CatalogTarget[],
): Promise<SearchResult[]> {
  const listIds = (targetType: TargetType): string[] => [
    ...new Set(targets.flatMap((target) => (target.targetType === targetType ? target.id : []))),
  ];
  const [items, creators, venues] = await Promise.all([
    listItemSummaries(database, viewer, listIds('item')),
    listCreatorSummaries(database, viewer, listIds('creator')),
    database.models.Item.findAll({
      attributes: ['id', 'venueName', 'city'],
      where: { id: listIds('item'), category: 'event' },
      raw: true,
    }),
  ]);
  return [
    ...items.map((item): SearchResult => {
      const { venueName, city } = venues.find(({ id }) => id === item.id) ?? {};
      return { targetType: 'item', ...item, venueName, city };
    }),
    ...creators.map((creator): SearchResult => ({
      targetType: 'creator',
      title: creator.name,
      ...creator,
    })),
  ];
}

/** Returns the required credits of the `providers` that supplied any of `results`, now or earlier. */
export async function listSearchCredits(
  database: Database,
  providers: CatalogProvider[],
  results: SearchResult[],
): Promise<ProviderCredit[]> {
  const creditedProviders = providers.filter((provider) => provider.isSearchCreditRequired);
  if (creditedProviders.length === 0) return [];

  const { Creator, ExternalId } = database.models;
  const ids = results.map(({ id }) => id);
  const externalIds = await ExternalId.findAll({ where: { targetId: ids }, raw: true });
  const creators = await Creator.findAll({ where: { id: ids }, raw: true });
  const sourceNames = [
    ...externalIds.map(({ source }) => source),
    ...creators.map(({ provider }) => provider),
  ];
  return creditedProviders
    .filter(({ name }) => sourceNames.includes(name))
    .flatMap(({ credits }) => credits);
}
