import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { Avatar } from '@/components/ui/avatar';
import { Pressable } from '@/components/ui/pressable';
import { SettingsRow } from '@/components/ui/settings-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useItemFriends } from '@/hooks/use-friends';
import type { Person } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

const MAX_AVATAR_COUNT = 3;
const MAX_NAME_COUNT = 2;

interface PeopleSentenceProps {
  people: Person[];
  predicate: string;
}

function PeopleSentence({ people, predicate }: PeopleSentenceProps): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <>
      <Text variant="meta" font="semibold" color="text">
        {formatNames(people, MAX_NAME_COUNT)}
      </Text>
      {` ${predicate}. `}
    </>
  );
}

interface ItemFriendsSummaryProps {
  itemId: string;
}

/** Names the friends who loved or follow an item, and opens the full list of them. */
export function ItemFriendsSummary({ itemId }: ItemFriendsSummaryProps): ReactElement | null {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const { lovedBy = [], followedBy = [] } = useItemFriends(itemId).data ?? {};
  const otherFollowers = followedBy.filter(({ id }) => !lovedBy.some((person) => person.id === id));
  const people = [...lovedBy, ...otherFollowers];
  if (people.length === 0) return null;

  function openFriendList(friendId: string): void {
    setIsOpen(false);
    navigation.navigate('FriendList', { friendId });
  }

  return (
    <>
      <Pressable
        hasText
        feedback="opacity"
        onPress={() => setIsOpen(true)}
        style={{ marginVertical: -6 }}
      >
        <XStack alignItems="center" gap="sm">
          <PeopleAvatars people={people.slice(0, MAX_AVATAR_COUNT)} size={28} />
          <Text variant="meta" flex={1}>
            <PeopleSentence people={lovedBy} predicate="loved it" />
            <PeopleSentence
              people={otherFollowers}
              predicate={otherFollowers.length === 1 ? 'follows it' : 'follow it'}
            />
          </Text>
        </XStack>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Friends">
        <YStack>
          {people.map((person) => (
            <SettingsRow
              key={person.id}
              leading={<Avatar name={person.displayName} size={36} />}
              label={person.displayName}
              value={lovedBy.includes(person) ? 'Loved it' : 'Follows it'}
              onPress={() => openFriendList(person.id)}
            />
          ))}
        </YStack>
      </Sheet>
    </>
  );
}
