import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { View } from 'tamagui';

import { QueryPlaceholder } from '@/components/ui/query-placeholder';
import {
  RailSkeleton,
  RowsSkeleton,
  SectionHeaderSkeleton,
  SkeletonGroup,
} from '@/components/ui/skeleton';
import type { BriefResult } from '@/hooks/use-brief';

import { BriefList } from './brief-list';
import { EmptyBrief } from './empty-brief';

function BriefSkeleton(): ReactElement {
  return (
    <View paddingHorizontal="lg">
      <SkeletonGroup>
        <SectionHeaderSkeleton />
        <RailSkeleton />
        <SectionHeaderSkeleton />
        <RowsSkeleton />
      </SkeletonGroup>
    </View>
  );
}

interface BriefBodyProps {
  brief: BriefResult;
  /** Banners and cards that scroll with the brief, above its first section. */
  children?: ReactNode;
}

export function BriefBody({ brief: { query, content }, children }: BriefBodyProps): ReactElement {
  if (!content) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled">
        <QueryPlaceholder
          query={query}
          errorTitle="Couldn’t load your brief"
          skeleton={<BriefSkeleton />}
        />
      </ScrollView>
    );
  }

  const hasEntries = Object.values(content.sections).some((entries) => entries.length > 0);
  return (
    <Animated.View entering={FadeIn} style={{ flex: 1 }}>
      {hasEntries ? (
        <BriefList content={content} header={children} onRefresh={query.refetch} />
      ) : (
        <EmptyBrief hasFollows={content.hasFollows} header={children} onRefresh={query.refetch} />
      )}
    </Animated.View>
  );
}
