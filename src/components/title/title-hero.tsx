import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { XStack, YStack } from 'tamagui';

import { CategoryBadge } from '@/components/items/category-badge';
import type { ItemArtwork } from '@/components/items/item-row';
import { Cover } from '@/components/ui/cover';
import { Text } from '@/components/ui/text';
import { useColumnWidth } from '@/hooks/use-layout';
import { COMPACT_MAX_FONT_SCALE } from '@/lib/theme/metrics';

export const HERO_COVER_WIDTH = 124;
const COMPACT_COVER_WIDTH = 96;
const REGULAR_MIN_COLUMN_WIDTH = 360;
const LARGE_TITLE_MAX_LENGTH = 36;

interface TitleHeroProps {
  item: ItemArtwork;
  /** Rendered after the category badge. */
  chips?: ReactNode;
  /** The lines below the title. */
  children?: ReactNode;
}

export function TitleHero({ item, chips, children }: TitleHeroProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useColumnWidth() / fontScale < REGULAR_MIN_COLUMN_WIDTH;
  const hasLargeTitle = !isCompact && item.title.length <= LARGE_TITLE_MAX_LENGTH;

  return (
    <XStack alignItems="flex-end" gap="lg">
      <Cover
        url={item.coverUrl}
        category={item.category}
        width={isCompact ? COMPACT_COVER_WIDTH : HERO_COVER_WIDTH}
      />
      <YStack flex={1} gap={6}>
        <XStack flexWrap="wrap" gap={5}>
          <CategoryBadge category={item.category} />
          {chips}
        </XStack>
        <Text
          variant={hasLargeTitle ? 'title' : 'section'}
          font="extrabold"
          role="heading"
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {item.title}
        </Text>
        {children}
      </YStack>
    </XStack>
  );
}
