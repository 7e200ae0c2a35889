import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import type { ItemDetails } from '@/lib/api/generated';

interface FollowedCreatorLineProps {
  item: ItemDetails;
}

/** Says that an upcoming `item` needs no follow of its own when one of its creators is followed. */
export function FollowedCreatorLine({ item }: FollowedCreatorLineProps): ReactElement | null {
  const creator = item.creators.find(
    ({ id, isFollowed }) => isFollowed && item.briefCreatorIds.includes(id),
  );
  if (!creator || item.isFollowed) return null;

  const subject = item.category === 'event' ? 'dates near you' : 'new releases';
  return (
    <XStack alignItems="center" gap="sm">
      <Avatar name={creator.name} imageUrl={creator.imageUrl} size={28} />
      <Text variant="meta" flex={1}>
        You follow{' '}
        <Text variant="meta" font="semibold" color="text">
          {creator.name}
        </Text>
        , so {subject} are already in your brief.
      </Text>
    </XStack>
  );
}
