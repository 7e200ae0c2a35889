import { z } from 'zod';

import { ensureDetails } from '../../catalog-sync/ensure-details.js';
import { CATEGORY_BY_CREATOR_KIND, CREDITED_CATEGORIES } from '../../lib/catalog-enums.js';
import { getCreatorDetails } from '../../modules/lists/creators/queries.js';
import { listEpisodeDetails } from '../../modules/lists/item-details/episode-queries.js';
import { getItemDetails } from '../../modules/lists/item-details/queries.js';
import { getItemFriends } from '../../modules/social/friends/queries.js';
import { getItem } from '../../modules/tracking/items/queries.js';
import { itemQuerySchema } from '../../modules/tracking/items/schemas.js';
import {
  requireProfile,
  type PageInput,
  type PageResult,
  type PageView,
  type PublicPageInput,
} from '../page.js';
import { createAppUrl, createSignInPath, readPathId } from '../paths.js';
import { createAlertChoice } from '../views/alert-choice.js';
import { createCategoryChip, createItemArtwork } from '../views/artwork.js';
import {
  createCreatorHero,
  createCreatorSections,
  describeMissingDates,
} from '../views/creator.js';
import { createMatchCard } from '../views/custom-item.js';
import { joinFacts } from '../views/dates.js';
import { createEpisodeList } from '../views/episodes.js';
import { createCreditRows, createEpisodeDetailRows, createSeriesRow } from '../views/item-facts.js';
import { createDateRows, createItemHero, LINK_HEADINGS } from '../views/item.js';
import { createPaging, offsetQuerySchema, PAGE_SIZE } from '../views/paging.js';
import { describeFriendActivity } from '../views/people.js';
import { createCreatorRow, createProgressChip } from '../views/rows.js';

const episodeQuerySchema = z.object({ season: z.string().optional() });

async function showItemDetails({ context, request, viewer }: PageInput): Promise<PageView> {
  const { id } = await ensureDetails(
    context,
    { targetType: 'item', id: readPathId(request) },
    viewer.userId,
  );
  const [item, friends] = await Promise.all([
    getItemDetails(
      context.database,
      viewer,
      id,
      itemQuerySchema.safeParse(request.query).data?.season,
    ),
    getItemFriends(context.database, viewer.userId, id),
  ]);
  const episodeList = createEpisodeList(item, episodeQuerySchema.parse(request.query), viewer);
  const firstEpisode = item.episodes.find((episode) => episode.id === episodeList?.rows[0]?.id);
  const season = firstEpisode?.number === null ? undefined : firstEpisode?.season;
  const episodeDetails = firstEpisode ? await listEpisodeDetails(context.database, id, season) : [];
  return {
    template: 'item',
    title: item.title,
    data: {
      item,
      episodeList,
      episodeDetails: createEpisodeDetailRows(item, episodeDetails),
      creditRows: createCreditRows(item),
      matchCard:
        item.customItemMatch && createMatchCard(item.customItemMatch, `/titles/${id}`, viewer),
      alertChoice: createAlertChoice(item),
      seriesRow: createSeriesRow(item),
      hero: createItemHero(item, viewer),
      progressLabel: createProgressChip(item.category, item.progress)?.label,
      friendActivity: describeFriendActivity(item, friends),
      dateRows: createDateRows(item, viewer),
      creatorRows: CREDITED_CATEGORIES.includes(item.category)
        ? []
        : item.creators.map(createCreatorRow),
      linkHeading: LINK_HEADINGS[item.category],
    },
  };
}

async function showItemPreview({ context, request }: PublicPageInput): Promise<PageView> {
  const { database } = context;
  const item = await getItem(database, readPathId(request));
  const path = `/titles/${item.id}`;
  return {
    template: 'item-preview',
    title: item.title,
    data: {
      artwork: createItemArtwork(item),
      badge: createCategoryChip(item.category),
      facts: joinFacts([item.subtitle, item.year, item.genre]),
      appUrl: createAppUrl(path),
      signInPath: createSignInPath(path),
    },
  };
}

export function showItem(input: PublicPageInput): PageResult | Promise<PageResult> {
  return input.session ? requireProfile(showItemDetails)(input) : showItemPreview(input);
}

export async function showCreator({ context, request, viewer }: PageInput): Promise<PageView> {
  const query = offsetQuerySchema.parse(request.query);
  const { id } = await ensureDetails(
    context,
    { targetType: 'creator', id: readPathId(request) },
    viewer.userId,
  );
  const creator = await getCreatorDetails(context.database, viewer, id, {
    ...query,
    limit: PAGE_SIZE,
  });
  return {
    template: 'creator',
    title: creator.name,
    data: {
      creator,
      hero: createCreatorHero(creator),
      missingDatesText: describeMissingDates(creator),
      sections: createCreatorSections(creator, viewer),
      linkHeading: LINK_HEADINGS[CATEGORY_BY_CREATOR_KIND[creator.kind]],
      paging: createPaging(`/creators/${id}`, query, creator.nextOffset),
    },
  };
}
