import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import type { Person } from '@/lib/api/generated';

import { PersonAvatar } from './person-avatar';

const GAP_RATIO = 0.12;

interface PeopleAvatarsProps {
  people: Person[];
  size: number;
}

export function PeopleAvatars({ people, size }: PeopleAvatarsProps): ReactElement {
  return (
    <XStack gap={size * GAP_RATIO}>
      {people.map((person) => (
        <PersonAvatar key={person.id} person={person} size={size} />
      ))}
    </XStack>
  );
}
