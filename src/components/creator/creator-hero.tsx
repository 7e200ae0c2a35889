import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { DetailsHero } from '@/components/details/details-hero';
import { CreatorBadge } from '@/components/items/category-badge';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { Avatar } from '@/components/ui/avatar';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CreatorDetails } from '@/lib/api/generated';

const AVATAR_SIZE = 112;
const LARGE_NAME_MAX_LENGTH = 28;

export function CreatorHeroSkeleton(): ReactElement {
  return (
    <XStack alignItems="flex-end" gap="lg">
      <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius="full" />
      <YStack flex={1} gap="md">
        <Skeleton width="70%" height={28} />
        <Skeleton width="40%" height={14} />
      </YStack>
    </XStack>
  );
}

interface CreatorHeroProps {
  creator: CreatorDetails;
}

export function CreatorHero({ creator }: CreatorHeroProps): ReactElement {
  const { kind, name, subtitle, imageUrl } = creator;

  return (
    <DetailsHero
      artwork={<Avatar name={name} imageUrl={imageUrl} size={AVATAR_SIZE} initialCount={2} />}
      chips={
        <>
          <CreatorBadge kind={kind} />
          {creator.isFollowed && <FollowOptionChips options={creator} />}
        </>
      }
      title={name}
      hasLargeTitle={name.length <= LARGE_NAME_MAX_LENGTH}
    >
      {subtitle ? (
        <Text variant="meta" color="text">
          {subtitle}
        </Text>
      ) : null}
    </DetailsHero>
  );
}
