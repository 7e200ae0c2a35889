import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { DetailsHero } from '@/components/details/details-hero';
import { useIsCompactHero } from '@/components/details/use-hero-metrics';
import { CreatorBadge } from '@/components/items/category-badge';
import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { Avatar } from '@/components/ui/avatar';
import { Cover } from '@/components/ui/cover';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import type { CreatorDetails, CreatorKind } from '@/lib/api/generated';
import { CATEGORY_BY_CREATOR_KIND } from '@/lib/api/generated/constants.gen';

const AVATAR_SIZE = 112;
const COMPACT_AVATAR_SIZE = 92;
const SERIES_COVER_WIDTH = 96;
const SERIES_KINDS: readonly CreatorKind[] = ['film_collection', 'game_series'];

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
  /** Shown for a series, which has no portrait. */
  coverUrl: string | null;
}

export function CreatorHero({ creator, coverUrl }: CreatorHeroProps): ReactElement {
  const { kind, name, subtitle, imageUrl } = creator;
  const avatarSize = useIsCompactHero() ? COMPACT_AVATAR_SIZE : AVATAR_SIZE;

  return (
    <DetailsHero
      artwork={
        SERIES_KINDS.includes(kind) ? (
          <Cover
            url={coverUrl}
            category={CATEGORY_BY_CREATOR_KIND[kind]}
            width={SERIES_COVER_WIDTH}
          />
        ) : (
          <Avatar name={name} imageUrl={imageUrl} size={avatarSize} initialCount={2} />
        )
      }
      chips={
        <>
          {kind !== 'person' && <CreatorBadge kind={kind} />}
          {creator.isFollowed && <FollowOptionChips options={creator} />}
        </>
      }
      title={name}
    >
      {subtitle ? <Text variant="meta">{subtitle}</Text> : null}
    </DetailsHero>
  );
}
