import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Avatar } from '@/components/ui/avatar';
import type { Person } from '@/lib/api/generated';

const GAP_RATIO = 0.2;

interface PeopleAvatarsProps {
  people: Person[];
  size: number;
}

export function PeopleAvatars({ people, size }: PeopleAvatarsProps): ReactElement {
  return (
    <XStack gap={size * GAP_RATIO}>
      {people.map(({ id, displayName }) => (
        <Avatar key={id} name={displayName} size={size} />
      ))}
    </XStack>
  );
}
