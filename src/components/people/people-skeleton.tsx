import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { SectionHeaderSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { SIZE } from '@/lib/theme/metrics';

const ROW_COUNT = 3;

interface PeopleSkeletonProps {
  hasHeading?: boolean;
  /** Omits the cards' side padding, because a sheet has their color. */
  isInSheet?: boolean;
}

export function PeopleSkeleton({
  hasHeading = false,
  isInSheet = false,
}: PeopleSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      {hasHeading && <SectionHeaderSkeleton />}
      <YStack gap={isInSheet ? 0 : 'sm'}>
        {Array.from({ length: ROW_COUNT }, (_, index) => (
          <XStack
            key={index}
            alignItems="center"
            gap="md"
            paddingHorizontal={isInSheet ? 0 : 10}
            paddingVertical={10}
            borderRadius="lg"
            backgroundColor="surface"
          >
            <Skeleton width={SIZE.sm} height={SIZE.sm} borderRadius="full" />
            <YStack flex={1} gap="sm">
              <Skeleton width="35%" height={15} />
              <Skeleton width="55%" height={11} />
            </YStack>
          </XStack>
        ))}
      </YStack>
    </SkeletonGroup>
  );
}
