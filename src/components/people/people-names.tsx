import type { ReactElement } from 'react';

import { Text } from '@/components/ui/text';
import type { Person } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

interface PeopleNamesProps {
  people: Person[];
  maxCount?: number;
}

/** Emphasized names inside a `meta` sentence. */
export function PeopleNames({ people, maxCount }: PeopleNamesProps): ReactElement {
  return (
    <Text variant="meta" font="semibold" color="text">
      {formatNames(people, maxCount)}
    </Text>
  );
}
