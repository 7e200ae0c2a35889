import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { XStack, YStack } from 'tamagui';

import { Cover } from '@/components/ui/cover';
import { Pressable } from '@/components/ui/pressable';
import type { ItemLabel } from '@/lib/api/generated';

interface ItemHeadingProps {
  item: Pick<ItemLabel, 'id' | 'category' | 'coverUrl'>;
  /** The lines beside the cover. */
  children: ReactNode;
}

/** The top of a panel about `item`. It opens the Title page. */
export function ItemHeading({ item, children }: ItemHeadingProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Pressable
      hasText
      feedback="opacity"
      onPress={() => navigation.navigate('Item', { itemId: item.id })}
    >
      <XStack alignItems="center" gap="md">
        <Cover url={item.coverUrl} category={item.category} width={44} />
        <YStack flex={1} gap={3}>
          {children}
        </YStack>
      </XStack>
    </Pressable>
  );
}
