import { YStack } from '@tamagui/stacks';
import { useMemo, useState, type ReactElement } from 'react';

import { FriendRow } from '@/components/friends/friend-row';
import { CancelInviteSheet } from '@/components/invites/cancel-invite-sheet';
import { InviteTiles } from '@/components/invites/invite-tiles';
import { LinkInviteSheet } from '@/components/invites/link-invite-sheet';
import { PendingInviteRow } from '@/components/invites/pending-invite-row';
import { SyncBanner } from '@/components/offline/sync-banner';
import { PeopleSkeleton } from '@/components/people/people-skeleton';
import { EmptyState } from '@/components/ui/empty-state';
import { FilterField } from '@/components/ui/filter-field';
import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import { RowGroupPlaceholder } from '@/components/ui/row-group-placeholder';
import { SectionList, type ListSection } from '@/components/ui/section-list';
import { useFriends } from '@/hooks/queries/use-friends';
import { usePendingInvites } from '@/hooks/queries/use-invites';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { Friend, PendingInvite } from '@/lib/api/generated';
import { matchesFilter } from '@/lib/text-filter';

const MAX_UNFILTERED_COUNT = 10;

function createSections(
  friends: Friend[],
  invites: PendingInvite[],
  filter: string,
): ListSection<Friend | PendingInvite>[] {
  return [
    {
      key: 'friends',
      title: 'Your friends',
      items: friends.filter(({ displayName }) => matchesFilter(displayName, filter)),
    },
    {
      key: 'invites',
      title: 'Pending invites',
      items: invites.filter(({ email }) => matchesFilter(email ?? '', filter)),
    },
  ];
}

export function FriendsScreen(): ReactElement {
  const friendsQuery = useFriends();
  const invitesQuery = usePendingInvites();
  const [isLinkSheetOpen, setIsLinkSheetOpen] = useState(false);
  const [filter, setFilter] = useState('');
  const cancelSheet = useSheetValue<string>();
  const friends = friendsQuery.data;
  const invites = invitesQuery.data;
  const sections = useMemo(
    () => (friends ? createSections(friends, invites ?? [], filter) : []),
    [friends, invites, filter],
  );
  const hasFilter = (friends?.length ?? 0) > MAX_UNFILTERED_COUNT || filter !== '';

  function renderPlaceholder(): ReactElement {
    if (!friends) {
      return (
        <QueryPlaceholder
          query={friendsQuery}
          errorTitle="Couldn’t load your friends"
          skeleton={<PeopleSkeleton hasHeading />}
        />
      );
    }
    const action = { label: 'Invite a friend', onPress: () => setIsLinkSheetOpen(true) };
    return filter === '' ? (
      <EmptyState
        icon="users"
        title="Invite your first friend"
        message="Swap lists and recommendations. Friends see only what you choose to share."
        action={action}
      />
    ) : (
      <EmptyState
        icon="search"
        title="Nobody has that name"
        message="Check the spelling, or send them an invite."
        action={action}
      />
    );
  }

  return (
    <>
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
            {hasFilter && <FilterField label="Find a friend" value={filter} onChange={setFilter} />}
            {filter === '' && <InviteTiles />}
          </YStack>
        }
        empty={renderPlaceholder()}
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
    </>
  );
}
