import { View } from '@tamagui/core';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';
import { SPACE } from '@/lib/theme/metrics';

import { HERO_OVERLAP, useIsCompactHero } from './use-hero-metrics';

const LARGE_TITLE_MAX_LENGTH = 30;

interface DetailsHeroProps {
  artwork: ReactNode;
  title: string;
  /** The lines below the title. */
  children?: ReactNode;
  /** The last line, which wraps. */
  chips?: ReactNode;
}

/** The artwork reaches into the backdrop, and the text starts below it. Large text is stacked. */
export function DetailsHero({ artwork, title, children, chips }: DetailsHeroProps): ReactElement {
  const isStacked = useHasLargeText();
  const hasLargeTitle = !useIsCompactHero() && title.length <= LARGE_TITLE_MAX_LENGTH;

  return (
    <View
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'stretch' : 'flex-start'}
      gap={14}
    >
      {artwork}
      <YStack
        flex={isStacked ? undefined : 1}
        alignSelf="stretch"
        justifyContent="flex-end"
        gap="xs"
        paddingTop={isStacked ? 0 : HERO_OVERLAP - SPACE.sm}
      >
        <Text variant={hasLargeTitle ? 'title' : 'section'} font="extrabold" role="heading">
          {title}
        </Text>
        {children}
        <XStack flexWrap="wrap" alignItems="center" columnGap={6} rowGap="xs">
          {chips}
        </XStack>
      </YStack>
    </View>
  );
}
