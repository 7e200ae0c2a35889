import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import Animated, { useAnimatedScrollHandler, type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ArtworkBackdrop } from '@/components/details/artwork-backdrop';
import { MissingDetails } from '@/components/details/missing-details';
import { useHeroMetrics } from '@/components/details/use-hero-metrics';
import { CategoryBadge } from '@/components/items/category-badge';
import { getPosterHeight } from '@/components/ui/cover';
import { Skeleton } from '@/components/ui/skeleton';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import type { ItemQuery } from '@/hooks/queries/use-item';
import { useIsWide } from '@/hooks/use-layout';
import type { ItemPreview } from '@/lib/offline/item-preview';
import { SIZE, SPACE, TWO_COLUMN_MAX_WIDTH } from '@/lib/theme/metrics';

import { HERO_COVER_WIDTH, ItemHero } from './item-hero';

function HeroSkeleton(): ReactElement {
  return (
    <XStack alignItems="flex-end" gap="lg">
      <Skeleton
        width={HERO_COVER_WIDTH}
        height={getPosterHeight(HERO_COVER_WIDTH)}
        borderRadius="lg"
      />
      <YStack flex={1} gap="md">
        <Skeleton width="80%" height={28} />
        <Skeleton width="55%" height={14} />
      </YStack>
    </XStack>
  );
}

function ActionsSkeleton(): ReactElement {
  return (
    <YStack gap="md" paddingTop="lg">
      <Skeleton height={SIZE.lg} borderRadius="lg" />
      <Skeleton height={62} borderRadius="lg" backgroundColor="surface" />
    </YStack>
  );
}

interface ItemPlaceholderProps {
  preview: ItemPreview | undefined;
  query: ItemQuery;
  scrollOffset: SharedValue<number>;
}

/** The Title page before it has an item. It shows the cover and title of the row that opened it. */
export function ItemPlaceholder({
  preview,
  query,
  scrollOffset,
}: ItemPlaceholderProps): ReactElement {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { headerHeight, heroTop } = useHeroMetrics();
  const paddingBottom = useBottomPadding();
  const paddingTop = preview || query.isFetching ? heroTop : headerHeight;
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  return (
    <Animated.ScrollView
      contentContainerStyle={{ paddingTop, paddingBottom }}
      scrollEventThrottle={16}
      onScroll={handleScroll}
    >
      {preview && <ArtworkBackdrop artwork={preview} scrollOffset={scrollOffset} />}
      <YStack
        width="100%"
        maxWidth={TWO_COLUMN_MAX_WIDTH}
        alignSelf="center"
        paddingLeft={insets.left + SPACE.lg}
        paddingRight={insets.right + SPACE.lg}
      >
        {preview ? (
          <ItemHero item={preview} chips={<CategoryBadge category={preview.category} />} />
        ) : (
          query.isFetching && <HeroSkeleton />
        )}
        <YStack width={isWide && query.isFetching ? '50%' : '100%'}>
          {query.isFetching && <ActionsSkeleton />}
          <MissingDetails query={query} />
        </YStack>
      </YStack>
    </Animated.ScrollView>
  );
}
