import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import {
  acceptReadingInvitation,
  deleteReadingInvitation,
  getEarlierMarks,
  getReadingOverview,
  getViewingGroup,
  leaveViewingGroup,
  sendReadingInvitations,
  setWatchGroup,
  updateFriendSettings,
  type EarlierMarks,
  type ReadingOverview,
  type ViewingGroup,
} from '@/lib/api/generated';
import { QUERY_KEYS } from '@/lib/api/query-keys';

import { useGroupMutation, type GroupMutation } from './use-group-mutation';
import { useApiClient } from '@/hooks/use-session';

/** Never cached: saving replaces every member, so a form must start from the current ones. */
export function useViewingGroup(itemId: string): UseQueryResult<ViewingGroup> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...QUERY_KEYS.viewingGroup, itemId],
    queryFn: async ({ signal }) =>
      (await getViewingGroup({ client, signal, path: { id: itemId } })).data,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** A change of `coViewerIds` starts a new query. */
export function useEarlierMarks(
  itemId: string,
  coViewerIds: string[],
): UseQueryResult<EarlierMarks> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...QUERY_KEYS.earlierMarks, itemId, coViewerIds],
    queryFn: async ({ signal }) =>
      (await getEarlierMarks({ client, signal, path: { id: itemId } })).data,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

/** `previousMemberIds` are the members that the form shows. */
export function useSetWatchGroup(
  itemId: string,
  previousMemberIds: string[],
): GroupMutation<string[]> {
  return useGroupMutation((options, memberIds) =>
    setWatchGroup({ ...options, path: { id: itemId }, body: { memberIds, previousMemberIds } }),
  );
}

export function useLeaveViewingGroup(itemId: string, onLeft: () => void): GroupMutation {
  return useGroupMutation(
    (options) => leaveViewingGroup({ ...options, path: { id: itemId } }).catch(ignoreNotFound),
    onLeft,
  );
}

export function useGrantWatchConsent(friendId: string): GroupMutation {
  return useGroupMutation((options) =>
    updateFriendSettings({ ...options, path: { id: friendId }, body: { isTogetherEnabled: true } }),
  );
}

export function useReadingOverview(): UseQueryResult<ReadingOverview> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEYS.readingOverview,
    queryFn: async ({ signal }) => (await getReadingOverview({ client, signal })).data,
  });
}

export function useSendReadingInvitations(itemId: string): GroupMutation<string[]> {
  return useGroupMutation((options, inviteeIds) =>
    sendReadingInvitations({ ...options, body: { itemId, inviteeIds } }),
  );
}

export function useAcceptReadingInvitation(id: string): GroupMutation {
  return useGroupMutation((options) => acceptReadingInvitation({ ...options, path: { id } }));
}

export function useDeleteReadingInvitation(id: string): GroupMutation {
  return useGroupMutation((options) => deleteReadingInvitation({ ...options, path: { id } }));
}
