import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type {
  Alert,
  AlertMode,
  CreatorDetails,
  CurrentUser,
  ItemDetails,
  Release,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';
import { applyToCreator, getFollowState } from '@/lib/offline/item-overlay';
import { findPartialDetails } from '@/lib/offline/item-preview';
import { filterTargetMutations, type Mutation } from '@/lib/offline/mutations';
import { listMatchFollows } from '@/lib/offline/mutations/custom-item-match-answer';
import { getCachedItem } from '@/lib/offline/queries';
import { getFollowingRelease } from '@/lib/progress/schedule';

import { isDue } from './alert-time';
import { createReleaseAlert, isSameReleaseDay } from './release-alert';

interface QueuedAlertSource {
  queryClient: QueryClient;
  mutations: Mutation[];
  user: CurrentUser;
}

/** Whether `mutation` can give its target alerts that the server has not listed. */
function canEnableAlerts(mutation: Mutation): boolean {
  if (mutation.kind === 'follow_options') return mutation.options.isPrivate === undefined;
  return mutation.kind === 'follow' || mutation.kind === 'undo';
}

function listComingReleases({ nextRelease, episodes }: ItemDetails): Release[] {
  const releases: Release[] = [];
  for (let release = nextRelease; release; release = getFollowingRelease(release, episodes)) {
    releases.push(release);
  }
  return releases;
}

/** Only the server knows which episode completes a season. */
function isAlertedInMode({ type, episodeNumber }: Release, alertMode: AlertMode): boolean {
  if (alertMode === 'premieres') return type === 'season' || episodeNumber === 1;
  return alertMode === 'episodes';
}

function listItemAlerts(
  { queryClient, mutations, user }: QueuedAlertSource,
  itemId: string,
): Alert[] {
  const itemMutations = filterTargetMutations(mutations, itemId);
  const item =
    getCachedItem(queryClient, itemId) ?? findPartialDetails(queryClient, itemId, itemMutations);
  if (!item) return [];
  const { isFollowed, isMuted, alertMode } = getFollowState(item, itemMutations);
  if (!isFollowed || isMuted) return [];
  return listComingReleases(item)
    .filter((release) => item.category !== 'tv' || isAlertedInMode(release, alertMode))
    .flatMap((nextRelease) => createReleaseAlert({ ...item, nextRelease }, user) ?? []);
}

function listCreatorAlerts(
  { queryClient, mutations, user }: QueuedAlertSource,
  creatorId: string,
): Alert[] {
  const queryKey = [...QUERY_KEYS.creator, creatorId];
  const page = queryClient.getQueryData<InfiniteData<CreatorDetails>>(queryKey)?.pages[0];
  const creator = page && applyToCreator(page, mutations);
  if (!creator?.isFollowed || creator.isMuted) return [];
  // The server has decided on a work that the user follows itself.
  return [...creator.upcomingWorks, ...creator.nearbyEvents]
    .filter(({ id, isFollowed }) => !isFollowed && !getCachedItem(queryClient, id)?.isMuted)
    .flatMap((work) => createReleaseAlert(work, user) ?? [])
    .map((alert) => ({ ...alert, followedTargetIds: [creatorId] }));
}

/** Adds, from cached dates, the release alerts that the server will list once it has the queue. */
export function addQueuedAlerts(alerts: Alert[], queue: QueuedAlertSource, now: number): Alert[] {
  const mutations = queue.mutations.flatMap<Mutation>((mutation) =>
    mutation.kind === 'custom_item_match_answer' ? listMatchFollows(mutation) : mutation,
  );
  const source = { ...queue, mutations };
  const targetIds = mutations.filter(canEnableAlerts).map(({ targetId }) => targetId);
  const result = [...alerts];
  for (const id of new Set(targetIds)) {
    for (const alert of [...listItemAlerts(source, id), ...listCreatorAlerts(source, id)]) {
      const isListed = result.some((other) => isSameReleaseDay(other, alert));
      if (!isListed && !isDue(alert, now)) result.push(alert);
    }
  }
  return result;
}
