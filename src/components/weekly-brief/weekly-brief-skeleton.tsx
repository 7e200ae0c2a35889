import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Skeleton, SkeletonGroup } from '@/components/ui/skeleton';

/** The shapes of the highlight card, the week strip and the first day. */
export function WeeklyBriefSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <YStack gap="sm">
        <Skeleton height={188} borderRadius="xl" />
        <Skeleton height={146} borderRadius="xl" />
        <Skeleton width={96} height={20} marginTop="lg" marginBottom="sm" />
        <Skeleton height={98} borderRadius="lg" />
        <Skeleton height={98} borderRadius="lg" />
      </YStack>
    </SkeletonGroup>
  );
}
