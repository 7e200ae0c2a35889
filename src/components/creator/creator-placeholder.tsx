import { View } from '@tamagui/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { MissingDetails } from '@/components/details/missing-details';
import { useHeroMetrics } from '@/components/details/use-hero-metrics';
import { useBottomPadding } from '@/components/ui/use-bottom-padding';
import type { CreatorQuery } from '@/hooks/queries/use-creator';
import { READABLE_MAX_WIDTH } from '@/lib/theme/metrics';

import { CreatorHeroSkeleton } from './creator-hero';

interface CreatorPlaceholderProps {
  query: CreatorQuery;
}

export function CreatorPlaceholder({ query }: CreatorPlaceholderProps): ReactElement {
  const { headerHeight, heroTop } = useHeroMetrics();
  const paddingTop = query.isFetching ? heroTop : headerHeight;
  const paddingBottom = useBottomPadding();

  return (
    <ScrollView contentContainerStyle={{ alignItems: 'center', paddingTop, paddingBottom }}>
      <View width="100%" maxWidth={READABLE_MAX_WIDTH} paddingHorizontal="lg">
        {query.isFetching && <CreatorHeroSkeleton />}
        <MissingDetails query={query} notFoundTitle="Page not found" />
      </View>
    </ScrollView>
  );
}
