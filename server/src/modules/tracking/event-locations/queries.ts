import type { Database } from '../../../database/database.js';
import type { User } from '../../../database/models/accounts.js';
import { HttpError } from '../../../http/errors.js';
import { groupBy } from '../../../lib/collections.js';
import { getUser } from '../../accounts/users/queries.js';
import { applyPlanToLocations } from './policy.js';
import type { EventLocationDetails } from './schemas.js';

/** Returns each user's locations in the order in which they were added. */
export async function getEventLocationsByUserId(
  database: Database,
  users: Pick<User, 'id' | 'plan'>[],
): Promise<Map<string, EventLocationDetails[]>> {
  const locations = await database.models.EventLocation.findAll({
    where: { userId: users.map((user) => user.id) },
    order: ['position'],
    raw: true,
  });
  const locationsByUserId = groupBy(locations, (location) => location.userId);
  return new Map(
    users.map((user) => [
      user.id,
      applyPlanToLocations(user, locationsByUserId.get(user.id) ?? []),
    ]),
  );
}

export async function listEventLocations(
  database: Database,
  userId: string,
): Promise<EventLocationDetails[]> {
  const user = await getUser(database, userId);
  return (await getEventLocationsByUserId(database, [user])).get(userId) ?? [];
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
