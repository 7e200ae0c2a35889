import type { Database } from '../../../database/database.js';
import { createJsonBooleanSql } from '../../../database/sql.js';
import { HttpError } from '../../../http/errors.js';
import { ACTIVE_RADIUS_KM_SQL } from '../follows/sql.js';
import type { EventLocationDetails } from './schemas.js';

/** Returns the locations in the order in which they were added. */
export function listEventLocations(
  database: Database,
  userId: string,
): Promise<EventLocationDetails[]> {
  return database.selectJson(
    `SELECT json_group_array(json_object('id', event_locations.id, 'name', name,
       'latitude', latitude, 'longitude', longitude,
       'radiusKm', coalesce(${ACTIVE_RADIUS_KM_SQL}, radius_km),
       'isActive', ${createJsonBooleanSql(`${ACTIVE_RADIUS_KM_SQL} IS NOT NULL`)})
       ORDER BY position) AS json
     FROM event_locations JOIN users ON users.id = event_locations.user_id WHERE users.id = $userId`,
    { userId },
  );
}

export async function getEventLocation(
  database: Database,
  userId: string,
  id: string,
): Promise<EventLocationDetails> {
  const location = (await listEventLocations(database, userId)).find((row) => row.id === id);
  if (!location) throw new HttpError('not_found', `The user has no event location with id ${id}`);
  return location;
}
