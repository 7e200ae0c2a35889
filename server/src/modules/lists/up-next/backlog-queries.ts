import type { Database } from '../../../database/database.js';
import type { Category } from '../../../lib/catalog-enums.js';
import { groupBy } from '../../../lib/collections.js';
import type { Viewer } from '../../../lib/viewer.js';
import { getMemberSetKey } from '../../social/households/item-queries.js';
import { listCandidates, type Candidate } from './candidate-queries.js';
import { getHouseholdAudience } from './queries.js';
import type { MemberSetBacklog } from './schemas.js';
import { countRemaining } from './selection.js';
import { listSources } from './source-queries.js';

/** What one watch group has left of a show or movie. */
interface GroupBacklog {
  memberSetKey: string;
  category: Category;
  /** The episodes left for whoever is furthest behind; 1 for a movie. */
  remainingCount: number;
}

function createGroupBacklogs({
  category,
  releasedCount,
  groups,
  viewers,
}: Candidate): GroupBacklog[] {
  return groups.map((memberIds) => ({
    memberSetKey: getMemberSetKey(memberIds),
    category,
    remainingCount: countRemaining({
      releasedCount,
      viewers: viewers.filter(({ id }) => memberIds.includes(id)),
    }),
  }));
}

function sumRemaining(backlogs: GroupBacklog[], category: Category): number {
  return backlogs
    .filter((backlog) => backlog.category === category)
    .reduce((sum, { remainingCount }) => sum + remainingCount, 0);
}

/** Covers the groups that the viewer may see, and omits a member set that has nothing left. */
export async function listMemberSetBacklogs(
  database: Database,
  viewer: Viewer,
): Promise<MemberSetBacklog[]> {
  const audience = await getHouseholdAudience(database, viewer.userId);
  const sources = await listSources(database, viewer, audience);
  const assignedSources = sources.filter(({ groups }) => groups.length > 0);
  const candidates = await listCandidates(database, viewer, audience, assignedSources);
  const backlogsByKey = groupBy(
    candidates.flatMap(createGroupBacklogs).filter(({ remainingCount }) => remainingCount > 0),
    ({ memberSetKey }) => memberSetKey,
  );
  return [...backlogsByKey].map(([memberSetKey, backlogs]) => ({
    memberSetKey,
    episodeCount: sumRemaining(backlogs, 'tv'),
    movieCount: sumRemaining(backlogs, 'movie'),
  }));
}
