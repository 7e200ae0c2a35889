import type { ReactElement, ReactNode } from 'react';
import { XStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';

interface ActivityLineProps {
  leading: ReactNode;
  person: Person;
  verb: string;
  trailing?: ReactNode;
}

/** Reads "Jonas recommends". After a long name, `trailing` wraps to its own line. */
export function ActivityLine({ leading, person, verb, trailing }: ActivityLineProps): ReactElement {
  return (
    <XStack flexWrap="wrap" alignItems="center" columnGap={6}>
      <XStack maxWidth="100%" alignItems="center" gap={6}>
        {leading}
        <Text variant="meta" flexShrink={1} style={{ minWidth: 0 }}>
          <Text variant="meta" font="semibold" color="text">
            {person.displayName}
          </Text>
          {` ${verb}`}
        </Text>
      </XStack>
      {trailing}
    </XStack>
  );
}
