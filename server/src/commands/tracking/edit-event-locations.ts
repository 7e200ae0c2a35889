import type { AppContext } from '../../context.js';
import type { User } from '../../database/models/accounts.js';
import { HttpError } from '../../http/errors.js';
import { FREE_EVENT_RADIUS_KM } from '../../lib/plan-limits.js';
import {
  assertRadiusAllowed,
  getEventLocationLimit,
  isSameCity,
} from '../../modules/tracking/event-locations/policy.js';
import {
  getEventLocation,
  listEventLocations,
} from '../../modules/tracking/event-locations/queries.js';
import type {
  EventLocationDetails,
  EventLocationInput,
} from '../../modules/tracking/event-locations/schemas.js';
import { runUserWrite } from '../run-user-write.js';

/** Returns the stored location if the user has already saved that city. */
export function addEventLocation(
  { database }: AppContext,
  user: User,
  input: EventLocationInput,
): Promise<EventLocationDetails> {
  return runUserWrite(database, user.id, async () => {
    const { EventLocation } = database.models;
    assertRadiusAllowed(user, input.radiusKm);
    const locations = await EventLocation.findAll({
      where: { userId: user.id },
      order: ['position'],
    });
    const storedLocation = locations.find((location) => isSameCity(location, input));
    if (storedLocation) return getEventLocation(database, user.id, storedLocation.id);

    const limit = getEventLocationLimit(user);
    if (locations.length >= limit) {
      throw new HttpError(
        'event_location_limit_reached',
        `locationCount ${locations.length} has reached limit ${limit}`,
      );
    }
    const { id } = await EventLocation.create({
      ...input,
      userId: user.id,
      radiusKm: input.radiusKm ?? FREE_EVENT_RADIUS_KM,
      position: (locations.at(-1)?.position ?? -1) + 1,
    });
    return getEventLocation(database, user.id, id);
  });
}

export function updateEventLocation(
  { database }: AppContext,
  user: User,
  id: string,
  update: Partial<EventLocationInput>,
): Promise<EventLocationDetails> {
  return runUserWrite(database, user.id, async () => {
    assertRadiusAllowed(user, update.radiusKm);
    await database.models.EventLocation.update(update, { where: { id, userId: user.id } });
    const location = await getEventLocation(database, user.id, id);
    const locations = await listEventLocations(database, user.id);
    if (update.name && locations.some((other) => other.id !== id && isSameCity(other, location))) {
      throw new HttpError('event_location_exists', 'Another location of the user has this city');
    }
    return location;
  });
}

export function deleteEventLocation(
  { database }: AppContext,
  userId: string,
  id: string,
): Promise<void> {
  return runUserWrite(database, userId, async () => {
    await getEventLocation(database, userId, id);
    await database.models.EventLocation.destroy({ where: { id, userId } });
  });
}
