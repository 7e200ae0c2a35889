import { useMemo, useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { FeedButton } from '@/components/feed/feed-button';
import { FriendRow } from '@/components/friends/friend-row';
import { CancelInviteSheet } from '@/components/invites/cancel-invite-sheet';
import { InviteTiles } from '@/components/invites/invite-tiles';
import { LinkInviteSheet } from '@/components/invites/link-invite-sheet';
import { PendingInviteRow } from '@/components/invites/pending-invite-row';
import { SyncBanner } from '@/components/offline/sync-banner';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { useFriends } from '@/hooks/use-friends';
import { usePendingInvites } from '@/hooks/use-invites';
import { useSheetValue } from '@/hooks/use-sheet-value';
import type { Friend, PendingInvite } from '@/lib/api/generated';

function createSections(
  friends: Friend[],
  invites: PendingInvite[] = [],
): ListSection<Friend | PendingInvite>[] {
  return [
    { key: 'friends', title: 'Your friends', items: friends },
    { key: 'invites', title: 'Pending invites', items: invites },
  ];
}

export function FriendsScreen(): ReactElement {
  const friendsQuery = useFriends();
  const invitesQuery = usePendingInvites();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const cancelSheet = useSheetValue<string>();
  const friends = friendsQuery.data;
  const invites = invitesQuery.data;
  const sections = useMemo(
    () => (friends ? createSections(friends, invites) : []),
    [friends, invites],
  );

  return (
    <Screen
      width="wide"
      header={
        <ScreenHeader title="Friends">
          <FeedButton />
        </ScreenHeader>
      }
    >
      <SectionList
        sections={sections}
        getKey={(row) => row.id}
        renderItem={(row) =>
          'displayName' in row ? (
            <FriendRow friend={row} />
          ) : (
            <PendingInviteRow invite={row} onCancel={() => cancelSheet.open(row.id)} />
          )
        }
        header={
          <YStack gap="sm">
            {friends && <SyncBanner error={friendsQuery.error} />}
            <InviteTiles />
          </YStack>
        }
        empty={
          friends ? (
            <EmptyState
              icon="users"
              title="Invite your first friend"
              message="Swap lists and recommendations. Friends see only what you choose to share."
              action={{ label: 'Invite a friend', onPress: () => setIsLinkSheetOpen(true) }}
            />
          ) : (
            <QueryPlaceholder query={friendsQuery} errorTitle="Couldn’t load your friends" />
          )
        }
        footer={
          friends &&
          invitesQuery.isLoadingError && (
            <RowGroupPlaceholder query={invitesQuery} errorTitle="Couldn’t load your invites" />
          )
        }
        onRefresh={() => Promise.all([friendsQuery.refetch(), invitesQuery.refetch()])}
      />
      <LinkInviteSheet isOpen={isLinkSheetOpen} onClose={() => setIsLinkSheetOpen(false)} />
      {cancelSheet.value !== null && (
        <CancelInviteSheet
          inviteId={cancelSheet.value}
          isOpen={cancelSheet.isOpen}
          onClose={cancelSheet.close}
        />
      )}
    </Screen>
  );
}
