import { Op } from 'sequelize';

import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listFriendLoves } from '../../social/friends/love-queries.js';
import { listRecommendations } from '../../social/recommendations/queries.js';
import { listTrackedItems } from '../../tracking/follows/tracked-items.js';
import { listItemLabels, listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { getLovedItemIdsByWorkId } from './creator-queries.js';
import { listRelatedWorks } from './related-work-queries.js';
import type { Suggestions } from './schemas.js';
import { selectKnownIds } from './suggestions-sql.js';

const MAX_RECOMMENDATION_COUNT = 50;
const MAX_SECTION_SIZE = 20;
/** Fills a section even if every item of `friendLoves` is among them. */
const CREATOR_WORK_CANDIDATE_COUNT = 2 * MAX_SECTION_SIZE;
const MAX_POPULAR_ITEM_COUNT = 80;
/** How many of the friends' newest loves `friendLoves` is ranked from. */
const RECENT_LOVE_COUNT = 60;

type ItemIdFilter = (itemIds: string[]) => Promise<string[]>;

/** The filter drops `excludedIds` and what the user has finished. */
function createSuggestionFilter(
  database: Database,
  userId: string,
  excludedIds: Set<string>,
): ItemIdFilter {
  return async (itemIds) => {
    const candidateIds = itemIds.filter((itemId) => !excludedIds.has(itemId));
    const finishedIds = await getFinishedItemIds(database, userId, candidateIds);
    return candidateIds.filter((itemId) => !finishedIds.has(itemId));
  };
}

async function listWorkSuggestions(
  database: Database,
  viewer: Viewer,
  filterItemIds: ItemIdFilter,
): Promise<Suggestions['creatorWorks']> {
  const lovedItemIdsByWorkId = await getLovedItemIdsByWorkId(database, viewer);
  const suggestibleIds = await filterItemIds([...lovedItemIdsByWorkId.keys()]);
  const [works, lovedItems] = await Promise.all([
    listItemSummaries(database, viewer, suggestibleIds.slice(0, CREATOR_WORK_CANDIDATE_COUNT)),
    listItemLabels(database, [...new Set(lovedItemIdsByWorkId.values())]),
  ]);
  return works.flatMap((item) => {
    const lovedItem = lovedItems.find(({ id }) => id === lovedItemIdsByWorkId.get(item.id));
    return lovedItem ? { item, lovedItem } : [];
  });
}

function getItemIds(...sections: { item: ItemSummary }[][]): Set<string> {
  return new Set(sections.flat().map(({ item }) => item.id));
}

/** Each section omits the items of the sections before it. */
export async function getSuggestions(database: Database, viewer: Viewer): Promise<Suggestions> {
  const { followedIds, lovedIds, recommendedIds } = await selectKnownIds(database, viewer.userId);
  const excludedIds = new Set([...followedIds, ...lovedIds, ...recommendedIds]);
  const filterItemIds = createSuggestionFilter(database, viewer.userId, excludedIds);
  const recommendedIdSet = new Set(recommendedIds);
  const unfollowedFilter = {
    itemId: { [Op.notIn]: followedIds.filter((id) => recommendedIdSet.has(id)) },
  };
  const [recommendations, friendLoves, candidateWorks, relatedCandidates, popularItems] =
    await Promise.all([
      listRecommendations(database, viewer, unfollowedFilter, MAX_RECOMMENDATION_COUNT),
      listFriendLoves(database, viewer, {
        limit: MAX_SECTION_SIZE,
        maxLoveCount: RECENT_LOVE_COUNT,
        filterItemIds,
      }),
      listWorkSuggestions(database, viewer, filterItemIds),
      listRelatedWorks(database, viewer, excludedIds),
      listPopularItems(database, viewer, MAX_POPULAR_ITEM_COUNT),
    ]);
  const lovedItemIds = getItemIds(friendLoves);
  const creatorWorks = candidateWorks
    .filter(({ item }) => !lovedItemIds.has(item.id))
    .slice(0, MAX_SECTION_SIZE);
  const earlierItemIds = getItemIds(friendLoves, creatorWorks);
  const relatedWorks = relatedCandidates.filter(({ item }) => !earlierItemIds.has(item.id));
  const listedItemIds = getItemIds(recommendations, friendLoves, creatorWorks, relatedWorks);
  return {
    recommendations,
    friendLoves,
    creatorWorks,
    relatedWorks,
    popularItems: popularItems.filter(({ id }) => !listedItemIds.has(id)),
  };
}

/** Returns the providers' popular items that have a date ahead and that the viewer does not track. */
export async function listPopularItems(
  database: Database,
  viewer: Viewer,
  limit: number,
): Promise<ItemSummary[]> {
  const popularItems = await database.models.PopularItem.findAll({
    attributes: ['itemId'],
    order: ['position', 'provider'],
    raw: true,
  });
  const itemIds = popularItems.map(({ itemId }) => itemId);
  const trackedItems = await listTrackedItems(database, [viewer.userId], { itemIds });
  const trackedIds = new Set(trackedItems.map(({ itemId }) => itemId));
  const untrackedIds = itemIds.filter((itemId) => !trackedIds.has(itemId));
  const items = await listItemSummaries(database, viewer, untrackedIds);
  return items
    .filter((item) => item.nextRelease?.date && (item.category === 'tv' || !item.latestRelease))
    .slice(0, limit);
}
