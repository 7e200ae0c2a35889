import type { Database } from '../../../database/database.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import { EVENT_DISTANCE_KM_SQL, FROM_NEARBY_LOCATIONS_SQL } from '../../tracking/follows/sql.js';
import { createItemSummary, type ItemSummarySource } from '../../tracking/items/queries.js';
import { ITEM_SUMMARY_SOURCE_JSON_SQL } from '../../tracking/items/sql.js';
import { getViewerParameters } from '../../catalog/releases/sql.js';
import type { CreatorDetails, NearbyEvent } from './schemas.js';
import { FROM_CREATOR_ITEMS_SQL } from './sql.js';

const MAX_NEARBY_EVENT_COUNT = 100;

interface EventRow extends Pick<NearbyEvent, 'venueName' | 'city' | 'ticketUrl'> {
  source: ItemSummarySource;
  /** Null outside every active location. */
  distanceKm: number | null;
  onSaleAt: number | null;
}

const EVENT_DATE_SQL = '(SELECT min(date) FROM releases WHERE releases.item_id = items.id)';

const UPCOMING_EVENTS_SQL = `
  SELECT json_group_array(json_object(
    'source', ${ITEM_SUMMARY_SOURCE_JSON_SQL},
    'venueName', items.venue_name, 'city', items.city, 'onSaleAt', items.on_sale_at,
    'distanceKm', (SELECT round(min(${EVENT_DISTANCE_KM_SQL})) ${FROM_NEARBY_LOCATIONS_SQL}),
    'ticketUrl', (SELECT url FROM catalog_links WHERE target_id = items.id AND kind = 'tickets')
  ) ORDER BY ${EVENT_DATE_SQL} NULLS LAST, items.local_time) AS json
  ${FROM_CREATOR_ITEMS_SQL} AND items.category = 'event' AND items.lifecycle = 'active'
    AND coalesce(${EVENT_DATE_SQL} >= $today, true)`;

export async function getCreatorEvents(
  database: Database,
  viewer: Viewer,
  creatorId: string,
): Promise<Pick<CreatorDetails, 'nearbyEvents' | 'otherEventCount'>> {
  const rows = await database.selectJson<EventRow[]>(UPCOMING_EVENTS_SQL, {
    ...getViewerParameters(viewer),
    creatorId,
  });
  const nearbyEvents = rows.flatMap(({ source, distanceKm, onSaleAt, ...venue }) => {
    if (distanceKm === null) return [];
    return {
      ...createItemSummary(source, viewer),
      ...venue,
      distanceKm,
      onSaleAt: onSaleAt === null ? null : formatInstant(onSaleAt),
    };
  });
  return {
    nearbyEvents: nearbyEvents.slice(0, MAX_NEARBY_EVENT_COUNT),
    otherEventCount: rows.length - nearbyEvents.length,
  };
}
