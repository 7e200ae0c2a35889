import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { ignoreNotFound } from '@/lib/api/api-error';
import {
  acceptReadingInvitation,
  deleteReadingInvitation,
  getReadingOverview,
  getViewingGroup,
  leaveViewingGroup,
  sendReadingInvitations,
  setWatchGroup,
  updateFriendSettings,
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
      (await getViewingGroup({ client, signal, path: { id: itemId }, throwOnError: true })).data,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useSetWatchGroup(itemId: string): GroupMutation<string[]> {
  return useGroupMutation((options, memberIds) =>
    setWatchGroup({ ...options, path: { id: itemId }, body: { memberIds } }),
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
    queryFn: async ({ signal }) =>
      (await getReadingOverview({ client, signal, throwOnError: true })).data,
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
