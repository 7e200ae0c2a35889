import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { CreatorBadge } from '@/components/items/category-badge';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { Avatar } from '@/components/ui/avatar';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import type { CreatorDetails } from '@/lib/api/generated';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

const AVATAR_SIZE = 88;
const LARGE_NAME_MAX_LENGTH = 28;

export function CreatorHeroSkeleton(): ReactElement {
  return (
    <XStack alignItems="center" gap="lg">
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
  const hasLargeName = !useHasLargeText() && name.length <= LARGE_NAME_MAX_LENGTH;

  return (
    <XStack alignItems="center" gap="lg">
      <Avatar name={name} imageUrl={imageUrl} size={AVATAR_SIZE} initialCount={2} />
      <YStack flex={1} gap="xs">
        <XStack flexWrap="wrap" gap={5}>
          <CreatorBadge kind={kind} />
          {creator.isFollowed && <FollowOptionChips options={creator} />}
        </XStack>
        <Text
          variant={hasLargeName ? 'title' : 'section'}
          font="extrabold"
          role="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {name}
        </Text>
        {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
      </YStack>
    </XStack>
  );
}
