import { useState, type ReactElement } from 'react';
import { YStack } from 'tamagui';

import { PersonRow } from '@/components/people/person-row';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useGrantWatchConsent } from '@/hooks/use-viewing-groups';
import { getErrorMessage } from '@/lib/api/error-messages';
import type { GroupCandidate } from '@/lib/api/generated';
import { formatShortName, formatTogetherConsent, formatTogetherStatus } from '@/lib/format/friends';

const INITIAL_ROW_COUNT = 3;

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

/** The friends who cannot be added to a watch group yet, each with the reason. */
export function IneligibleFriends({ friends }: IneligibleFriendsProps): ReactElement | null {
  const [isExpanded, setIsExpanded] = useState(false);
  if (friends.length === 0) return null;

  const visibleFriends = isExpanded ? friends : friends.slice(0, INITIAL_ROW_COUNT);
  return (
    <YStack>
      <Text variant="rowTitle" role="heading">
        Turn it on with friends
      </Text>
      <Text variant="meta">{formatTogetherConsent('a friend')}</Text>
      <YStack paddingTop="xs">
        {visibleFriends.map((friend) => (
          <IneligibleFriendRow key={friend.id} friend={friend} />
        ))}
      </YStack>
      {visibleFriends.length < friends.length && (
        <Button
          label={`Show all ${friends.length}`}
          variant="plain"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </YStack>
  );
}
