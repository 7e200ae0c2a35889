import type { Category } from '../../../lib/catalog-enums.js';
import { CATEGORIES_BY_ACTIVITY } from '../../../lib/shared-limits.js';
import { compareText } from '../../../lib/text.js';
import { isUserAlone } from './audience-queries.js';
import type { Candidate } from './candidate-queries.js';
import { UP_NEXT_SECTIONS, type Activity, type UpNextSection } from './schemas.js';

interface Placement {
  section: UpNextSection;
  absentIds: string[];
}

/** A candidate whose `viewers` are only the selected people. */
type SelectedCandidate = Candidate & Placement;

export function isInActivity({ category }: Candidate, activity: Activity): boolean {
  const categories: readonly Category[] = CATEGORIES_BY_ACTIVITY[activity];
  return categories.includes(category);
}

/** Counts what the viewer who is furthest behind has left. */
export function countRemaining({
  releasedCount,
  viewers,
}: {
  releasedCount: number;
  viewers: { watchedCount: number }[];
}): number {
  return releasedCount - Math.min(...viewers.map(({ watchedCount }) => watchedCount));
}

/** A group's item is listed only if all of `viewerIds` are in that group. */
function findPlacement(
  candidate: Candidate,
  userId: string,
  viewerIds: string[],
): Placement | null {
  const { isTracked, isUnassigned, groups, coViewerIds } = candidate;
  if (isUserAlone(userId, viewerIds)) {
    const section = coViewerIds.length > 0 ? 'shared' : 'matching';
    return isTracked ? { section, absentIds: [] } : null;
  }
  if (isUnassigned) return { section: 'unassigned', absentIds: [] };

  const group = groups.find((memberIds) => viewerIds.every((id) => memberIds.includes(id)));
  if (!group) return null;
  const absentIds = group.filter((id) => !viewerIds.includes(id));
  return { section: absentIds.length > 0 ? 'incomplete' : 'matching', absentIds };
}

/** A new episode for viewers who were caught up ranks above any viewing, and no viewing ranks last. */
function getRecency({ viewers }: Candidate): number {
  if (viewers.every(({ wasCaughtUp }) => wasCaughtUp)) return Number.MAX_SAFE_INTEGER;
  return Math.max(...viewers.map(({ lastWatchedAt }) => lastWatchedAt ?? 0));
}

export function compareCandidates(left: Candidate, right: Candidate): number {
  return (
    getRecency(right) - getRecency(left) ||
    compareText(right.releaseDate ?? '', left.releaseDate ?? '') ||
    compareText(left.itemId, right.itemId)
  );
}

export function isHidden({ viewers }: SelectedCandidate): boolean {
  return viewers.every((viewer) => viewer.isHidden);
}

/** Returns what `viewerIds` have left of `candidates`, in display order. The app repeats this rule. */
export function listRemainingCandidates(
  candidates: Candidate[],
  userId: string,
  viewerIds: string[],
): SelectedCandidate[] {
  return candidates
    .flatMap((candidate) => {
      const placement = findPlacement(candidate, userId, viewerIds);
      const viewers = candidate.viewers.filter(({ id }) => viewerIds.includes(id));
      return placement ? { ...candidate, ...placement, viewers } : [];
    })
    .filter((candidate) => countRemaining(candidate) > 0)
    .sort(
      (left, right) =>
        UP_NEXT_SECTIONS.indexOf(left.section) - UP_NEXT_SECTIONS.indexOf(right.section) ||
        compareCandidates(left, right),
    );
}
