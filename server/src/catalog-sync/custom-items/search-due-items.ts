import { Op } from 'sequelize';

import type { AppContext } from '../../context.js';
import type { CustomItem } from '../../database/models/custom-items.js';
import { DAY_MS, getLocalDateTime } from '../../lib/time.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import { findItem, resolveMergedId } from '../../modules/catalog/storage/queries.js';
import { listCandidates, listNamesakeIds } from '../../modules/imports/matching/queries.js';
import { getShortTitle } from '../../modules/imports/matching/titles.js';
import { getNearbyDistanceKm } from '../../modules/tracking/event-locations/policy.js';
import { getEventLocationsByUserId } from '../../modules/tracking/event-locations/queries.js';
import { refreshTarget } from '../refresh-target.js';
import { searchProviders } from '../search-providers.js';
import { createReading, pickMatch } from './pick-match.js';

const SEARCH_INTERVAL_MS = 7 * DAY_MS;
const RETRY_INTERVAL_MS = DAY_MS;

interface SearchOutcome {
  matchId?: string;
  hasFailed: boolean;
}

/** A tour has one namesake a night. Keeps those on the expected day, or else the coming nearby ones. */
async function filterEventIds(
  { database, clock }: AppContext,
  { userId, date, datePrecision }: CustomItem,
  itemIds: string[],
): Promise<string[]> {
  const user = await getUser(database, userId);
  const today = getLocalDateTime(clock.getNow(), user.timeZone).date;
  const isDayKnown = datePrecision === 'day';
  const releases = await database.models.Release.findAll({
    where: { itemId: itemIds, date: isDayKnown ? date : { [Op.gte]: today } },
    include: 'item',
  });
  const locations = (await getEventLocationsByUserId(database, [user])).get(userId) ?? [];
  return releases
    .filter(({ item }) => isDayKnown || getNearbyDistanceKm(item, locations) !== null)
    .map(({ itemId }) => itemId);
}

async function findMatch(
  context: AppContext,
  customItem: CustomItem,
  signal: AbortSignal,
): Promise<SearchOutcome> {
  const { database, catalogProviders: providers } = context;
  const { id: customId, category } = customItem;
  const matches = await database.models.CustomItemMatch.findAll({ where: { customId } });
  if (matches.some(({ isDeclined }) => !isDeclined)) return { hasFailed: false };

  const reading = createReading(customItem);
  const query = [getShortTitle(reading), ...(reading.authors ?? [])].join(' ');
  const options = { priority: 'background', signal } as const;
  const search = await searchProviders(context, { providers, options }, query, category);
  const foundIds = [
    ...search.providerAnswers.flat().map(({ id }) => id),
    ...(await listNamesakeIds(database, reading)),
  ];
  const ids = category === 'event' ? await filterEventIds(context, customItem, foundIds) : foundIds;
  const declinedIds = matches.map(({ itemId }) => itemId);
  const candidate = pickMatch(customItem, await listCandidates(database, ids), declinedIds);
  if (!candidate) return { hasFailed: search.failedProviders.length > 0 };

  // The offer shows the item's date, and accepting it needs a show's episodes.
  await refreshTarget(context, candidate, options);
  const item = await findItem(database, await resolveMergedId(database, candidate.id));
  return item?.detailsFetchedAt ? { matchId: item.id, hasFailed: false } : { hasFailed: true };
}

/** Searches the catalogs for the custom item that has been due longest. Returns 0 if none is due. */
export async function searchNextDueItem(context: AppContext, signal: AbortSignal): Promise<number> {
  const { database, clock, logger } = context;
  const search = await database.models.CustomItemSearch.findOne({
    where: { searchAt: { [Op.lte]: clock.getNow() } },
    include: { association: 'customItem', where: { isSearchEnabled: true } },
    order: ['searchAt'],
  });
  if (!search) return 0;

  const { customId, searchAt, customItem } = search;
  const { matchId, hasFailed } = await findMatch(context, customItem, signal).catch(
    (error: unknown): SearchOutcome => {
      logger.error({ err: error, customId }, 'Custom item search failed');
      return { hasFailed: true };
    },
  );
  await database.runWriteTransaction(async () => {
    const { CustomItemMatch, CustomItemSearch } = database.models;
    const now = clock.getNow();
    const [updatedCount] = await CustomItemSearch.update(
      { searchAt: now + (hasFailed ? RETRY_INTERVAL_MS : SEARCH_INTERVAL_MS) },
      { where: { customId, searchAt } },
    );
    // No row is updated if the item was renamed or deleted during the search.
    if (!matchId || updatedCount === 0) return;
    const match = { customId, itemId: matchId, createdAt: now };
    await CustomItemMatch.bulkCreate([match], { ignoreDuplicates: true });
  });
  return 1;
}
