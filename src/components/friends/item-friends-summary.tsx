import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { PeopleLine } from '@/components/people/people-line';
import { PeopleList } from '@/components/people/people-list';
import { PeopleNames } from '@/components/people/people-names';
import { PersonRow } from '@/components/people/person-row';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { useItemFriends } from '@/hooks/queries/use-friends';
import type { Person } from '@/lib/api/generated';

const MAX_NAME_COUNT = 2;

interface PeopleSentenceProps {
  people: Person[];
  predicate: string;
}

function PeopleSentence({ people, predicate }: PeopleSentenceProps): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <>
      <PeopleNames people={people} maxCount={MAX_NAME_COUNT} />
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
        <PeopleLine people={people}>
          <PeopleSentence people={lovedBy} predicate="loved it" />
          <PeopleSentence
            people={otherFollowers}
            predicate={otherFollowers.length === 1 ? 'follows it' : 'follow it'}
          />
        </PeopleLine>
      </Pressable>
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title="Friends">
        <PeopleList
          people={people}
          renderRow={(person) => (
            <PersonRow
              person={person}
              value={lovedBy.includes(person) ? 'Loved it' : 'Follows it'}
              onPress={() => openFriendList(person.id)}
            />
          )}
        />
      </Sheet>
    </>
  );
}
