import { View } from '@tamagui/core';
import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { CreatorContent } from '@/components/creator/creator-content';
import { CreatorMenu } from '@/components/creator/creator-menu';
import { CreatorPlaceholder } from '@/components/creator/creator-placeholder';
import { FloatingHeader } from '@/components/details/floating-header';
import { useCreator } from '@/hooks/queries/use-creator';
import type { RootScreenProps } from '@/navigation/types';

export function CreatorScreen({ navigation, route }: RootScreenProps<'Creator'>): ReactElement {
  const { creatorId } = route.params;
  const { creator, query } = useCreator(creatorId);
  const scrollOffset = useSharedValue(0);

  // The id differs from `creatorId` after a merge, and mutations name the new one.
  const currentId = creator?.id ?? creatorId;
  useEffect(() => {
    if (currentId !== creatorId) navigation.setParams({ creatorId: currentId });
  }, [navigation, currentId, creatorId]);

  return (
    <View flex={1} backgroundColor="background">
      <FloatingHeader
        title={creator?.name}
        hasArtwork={Boolean(creator)}
        scrollOffset={scrollOffset}
      >
        {creator && <CreatorMenu creator={creator} />}
      </FloatingHeader>
      {creator ? (
        <CreatorContent creator={creator} query={query} scrollOffset={scrollOffset} />
      ) : (
        <CreatorPlaceholder query={query} />
      )}
    </View>
  );
}
