import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { HttpError } from '../../../http/errors.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { addPreviousDates } from '../catalog-changes/queries.js';
import { getFollowOptions } from '../../tracking/follows/queries.js';
import type { FollowOptions } from '../../tracking/follows/schemas.js';
import { createIsEpisodeDoneSql, PROGRESS_JSON_SQL } from '../../tracking/progress/sql.js';
import { getRegionalReleases } from '../../catalog/releases/regional-releases.js';
import { localizeAirTime, type AirTime } from '../../catalog/releases/release.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import { CO_VIEWERS_JSON_SQL } from '../../social/viewing-groups/sql.js';
import {
  createItemSummary,
  listLinks,
  type ItemSummarySource,
} from '../../tracking/items/queries.js';
import type { EpisodeDetails, ItemDetails, ItemSummary } from '../../tracking/items/schemas.js';
import { addSearchLinks } from '../../tracking/items/search-links.js';
import {
  CREATOR_SUMMARY_JSON_SQL,
  ITEM_SUMMARY_SOURCE_JSON_SQL,
} from '../../tracking/items/sql.js';

interface ItemDetailsRow extends Omit<
  ItemDetails,
  keyof ItemSummary | keyof FollowOptions | 'onSaleAt' | 'releases' | 'links' | 'episodes'
> {
  source: ItemSummarySource;
  onSaleAt: number | null;
  episodes: (AirTime & Omit<EpisodeDetails, 'date' | 'time' | 'startsAt'>)[];
}

const ITEM_DETAILS_SQL = `
  SELECT json_object(
    'source', ${ITEM_SUMMARY_SOURCE_JSON_SQL},
    'hasDetails', ${createJsonBooleanSql('items.details_fetched_at IS NOT NULL')},
    'genre', items.genre, 'runtimeMinutes', items.runtime_minutes, 'synopsis', items.synopsis,
    'provider', items.provider, 'sourceUrl', items.source_url, 'onSaleAt', items.on_sale_at,
    'trailerUrl', (SELECT url FROM trailers WHERE item_id = items.id ORDER BY id DESC LIMIT 1),
    'progress', ${PROGRESS_JSON_SQL},
    'coViewers', ${CO_VIEWERS_JSON_SQL},
    'creators', (
      SELECT json_group_array(${CREATOR_SUMMARY_JSON_SQL} ORDER BY creators.normalized_name)
      FROM creator_items JOIN creators ON creators.id = creator_items.creator_id
      WHERE creator_items.item_id = items.id),
    'episodes', (
      SELECT json_group_array(
        json_object('id', episodes.id, 'season', season, 'number', number, 'title', episodes.title,
          'airDate', air_date, 'airsAt', airs_at,
          'isDone', ${createJsonBooleanSql(createIsEpisodeDoneSql('$userId'))})
        ORDER BY number IS NULL, season, number, air_date)
      FROM episodes WHERE episodes.item_id = items.id AND deleted_at IS NULL)
  ) AS json
  FROM items WHERE items.id = $itemId`;

export async function getItemDetails(
  database: Database,
  viewer: Viewer,
  itemId: string,
): Promise<ItemDetails> {
  const [row, followOptions, links] = await Promise.all([
    database.selectJson<ItemDetailsRow | null>(ITEM_DETAILS_SQL, {
      ...getViewerParameters(viewer),
      itemId,
    }),
    getFollowOptions(database, viewer.userId, { targetType: 'item', id: itemId }),
    listLinks(database, viewer, itemId),
  ]);
  if (!row) throw new HttpError('not_found', `No item has id ${itemId}`);

  const { source, onSaleAt, episodes, ...details } = row;
  const releases = getRegionalReleases(source, viewer.region);
  return {
    ...createItemSummary(source, viewer),
    ...followOptions,
    ...details,
    links: addSearchLinks(links, source.category, [source.title, source.subtitle], viewer.region),
    onSaleAt: onSaleAt === null ? null : formatInstant(onSaleAt),
    releases: await addPreviousDates(database, viewer, itemId, releases),
    episodes: episodes.map(({ id, season, number, title, isDone, airDate, airsAt }) => ({
      id,
      season,
      number,
      title,
      isDone,
      ...localizeAirTime({ airDate, airsAt }, viewer.timeZone),
    })),
  };
}
