import type { Database } from '../../../database/database.js';
import { selectInChunks } from '../../../database/select-in-chunks.js';
import { groupBy } from '../../../lib/collections.js';
import { formatInstant } from '../../../lib/time.js';
import type { Viewer } from '../../../lib/viewer.js';
import type { Person } from '../../accounts/users/schemas.js';
import type { Audience } from './audience-queries.js';
import type { Candidate } from './candidate-queries.js';
import type { UpNextItem } from './schemas.js';
import { getServiceNamesByItemId } from './service-queries.js';
import {
  selectItemRows,
  selectUnwatchedEpisodes,
  type ItemRow,
  type MarkScope,
} from './up-next-sql.js';

/** How many episodes in a row a viewer can mark without another response. */
const EPISODES_PER_VIEWER = 10;
const SHOWS_PER_QUERY = 25;

async function getItemsById(
  database: Database,
  viewer: Viewer,
  itemIds: string[],
): Promise<Map<string, ItemRow>> {
  const items = await selectItemRows(database, viewer, itemIds);
  return new Map(items.map((item) => [item.id, item]));
}

/** Keeps the movies, and the shows with a next episode, that last at most `maxRuntimeMinutes`. */
export async function filterByRuntime<Value extends Candidate>(
  database: Database,
  viewer: Viewer,
  scope: MarkScope,
  candidates: Value[],
  maxRuntimeMinutes: number | undefined,
): Promise<Value[]> {
  if (maxRuntimeMinutes === undefined) return candidates;
  const itemIds = candidates.map(({ itemId }) => itemId);
  const [itemsById, episodeRows] = await Promise.all([
    getItemsById(database, viewer, itemIds),
    selectUnwatchedEpisodes(database, viewer, scope, itemIds, 1),
  ]);
  const rowsByItemId = groupBy(episodeRows, ({ itemId }) => itemId);
  return candidates.filter(({ itemId }) => {
    const runtimeMinutes =
      rowsByItemId.get(itemId)?.[0].episode.runtimeMinutes ?? itemsById.get(itemId)?.runtimeMinutes;
    return (runtimeMinutes ?? Infinity) <= maxRuntimeMinutes;
  });
}

/** Adds what a row shows to each of `candidates`, and the fields that `getExtraFields` returns. */
export async function presentCandidates<Value extends Candidate, ExtraFields>(
  database: Database,
  viewer: Viewer,
  { marks, people, serviceIds }: Audience,
  candidates: Value[],
  getExtraFields: (candidate: Value, getPeople: (ids: string[]) => Person[]) => ExtraFields,
): Promise<(UpNextItem & ExtraFields)[]> {
  if (candidates.length === 0) return [];
  const itemIds = candidates.map(({ itemId }) => itemId);
  const [itemsById, episodeRows, serviceNames] = await Promise.all([
    getItemsById(database, viewer, itemIds),
    selectInChunks(
      itemIds,
      (chunkIds) => selectUnwatchedEpisodes(database, viewer, marks, chunkIds, EPISODES_PER_VIEWER),
      SHOWS_PER_QUERY,
    ),
    getServiceNamesByItemId(database, viewer, serviceIds, itemIds),
  ]);
  const rowsByItemId = groupBy(episodeRows, ({ itemId }) => itemId);
  const getPeople = (ids: string[]): Person[] => people.filter(({ id }) => ids.includes(id));

  return candidates.flatMap((candidate) => {
    const { itemId, latestRelease, releaseDate, releasedCount } = candidate;
    const itemRow = itemsById.get(itemId);
    if (!itemRow) return [];

    const { runtimeMinutes, serviceName, ...item } = itemRow;
    const rows = (rowsByItemId.get(itemId) ?? []).filter(({ userIds }) =>
      candidate.viewers.some(({ id }) => userIds.includes(id)),
    );
    const viewers = candidate.viewers.flatMap((progress) =>
      getPeople([progress.id]).map((person) => ({
        ...person,
        ...progress,
        lastWatchedAt:
          progress.lastWatchedAt === null ? null : formatInstant(progress.lastWatchedAt),
        unwatchedIndexes: rows.flatMap(({ userIds }, index) =>
          userIds.includes(person.id) ? index : [],
        ),
      })),
    );
    return {
      item,
      runtimeMinutes,
      isOnHouseholdService: serviceNames.has(itemId),
      serviceName: serviceNames.get(itemId) ?? serviceName,
      latestRelease,
      releaseDate,
      releasedCount,
      episodes: rows.map(({ episode }) => episode),
      viewers,
      coViewers: getPeople(candidate.coViewerIds),
      ...getExtraFields(candidate, getPeople),
    };
  });
}
