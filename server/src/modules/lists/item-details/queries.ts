import type { Database } from '../../../database/database.js';
import type { Item } from '../../../database/models/catalog.js';
import { HttpError } from '../../../http/errors.js';
import { CREDITED_CATEGORIES } from '../../../lib/catalog-enums.js';
import type { Viewer } from '../../../lib/viewer.js';
import { listRegionalReleases } from '../../catalog/releases/queries.js';
import { getCoViewersByItemId } from '../../social/viewing-groups/queries.js';
import { listCustomItemMatches } from '../../tracking/custom-items/queries.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import { listStoredLinks, presentLinks } from '../../tracking/items/link-queries.js';
import {
  getItem,
  listCreatorSummaries,
  listPersonalItemSummaries,
} from '../../tracking/items/queries.js';
import type { CreatorSummary, ItemDetails } from '../../tracking/items/schemas.js';
import { getProgressByItemId } from '../../tracking/progress/queries.js';
import { addPreviousDates } from '../catalog-changes/queries.js';
import { getAvailability, listBriefCreatorIds } from './availability.js';
import { getCoViewerWatchedCounts, listEpisodes } from './episode-queries.js';
import { getItemFacts } from './fact-queries.js';

/** An item with credits names its creators there. Only those whose follow still covers it count. */
async function listCreators(
  database: Database,
  viewer: Viewer,
  { id: itemId, category }: Item,
): Promise<CreatorSummary[]> {
  const credits = await database.models.CreatorItem.findAll({
    attributes: ['creatorId', 'maxReleaseDate'],
    where: { itemId },
    include: { association: 'creator', attributes: [] },
    order: [['creator', 'normalizedName', 'ASC']],
    raw: true,
  });
  const minDate = CREDITED_CATEGORIES.includes(category) ? viewer.today : '';
  const creatorIds = credits
    .filter(({ maxReleaseDate }) => (maxReleaseDate ?? minDate) >= minDate)
    .map(({ creatorId }) => creatorId);
  return listCreatorSummaries(database, viewer, creatorIds);
}

export async function getItemDetails(
  database: Database,
  viewer: Viewer,
  itemId: string,
  requestedSeason?: number,
): Promise<ItemDetails> {
  const { userId } = viewer;
  const item = await getItem(database, itemId, userId);
  const [
    [summary],
    progressByItemId,
    coViewersByItemId,
    followOptions,
    releases,
    storedLinks,
    trailer,
    creators,
    episodeLists,
    facts,
  ] = await Promise.all([
    listPersonalItemSummaries(database, viewer, [itemId]),
    getProgressByItemId(database, viewer, [itemId]),
    getCoViewersByItemId(database, userId, [itemId]),
    getFollowOptions(database, userId, { targetType: 'item', id: itemId }),
    listRegionalReleases(database, item, viewer),
    listStoredLinks(database, viewer, itemId),
    database.models.Trailer.findOne({ where: { itemId }, order: [['id', 'DESC']] }),
    listCreators(database, viewer, item),
    listEpisodes(database, viewer, itemId, requestedSeason),
    getItemFacts(database, viewer, itemId),
  ]);
  const progress = progressByItemId.get(itemId);
  if (!summary || !progress) throw new HttpError('not_found', `No item has id ${itemId}`);

  const links = presentLinks(storedLinks, viewer, item.title);
  const coViewers = coViewersByItemId[itemId] ?? [];
  const [customItemMatch] = summary.customItem
    ? await listCustomItemMatches(database, viewer, itemId)
    : [];
  return {
    ...summary,
    ...facts,
    ...followOptions,
    customItemMatch,
    hasDetails: item.detailsFetchedAt !== null,
    genre: item.genre,
    score: item.score,
    runtimeMinutes: item.runtimeMinutes,
    synopsis: item.synopsis,
    provider: item.provider,
    sourceUrl: item.sourceUrl,
    trailerUrl: trailer?.url ?? null,
    progress,
    coViewers,
    coViewerWatchedCounts: await getCoViewerWatchedCounts(database, viewer, itemId, coViewers),
    creators,
    ...(await getAvailability(database, viewer, { ...item, ...summary }, links)),
    briefCreatorIds: await listBriefCreatorIds(database, viewer, { ...item, ...summary }, creators),
    releases: await addPreviousDates(database, viewer, itemId, releases),
    ...episodeLists,
  };
}
