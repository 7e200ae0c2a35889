import type { Database } from '../../../database/database.js';
import { getNextOffset } from '../../../http/schemas.js';
import type { Viewer } from '../../../lib/viewer.js';
import { findMembership } from '../../social/households/queries.js';
import { getAudience, type Audience } from './audience-queries.js';
import { listCandidates, type Candidate } from './candidate-queries.js';
import { filterByRuntime, presentCandidates } from './detail-queries.js';
import {
  ACTIVITIES,
  type Activity,
  type UpNextPage,
  type UpNextQuery,
  type UpNextSnapshot,
} from './schemas.js';
import {
  compareCandidates,
  countRemaining,
  isHidden,
  isInActivity,
  listRemainingCandidates,
} from './selection.js';
import { filterByServices } from './service-queries.js';
import { listSources } from './source-queries.js';

const SNAPSHOT_ENTRIES_PER_ACTIVITY = 100;
const SNAPSHOT_ASSIGNED_COUNT = 60;
const SNAPSHOT_UNASSIGNED_COUNT = 30;

export async function getHouseholdAudience(database: Database, userId: string): Promise<Audience> {
  const membership = await findMembership(database, userId);
  return getAudience(database, userId, membership, membership?.visibleMemberIds ?? [userId]);
}

/** `memberIds`, `maxRuntimeMinutes` and `services` apply to shows and movies only. */
export async function getUpNextPage(
  database: Database,
  viewer: Viewer,
  query: UpNextQuery,
): Promise<UpNextPage> {
  const { userId } = viewer;
  const { category, memberIds = [userId], maxRuntimeMinutes, hiddenItems } = query;
  const membership = await findMembership(database, userId);
  const audience = await getAudience(database, userId, membership, memberIds);
  const sources = await listSources(database, viewer, audience);
  const candidates = await listCandidates(database, viewer, audience, sources);

  const watchable = candidates.filter((candidate) => isInActivity(candidate, 'watch'));
  const others = candidates.filter((candidate) => !isInActivity(candidate, 'watch'));
  const memberRows = listRemainingCandidates(watchable, userId, memberIds);
  const watchRows =
    query.services === 'household'
      ? await filterByServices(database, viewer, audience.serviceIds, memberRows)
      : memberRows;
  const allRows = [
    ...(await filterByRuntime(database, viewer, audience.marks, watchRows, maxRuntimeMinutes)),
    ...listRemainingCandidates(others, userId, [userId]),
  ].filter((row) => hiddenItems === 'include' || !isHidden(row));

  const countRows = (name: Activity): number =>
    allRows.filter((row) => isInActivity(row, name)).length;
  const activity = ACTIVITIES.find((name) => name === category);
  const rows = allRows.filter((row) =>
    activity ? isInActivity(row, activity) : row.category === category,
  );
  return {
    counts: {
      watch: countRows('watch'),
      read: countRows('read'),
      listen: countRows('listen'),
      play: countRows('play'),
    },
    entries: await presentCandidates(
      database,
      viewer,
      audience,
      rows.slice(query.offset, query.offset + query.limit),
      ({ section, absentIds }, getPeople) => ({ section, absentMembers: getPeople(absentIds) }),
    ),
    nextOffset: getNextOffset(query, rows.length),
  };
}

/** Returns the first of the user's own entries, and of the household's assigned and unassigned items. */
function limitCandidates(candidates: Candidate[], userId: string): Candidate[] {
  const ownRows = listRemainingCandidates(candidates, userId, [userId]).filter(
    (row) => !isHidden(row),
  );
  const unfinished = candidates.filter((row) => countRemaining(row) > 0).sort(compareCandidates);
  const assignedRows = unfinished.filter(({ groups, viewers, releasedCount }) =>
    viewers.some(
      ({ id, watchedCount }) => watchedCount < releasedCount && groups.flat().includes(id),
    ),
  );
  const keptRows = [
    ...ACTIVITIES.flatMap((activity) =>
      ownRows.filter((row) => isInActivity(row, activity)).slice(0, SNAPSHOT_ENTRIES_PER_ACTIVITY),
    ),
    ...assignedRows.slice(0, SNAPSHOT_ASSIGNED_COUNT),
    ...unfinished.filter(({ isUnassigned }) => isUnassigned).slice(0, SNAPSHOT_UNASSIGNED_COUNT),
  ];
  const keptIds = new Set(keptRows.map(({ itemId }) => itemId));
  return candidates.filter(({ itemId }) => keptIds.has(itemId));
}

/** Returns what a device needs to list Up Next for any people without a network. */
export async function getUpNextSnapshot(
  database: Database,
  viewer: Viewer,
): Promise<UpNextSnapshot> {
  const audience = await getHouseholdAudience(database, viewer.userId);
  const sources = await listSources(database, viewer, audience);
  const candidates = await listCandidates(database, viewer, audience, sources);
  return {
    candidates: await presentCandidates(
      database,
      viewer,
      audience,
      limitCandidates(candidates, viewer.userId),
      ({ isTracked, isUnassigned, groups }, getPeople) => ({
        isTracked,
        isUnassigned,
        groups: groups.map(getPeople),
      }),
    ),
  };
}
