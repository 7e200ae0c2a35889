import type { ReactElement, ReactNode } from 'react';
import { View, XStack, YStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';

interface DetailsHeroProps {
  artwork: ReactNode;
  /** Aligns the text with `artwork` while they are side by side. */
  alignment: 'center' | 'flex-end';
  chips: ReactNode;
  title: string;
  hasLargeTitle: boolean;
  /** The lines below the title. */
  children?: ReactNode;
}

/** The artwork and heading of a details page. Large text moves below the artwork. */
export function DetailsHero({
  artwork,
  alignment,
  chips,
  title,
  hasLargeTitle,
  children,
}: DetailsHeroProps): ReactElement {
  const isStacked = useHasLargeText();

  return (
    <View
      flexDirection={isStacked ? 'column' : 'row'}
      alignItems={isStacked ? 'stretch' : alignment}
      gap="lg"
    >
      {artwork}
      <YStack flex={isStacked ? undefined : 1} gap={6}>
        <XStack flexWrap="wrap" gap={5}>
          {chips}
        </XStack>
        <Text variant={hasLargeTitle ? 'title' : 'section'} font="extrabold" role="heading">
          {title}
        </Text>
        {children}
      </YStack>
    </View>
  );
}
