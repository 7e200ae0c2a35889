import { View } from '@tamagui/core';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { AlertModeButton } from '@/components/alerts/alert-mode-button';
import { FloatingHeader } from '@/components/details/floating-header';
import { ItemContent } from '@/components/item-details/item-content';
import { ItemMenu } from '@/components/item-details/item-menu';
import { ItemPlaceholder } from '@/components/item-details/item-placeholder';
import { useItemWithSeason } from '@/components/item-details/use-item-with-season';
import { MarkScopeProvider } from '@/components/viewing-groups/mark-scope-provider';
import { findCachedPreview } from '@/lib/offline/item-preview';
import type { RootScreenProps } from '@/navigation/types';

function ItemPage({ navigation, route }: RootScreenProps<'Item'>): ReactElement {
  const { itemId } = route.params;
  const { item, query, season } = useItemWithSeason(itemId);
  const scrollOffset = useSharedValue(0);
  const queryClient = useQueryClient();
  const preview = useMemo(
    () => item ?? findCachedPreview(queryClient, itemId),
    [item, queryClient, itemId],
  );

  // The server answers for a merged item with the one that replaced it, which mutations then name.
  const currentItemId = item?.id ?? itemId;
  useEffect(() => {
    if (currentItemId !== itemId) navigation.setParams({ itemId: currentItemId });
  }, [navigation, currentItemId, itemId]);

  return (
    <MarkScopeProvider coViewers={item?.coViewers ?? []}>
      <View flex={1} backgroundColor="background">
        <FloatingHeader
          title={item?.title}
          hasArtwork={Boolean(preview)}
          scrollOffset={scrollOffset}
        >
          {item && <AlertModeButton item={item} />}
          {item && <ItemMenu item={item} />}
        </FloatingHeader>
        {item ? (
          <ItemContent item={item} query={query} season={season} scrollOffset={scrollOffset} />
        ) : (
          <ItemPlaceholder preview={preview} query={query} scrollOffset={scrollOffset} />
        )}
      </View>
    </MarkScopeProvider>
  );
}

/** A link can replace `itemId`, and no state of the previous item may remain. */
export function ItemScreen(props: RootScreenProps<'Item'>): ReactElement {
  return <ItemPage key={props.route.params.itemId} {...props} />;
}
