import type { Database } from '../../../database/database.js';
import type { ProviderItem } from '../../../providers/entries.js';
import { findCity } from '../cities/queries.js';

async function locateVenue(database: Database, item: ProviderItem): Promise<ProviderItem> {
  const { event, venueArea = {} } = item;
  if (!event?.city || event.latitude !== null) return item;
  const city = await findCity(database, event.city, venueArea);
  return city
    ? { ...item, event: { ...event, latitude: city.latitude, longitude: city.longitude } }
    : item;
}

/** Gives each venue without coordinates those of its city. Call it outside any transaction. */
export function locateVenues(database: Database, items: ProviderItem[]): Promise<ProviderItem[]> {
  return Promise.all(items.map((item) => locateVenue(database, item)));
}
