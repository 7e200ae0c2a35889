import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import type { Person } from '@/lib/api/generated';

import { PeopleAvatars } from './people-avatars';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 28;

interface PeopleLineProps {
  people: Person[];
  /** A sentence about `people`. */
  children: ReactNode;
}

export function PeopleLine({ people, children }: PeopleLineProps): ReactElement {
  const avatarCount = useHasLargeText() ? 1 : MAX_AVATAR_COUNT;

  return (
    <XStack alignItems="center" gap="sm">
      <PeopleAvatars people={people.slice(0, avatarCount)} size={AVATAR_SIZE} />
      <Text variant="meta" flex={1}>
        {children}
      </Text>
    </XStack>
  );
}
