import type { User } from '../../../database/models/accounts.js';
import type { Item } from '../../../database/models/catalog.js';
import type { EventLocation } from '../../../database/models/tracking.js';
import {
  FREE_EVENT_LOCATION_LIMIT,
  FREE_EVENT_RADIUS_KM,
  PAID_EVENT_LOCATION_LIMIT,
} from '../../../lib/plan-limits.js';
import { assertPaidPlan } from '../../accounts/users/policy.js';
import type { EventLocationDetails } from './schemas.js';

const EARTH_DIAMETER_KM = 12_742;
/** A city's center and a device's position in that city have one name and lie within this distance. */
const SAME_CITY_DISTANCE_KM = 25;
const RADIANS_PER_DEGREE = Math.PI / 180;

type Coordinates = Pick<EventLocation, 'latitude' | 'longitude'>;

export function getEventLocationLimit(user: Pick<User, 'plan'>): number {
  return user.plan === 'paid' ? PAID_EVENT_LOCATION_LIMIT : FREE_EVENT_LOCATION_LIMIT;
}

export function assertRadiusAllowed(
  user: Pick<User, 'plan'>,
  radiusKm = FREE_EVENT_RADIUS_KM,
): void {
  if (radiusKm !== FREE_EVENT_RADIUS_KM) assertPaidPlan(user, `radiusKm ${radiusKm}`);
}

/** `locations` must be ordered by position. The free plan uses the first, with the default radius. */
export function applyPlanToLocations(
  user: Pick<User, 'plan'>,
  locations: EventLocation[],
): EventLocationDetails[] {
  return locations.map(({ id, name, latitude, longitude, radiusKm }, index) => {
    const location = { id, name, latitude, longitude, radiusKm, isActive: true };
    if (user.plan === 'paid') return location;
    return index === 0
      ? { ...location, radiusKm: FREE_EVENT_RADIUS_KM }
      : { ...location, isActive: false };
  });
}

function getHaversineDistanceKm(from: Coordinates, to: Coordinates): number {
  const getHaversine = (degrees: number): number =>
    Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const haversine =
    getHaversine(to.latitude - from.latitude) +
    getHaversine(to.longitude - from.longitude) *
      Math.cos(from.latitude * RADIANS_PER_DEGREE) *
      Math.cos(to.latitude * RADIANS_PER_DEGREE);
  return EARTH_DIAMETER_KM * Math.asin(Math.sqrt(haversine));
}

export function isSameCity(
  left: Coordinates & { name: string },
  right: Coordinates & { name: string },
): boolean {
  return left.name === right.name && getHaversineDistanceKm(left, right) <= SAME_CITY_DISTANCE_KM;
}

/** Returns an event's distance from the nearest active location whose radius contains it, if any. */
export function getNearbyDistanceKm(
  { latitude, longitude }: Pick<Item, 'latitude' | 'longitude'>,
  locations: EventLocationDetails[],
): number | null {
  if (latitude === null || longitude === null) return null;
  const distancesKm = locations.flatMap((location) => {
    const distanceKm = getHaversineDistanceKm(location, { latitude, longitude });
    return location.isActive && distanceKm <= location.radiusKm ? distanceKm : [];
  });
  return distancesKm.length === 0 ? null : Math.min(...distancesKm);
}
