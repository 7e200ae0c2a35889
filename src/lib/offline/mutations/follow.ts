import { setFollow } from '@/lib/api/generated';
import { QUERY_KEYS, RELEASE_QUERY_KEYS } from '@/lib/api/query-keys';
import { updateViewers } from '@/lib/up-next/marks';

import { getListCategory, getTargetType, isItem, type FollowTarget } from '../follow-target';
import { getMutationTarget, type FollowState, type MutationDefinition } from './definition';
import {
  updateBrief,
  updateCalendarMonth,
  updateList,
  updateWidgetReleases,
  type FollowChange,
} from './follow-lists';

export interface FollowMutation extends FollowChange {
  kind: 'follow';
}

/** Copies only the summary fields, because `target` may be a whole details response. */
function createSummary(target: FollowTarget, isFollowed: boolean): FollowTarget {
  const common = { id: target.id, subtitle: target.subtitle, isFollowed };
  if (!isItem(target)) {
    return { ...common, kind: target.kind, name: target.name, imageUrl: target.imageUrl };
  }
  const { category, title, coverUrl, year, lifecycle, status, latestRelease, nextRelease } = target;
  return {
    ...common,
    category,
    title,
    coverUrl,
    backdropUrl: target.backdropUrl,
    year,
    lifecycle,
    status,
    latestRelease,
    nextRelease,
    hasSchedule: target.hasSchedule,
    customItem: target.customItem,
  };
}

export function createFollowMutation(target: FollowTarget, isFollowed: boolean): FollowMutation {
  const summary = createSummary(target, isFollowed);
  return { kind: 'follow', ...getMutationTarget(target), summary, isFollowed };
}

function updateFollowState(state: FollowState, { isFollowed }: FollowMutation): FollowState {
  if (isFollowed) return { ...state, isFollowed };
  return {
    ...state,
    isFollowed,
    isMuted: false,
    alertMode: 'episodes',
    hasLeftViewingGroup: true,
  };
}

export const followDefinition: MutationDefinition<FollowMutation> = {
  send: ({ summary, isFollowed }, request) =>
    setFollow({
      ...request,
      path: { ...request.path, targetType: getTargetType(summary) },
      body: { ...request.body, isFollowed },
    }),
  apply: {
    follow: updateFollowState,
    myList: updateList,
    brief: updateBrief,
    upNext: (resource, { isFollowed }) =>
      updateViewers(resource, [resource.userId], () => ({ isHidden: !isFollowed })),
    calendarMonth: updateCalendarMonth,
    widgetReleases: updateWidgetReleases,
  },
  getAffectedQueryKeys: ({ targetId, summary }) => [
    ...RELEASE_QUERY_KEYS,
    [...QUERY_KEYS[getTargetType(summary)], targetId],
    [...QUERY_KEYS.myList, getListCategory(summary)],
    // A creator's nearby events are listed too.
    ...(isItem(summary) ? [] : [[...QUERY_KEYS.myList, 'event']]),
    QUERY_KEYS.currentUser,
    QUERY_KEYS.feedUnseenCount,
    QUERY_KEYS.groups,
    QUERY_KEYS.history,
    QUERY_KEYS.suggestions,
  ],
};
