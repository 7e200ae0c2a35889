import { onlineManager, useMutation } from '@tanstack/react-query';

import { useSession } from '@/hooks/use-session';
import { getWriteErrorMessage } from '@/lib/api/error-messages';
import {
  updateFriendSettings,
  type Friend,
  type FriendSettings,
  type FriendSettingsUpdate,
} from '@/lib/api/generated';
import { invalidateQueryKeys } from '@/lib/api/invalidation';
import { CO_VIEWER_QUERY_KEYS, FRIENDSHIP_QUERY_KEYS, QUERY_KEYS } from '@/lib/api/query-keys';
import { applySelectionChanges, getSelectionChanges } from '@/lib/collections';
import { showErrorToast } from '@/lib/toast';

interface FriendSettingsControl {
  /** Includes the updates that are still being sent. */
  settings: FriendSettings;
  /** Sends only what differs from `settings`. */
  updateSettings: (fields: Partial<FriendSettings>) => void;
}

function applyUpdate(
  settings: FriendSettings,
  { categoryChanges, ...fields }: FriendSettingsUpdate,
): FriendSettings {
  return {
    ...settings,
    ...fields,
    categories: applySelectionChanges(settings.categories, categoryChanges),
  };
}

function isApplied(settings: FriendSettings, update: FriendSettingsUpdate): boolean {
  return JSON.stringify(applyUpdate(settings, update)) === JSON.stringify(settings);
}

/** A failed update is reverted and shown in a toast, because its sheet may have closed. */
export function useFriendSettings({ id, outgoingSettings }: Friend): FriendSettingsControl {
  const { client, queryClient } = useSession();
  const queryKey = [...QUERY_KEYS.friend, id];
  const { mutate, isPending, variables } = useMutation({
    mutationFn: async (body: FriendSettingsUpdate) =>
      (await updateFriendSettings({ client, path: { id }, body })).data,
    // Mutations with one scope run in order.
    scope: { id: `friend-settings:${id}` },
    onMutate: () => onlineManager.isOnline(),
    onSuccess: (friend) => {
      queryClient.setQueryData(queryKey, friend);
      // Withdrawing consent ends the viewing groups with that friend.
      void invalidateQueryKeys(queryClient, [...FRIENDSHIP_QUERY_KEYS, ...CO_VIEWER_QUERY_KEYS]);
    },
    onError: async (error, update, wasOnline = true) => {
      // The server may have applied the update, and only its response may be lost.
      await queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false });
      const friend = queryClient.getQueryData<Friend | null>(queryKey);
      if (friend && isApplied(friend.outgoingSettings, update)) return;
      showErrorToast(getWriteErrorMessage(error, wasOnline, 'Not saved.'));
    },
  });
  const pendingUpdate = isPending ? variables : {};
  const settings = applyUpdate(outgoingSettings, pendingUpdate);

  function updateSettings({
    categories = settings.categories,
    ...fields
  }: Partial<FriendSettings>): void {
    const categoryChanges = {
      ...pendingUpdate.categoryChanges,
      ...getSelectionChanges(settings.categories, categories),
    };
    mutate({ ...pendingUpdate, ...fields, categoryChanges });
  }

  return { settings, updateSettings };
}
