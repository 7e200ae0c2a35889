import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import {
  RowsSkeleton,
  SectionHeaderSkeleton,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui/skeleton';
import { useIsWide } from '@/hooks/use-layout';

/** The shapes of the highlight card, the week strip and the first day. */
export function WeeklyBriefSkeleton(): ReactElement {
  const isWide = useIsWide();

  return (
    <SkeletonGroup>
      <View flexDirection={isWide ? 'row' : 'column'} gap="sm">
        <Skeleton flexGrow={1} minHeight={196} borderRadius="xl" />
        <Skeleton flexGrow={1} minHeight={146} borderRadius="xl" />
      </View>
      <SectionHeaderSkeleton />
      <RowsSkeleton rowCount={2} />
    </SkeletonGroup>
  );
}
