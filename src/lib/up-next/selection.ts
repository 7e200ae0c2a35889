import type {
  Activity,
  Category,
  UpNextCandidate,
  UpNextEntry,
  UpNextPage,
  UpNextSnapshot,
} from '@/lib/api/generated';
import { CATEGORIES_BY_ACTIVITY, UP_NEXT_SECTIONS } from '@/lib/api/generated/constants.gen';
import { compareText } from '@/lib/format/text';

import {
  countRemaining,
  findNextEpisode,
  hasNewEpisode,
  isHidden,
  type UpNextItem,
} from './progress';

/** `memberIds`, `maxRuntimeMinutes` and `services` apply to the `watch` activity only. */
export interface UpNextSelection {
  activity: Activity;
  memberIds: string[];
  maxRuntimeMinutes?: number;
  services?: 'household';
  hiddenItems?: 'include';
}

export function isUserAlone(userId: string, memberIds: string[]): boolean {
  return memberIds.every((id) => id === userId);
}

function findPlacement(
  { isTracked, isUnassigned, groups, coViewers }: UpNextCandidate,
  userId: string,
  memberIds: string[],
): Pick<UpNextEntry, 'section' | 'absentMembers'> | null {
  if (isUserAlone(userId, memberIds)) {
    const section = coViewers.length > 0 ? 'shared' : 'matching';
    return isTracked ? { section, absentMembers: [] } : null;
  }
  if (isUnassigned) return { section: 'unassigned', absentMembers: [] };

  const group = groups.find((members) =>
    memberIds.every((id) => members.some((member) => member.id === id)),
  );
  if (!group) return null;
  const absentMembers = group.filter(({ id }) => !memberIds.includes(id));
  return { section: absentMembers.length > 0 ? 'incomplete' : 'matching', absentMembers };
}

function getRecency(entry: UpNextItem): number {
  if (hasNewEpisode(entry)) return Number.MAX_SAFE_INTEGER;
  return Math.max(
    ...entry.viewers.map(({ lastWatchedAt }) => (lastWatchedAt ? Date.parse(lastWatchedAt) : 0)),
  );
}

function compareEntries(left: UpNextEntry, right: UpNextEntry): number {
  return (
    UP_NEXT_SECTIONS.indexOf(left.section) - UP_NEXT_SECTIONS.indexOf(right.section) ||
    getRecency(right) - getRecency(left) ||
    compareText(right.releaseDate ?? '', left.releaseDate ?? '') ||
    compareText(left.item.id, right.item.id)
  );
}

function getRuntimeMinutes(entry: UpNextItem): number {
  return findNextEpisode(entry)?.runtimeMinutes ?? entry.runtimeMinutes ?? Infinity;
}

function selectEntries(
  candidates: UpNextCandidate[],
  userId: string,
  { activity, memberIds, maxRuntimeMinutes = Infinity, services, hiddenItems }: UpNextSelection,
): UpNextEntry[] {
  const categories: readonly Category[] = CATEGORIES_BY_ACTIVITY[activity];
  return candidates
    .filter(({ item }) => categories.includes(item.category))
    .flatMap((candidate) => {
      const placement = findPlacement(candidate, userId, memberIds);
      const viewers = candidate.viewers.filter(({ id }) => memberIds.includes(id));
      // A snapshot has no progress for a member who joined after it was fetched.
      return placement && viewers.length === memberIds.length
        ? { ...candidate, ...placement, viewers }
        : [];
    })
    .filter((entry) => countRemaining(entry) > 0 && getRuntimeMinutes(entry) <= maxRuntimeMinutes)
    .filter((entry) => !services || entry.isOnHouseholdService)
    .filter((entry) => hiddenItems === 'include' || !isHidden(entry))
    .sort(compareEntries);
}

/** Lists `snapshot` by the rules of `GET /up-next`, which `test/up-next-month.test.ts` compares. */
export function selectUpNextPage(
  { candidates }: UpNextSnapshot,
  userId: string,
  selection: UpNextSelection,
): UpNextPage {
  const selectOwnEntries = (activity: Activity): UpNextEntry[] =>
    selectEntries(candidates, userId, { activity, memberIds: [userId] });
  const watch = selectEntries(candidates, userId, { ...selection, activity: 'watch' });
  const read = selectOwnEntries('read');
  const listen = selectOwnEntries('listen');
  const play = selectOwnEntries('play');
  return {
    counts: { watch: watch.length, read: read.length, listen: listen.length, play: play.length },
    entries: { watch, read, listen, play }[selection.activity],
    nextOffset: null,
  };
}
