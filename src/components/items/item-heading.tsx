import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Cover } from '@/components/ui/cover';
import { createLongPressProps } from '@/components/ui/long-press';
import { Pressable } from '@/components/ui/pressable';
import type { ItemLabel } from '@/lib/api/generated';

import { useItemActions } from './use-item-actions';

interface ItemHeadingProps {
  item: ItemLabel;
  coverWidth?: number;
  /** The lines beside the cover. */
  children: ReactNode;
}

/** The top of a panel about `item`. It opens the Title page. */
export function ItemHeading({ item, coverWidth = 44, children }: ItemHeadingProps): ReactElement {
  const navigation = useNavigation();
  const openActions = useItemActions(item);

  return (
    <Pressable
      hasText
      feedback="opacity"
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
      {...createLongPressProps(openActions)}
    >
      <XStack alignItems="center" gap="md">
        <Cover url={item.coverUrl} category={item.category} width={coverWidth} />
        <YStack flex={1} gap={3}>
          {children}
        </YStack>
      </XStack>
    </Pressable>
  );
}
