import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { PeopleList } from '@/components/people/people-list';
import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGrantWatchConsent } from '@/hooks/queries/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { GroupCandidate } from '@/lib/api/generated';
import { formatShortName, formatTogetherConsent, formatTogetherStatus } from '@/lib/format/friends';

interface IneligibleFriendRowProps {
  friend: GroupCandidate;
}

function IneligibleFriendRow({ friend }: IneligibleFriendRowProps): ReactElement {
  const { mutate, isPending, error } = useGrantWatchConsent(friend.id);
  const status = formatTogetherStatus(
    formatShortName(friend),
    friend.hasOutgoingConsent,
    friend.hasIncomingConsent,
  );

  return (
    <PersonRow
      person={friend}
      description={error ? getErrorMessage(error) : status}
      control={
        !friend.hasOutgoingConsent && (
          <Button
            label="Turn on"
            accessibilityLabel={`Turn on Watch Together with ${friend.displayName}`}
            variant="secondary"
            size="small"
            isLoading={isPending}
            onPress={mutate}
          />
        )
      }
    />
  );
}

interface IneligibleFriendsProps {
  friends: GroupCandidate[];
}

/** The friends who cannot be added to a watch group yet. Those who have consented are first. */
export function IneligibleFriends({ friends }: IneligibleFriendsProps): ReactElement | null {
  if (friends.length === 0) return null;

  const orderedFriends = [
    ...friends.filter((friend) => friend.hasIncomingConsent),
    ...friends.filter((friend) => !friend.hasIncomingConsent),
  ];
  return (
    <YStack gap="xs">
      <Text variant="rowTitle" role="heading">
        Turn it on with friends
      </Text>
      <Text variant="meta">{formatTogetherConsent('a friend')}</Text>
      <PeopleList
        people={orderedFriends}
        renderRow={(friend) => <IneligibleFriendRow friend={friend} />}
      />
    </YStack>
  );
}
