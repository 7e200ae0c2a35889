import type { AppContext } from '../../context.js';
import { HttpError } from '../../http/errors.js';
import { GAME_PLATFORMS, type ReleasePreferences } from '../../lib/release-preferences.js';
import { getUser } from '../../modules/accounts/users/queries.js';
import { rescheduleFollowedItems } from '../../modules/catalog/storage/refresh-service.js';
import { listServices } from '../../modules/catalog/streaming/queries.js';
import type { ReleasePreferenceUpdate } from '../../modules/tracking/release-preferences/schemas.js';
import { runUserWrite } from '../run-user-write.js';

function listPickedIds(changes: Record<string, boolean>): number[] {
  return Object.keys(changes)
    .filter((id) => changes[id])
    .map(Number);
}

/** Returns `ids` after `changes`. Throws if they pick an id that none of `options` has. */
function applyIdChanges(
  ids: number[],
  changes: Record<string, boolean>,
  options: { id: number }[],
): number[] {
  const pickedIds = listPickedIds(changes);
  const unknownId = pickedIds.find((id) => !options.some((option) => option.id === id));
  if (unknownId) throw new HttpError('not_found', `No service or platform has id ${unknownId}`);
  return [...new Set([...ids, ...pickedIds])].filter((id) => changes[id] !== false);
}

/** A service that is picked again keeps its `pickedAt`, so a repeated request changes nothing. */
export function updateReleasePreferences(
  { database, clock }: AppContext,
  userId: string,
  { serviceChanges = {}, platformChanges = {}, ...dateSwitches }: ReleasePreferenceUpdate,
): Promise<ReleasePreferences> {
  return runUserWrite(database, userId, async () => {
    const stored = (await getUser(database, userId)).releasePreferences;
    const pickedAtById = new Map(stored.services.map(({ id, pickedAt }) => [id, pickedAt]));
    const knownServices = await listServices(database, listPickedIds(serviceChanges));
    const serviceIds = applyIdChanges([...pickedAtById.keys()], serviceChanges, knownServices);
    const releasePreferences = {
      ...stored,
      ...dateSwitches,
      services: serviceIds.map((id) => ({ id, pickedAt: pickedAtById.get(id) ?? clock.getNow() })),
      platformIds: applyIdChanges(stored.platformIds, platformChanges, GAME_PLATFORMS),
    };
    await database.models.User.update({ releasePreferences }, { where: { id: userId } });
    // Offers are checked daily only for the follows of users who have a service.
    if (pickedAtById.size === 0 && serviceIds.length > 0) {
      await rescheduleFollowedItems(database, userId);
    }
    return releasePreferences;
  });
}
