import type { Database } from '../../../database/database.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listFriendLoves } from '../../social/friends/love-queries.js';
import { listUnfollowedRecommendations } from '../../social/recommendations/queries.js';
import { getFollowedIds } from '../../tracking/follows/queries.js';
import { listItemLabels, listItemSummaries } from '../../tracking/items/queries.js';
import type { ItemSummary } from '../../tracking/items/schemas.js';
import { getFinishedItemIds } from '../../tracking/progress/queries.js';
import { listPopularItems } from '../popular-items/queries.js';
import { getLovedItemIdsByWorkId } from './creator-queries.js';
import type { CreatorWorkSuggestion, Suggestions } from './schemas.js';

const MAX_RECOMMENDATION_COUNT = 50;
const MAX_SECTION_SIZE = 20;
/** Fills a section even if every item of `friendLoves` is among them. */
const CREATOR_WORK_CANDIDATE_COUNT = 2 * MAX_SECTION_SIZE;
const MAX_POPULAR_ITEM_COUNT = 80;
/** How many of the friends' newest loves `friendLoves` is ranked from. */
const RECENT_LOVE_COUNT = 60;

/** Keeps the items that the user has not followed, finished or loved, and has no open recommendation of. */
async function filterSuggestibleIds(
  database: Database,
  userId: string,
  itemIds: string[],
): Promise<string[]> {
  const { ItemLove, Recommendation } = database.models;
  const [followedIds, finishedIds, loves, recommendations] = await Promise.all([
    getFollowedIds(database, userId, 'item', itemIds),
    getFinishedItemIds(database, userId, itemIds),
    ItemLove.findAll({ where: { userId, itemId: itemIds, isLoved: true }, raw: true }),
    Recommendation.findAll({
      where: { recipientId: userId, itemId: itemIds, isDismissed: false },
      raw: true,
    }),
  ]);
  const excludedIds = new Set([
    ...followedIds,
    ...finishedIds,
    ...[...loves, ...recommendations].map(({ itemId }) => itemId),
  ]);
  return itemIds.filter((itemId) => !excludedIds.has(itemId));
}

async function listWorkSuggestions(
  database: Database,
  viewer: Viewer,
): Promise<CreatorWorkSuggestion[]> {
  const lovedItemIdsByWorkId = await getLovedItemIdsByWorkId(database, viewer);
  const suggestibleIds = await filterSuggestibleIds(database, viewer.userId, [
    ...lovedItemIdsByWorkId.keys(),
  ]);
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
  const [recommendations, friendLoves, candidateWorks, popularItems] = await Promise.all([
    listUnfollowedRecommendations(database, viewer, MAX_RECOMMENDATION_COUNT),
    listFriendLoves(database, viewer, {
      limit: MAX_SECTION_SIZE,
      maxLoveCount: RECENT_LOVE_COUNT,
      filterItemIds: (itemIds) => filterSuggestibleIds(database, viewer.userId, itemIds),
    }),
    listWorkSuggestions(database, viewer),
    listPopularItems(database, viewer, MAX_POPULAR_ITEM_COUNT),
  ]);
  const lovedItemIds = getItemIds(friendLoves);
  const creatorWorks = candidateWorks
    .filter(({ item }) => !lovedItemIds.has(item.id))
    .slice(0, MAX_SECTION_SIZE);
  const listedItemIds = getItemIds(recommendations, friendLoves, creatorWorks);
  return {
    recommendations,
    friendLoves,
    creatorWorks,
    popularItems: popularItems.filter(({ id }) => !listedItemIds.has(id)),
  };
}
