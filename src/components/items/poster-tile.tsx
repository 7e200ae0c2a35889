import type { ReactElement, ReactNode } from 'react';
import { View, YStack } from 'tamagui';

import { Cover, getPosterHeight, POSTER_WIDTH } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { useHasLargeText } from '@/hooks/use-layout';

import type { ItemArtwork } from './item-row';

const LARGE_TEXT_POSTER_WIDTH = 160;

interface PosterTileProps {
  item: ItemArtwork;
  onPress: () => void;
  /** The line below the title. */
  children?: ReactNode;
}

export function PosterTile({ item, onPress, children }: PosterTileProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const width = hasLargeText ? LARGE_TEXT_POSTER_WIDTH : POSTER_WIDTH;

  return (
    <Pressable hasText onPress={() => onPress()} style={{ width, justifyContent: 'flex-start' }}>
      <View height={getPosterHeight(width)} justifyContent="flex-end">
        <Cover url={item.coverUrl} category={item.category} width={width} />
      </View>
      <YStack gap="xs" paddingTop={6}>
        <Text variant="label" numberOfLines={hasLargeText ? 2 : 1}>
          {item.title}
        </Text>
        <View minHeight={21} justifyContent="center">
          {children}
        </View>
      </YStack>
    </Pressable>
  );
}
