import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getMemberSetKey } from '../../social/households/item-queries.js';
import { listCandidates, type Candidate } from './candidate-queries.js';
import { getHouseholdAudience } from './queries.js';
import type { MemberSetBacklog } from './schemas.js';
import { countRemaining, isInActivity } from './selection.js';

/** A show or movie that is out, and that one group or its followers have not finished. */
export interface BacklogEntry {
  itemId: string;
  category: Category;
  /** The members of the watch group; empty for an item without one. */
  memberIds: string[];
  /** The episodes left for whoever is furthest behind; 1 for a movie. */
  remainingCount: number;
  /** Whether the user has hidden it from Up Next. */
  isHidden: boolean;
}

function createBacklogEntries(candidate: Candidate): BacklogEntry[] {
  const { itemId, category, releasedCount, groups, followerIds } = candidate;
  return (groups.length > 0 ? groups : [[]]).map((memberIds) => {
    const viewerIds = memberIds.length > 0 ? memberIds : followerIds;
    const viewers = candidate.viewers.filter(({ id }) => viewerIds.includes(id));
    return {
      itemId,
      category,
      memberIds,
      remainingCount: countRemaining({ releasedCount, viewers }),
      isHidden: viewers.every(({ isHidden }) => isHidden),
    };
  });
}

/**
 * Returns what the viewer's household, or the viewer without one, has left to watch, as far as the
 * viewer may see it. An item has one entry for each of its groups.
 */
export async function listHouseholdBacklog(
  database: Database,
  viewer: Viewer,
): Promise<BacklogEntry[]> {
  const audience = await getHouseholdAudience(database, viewer.userId);
  return (await listCandidates(database, viewer, audience))
    .filter((candidate) => isInActivity(candidate, 'watch'))
    .flatMap(createBacklogEntries)
    .filter(({ remainingCount }) => remainingCount > 0);
}

function sumRemaining(entries: BacklogEntry[], category: Category): number {
  return entries
    .filter((entry) => entry.category === category)
    .reduce((sum, { remainingCount }) => sum + remainingCount, 0);
}

/** Omits a member set that has nothing left. */
export async function listMemberSetBacklogs(
  database: Database,
  viewer: Viewer,
): Promise<MemberSetBacklog[]> {
  const backlog = await listHouseholdBacklog(database, viewer);
  const entriesByKey = groupBy(
    backlog.filter(({ memberIds }) => memberIds.length > 0),
    ({ memberIds }) => getMemberSetKey(memberIds),
  );
  return [...entriesByKey].map(([memberSetKey, entries]) => ({
    memberSetKey,
    episodeCount: sumRemaining(entries, 'tv'),
    movieCount: sumRemaining(entries, 'movie'),
  }));
}
