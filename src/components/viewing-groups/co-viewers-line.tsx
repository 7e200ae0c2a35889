import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { PeopleAvatars } from '@/components/people/people-avatars';
import { Text } from '@/components/ui/text';
import type { ItemDetails } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';

const MAX_AVATAR_COUNT = 3;

interface CoViewersLineProps {
  item: ItemDetails;
}

/** Empty for a show that has aired, whose progress line names the co-viewers. */
export function CoViewersLine({
  item: { category, coViewers, progress },
}: CoViewersLineProps): ReactElement | null {
  if (coViewers.length === 0 || (category === 'tv' && progress.airedCount > 0)) return null;

  return (
    <XStack alignItems="center" gap="sm">
      <PeopleAvatars people={coViewers.slice(0, MAX_AVATAR_COUNT)} size={28} />
      <Text variant="meta" flex={1}>
        {category === 'book' ? 'Reading' : 'Watching'} with{' '}
        <Text variant="meta" font="semibold" color="text">
          {formatNames(coViewers)}
        </Text>
      </Text>
    </XStack>
  );
}
