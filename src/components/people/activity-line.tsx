import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';

import { PeopleNames } from './people-names';

interface ActivityLineProps {
  leading: ReactNode;
  person: Person;
  verb: string;
}

/** Reads "Jonas recommends". */
export function ActivityLine({ leading, person, verb }: ActivityLineProps): ReactElement {
  return (
    <XStack alignItems="center" gap={6}>
      {leading}
      <Text variant="meta" flex={1}>
        <PeopleNames people={[person]} />
        {` ${verb}`}
      </Text>
    </XStack>
  );
}
