import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { View } from 'tamagui';

import { FloatingHeader } from '@/components/details/floating-header';
import { TitleContent } from '@/components/title/title-content';
import { TitleMenu } from '@/components/title/title-menu';
import { TitlePlaceholder } from '@/components/title/title-placeholder';
import { MarkScopeProvider } from '@/components/viewing-groups/mark-scope-provider';
import { useItem } from '@/hooks/use-item';
import type { RootScreenProps } from '@/navigation/types';

export function TitleScreen({ navigation, route }: RootScreenProps<'Item'>): ReactElement {
  const { itemId } = route.params;
  const { item, query } = useItem(itemId);
  const scrollOffset = useSharedValue(0);

  // The server answers for a merged item with the one that replaced it, which mutations then name.
  const currentItemId = item?.id ?? itemId;
  useEffect(() => {
    if (currentItemId !== itemId) navigation.setParams({ itemId: currentItemId });
  }, [navigation, currentItemId, itemId]);

  return (
    <MarkScopeProvider key={itemId} coViewers={item?.coViewers ?? []}>
      <View flex={1} backgroundColor="background">
        <FloatingHeader title={item?.title} scrollOffset={scrollOffset}>
          {item && <TitleMenu item={item} />}
        </FloatingHeader>
        {item ? (
          <TitleContent item={item} query={query} scrollOffset={scrollOffset} />
        ) : (
          <TitlePlaceholder itemId={itemId} query={query} />
        )}
      </View>
    </MarkScopeProvider>
  );
}
