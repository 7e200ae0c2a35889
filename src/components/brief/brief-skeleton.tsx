import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import {
  RailSkeleton,
  RowsSkeleton,
  SectionHeaderSkeleton,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui/skeleton';
import { useIsWide } from '@/hooks/use-layout';

export function BriefSkeleton(): ReactElement {
  const isWide = useIsWide();
  const paneProps = { width: isWide ? '50%' : '100%', paddingHorizontal: 'lg' } as const;

  return (
    <SkeletonGroup>
      <YStack flexDirection={isWide ? 'row' : 'column'}>
        <YStack {...paneProps}>
          <SectionHeaderSkeleton />
          <Skeleton height={196} marginBottom="md" borderRadius="xl" />
          <RailSkeleton />
        </YStack>
        <YStack {...paneProps}>
          <SectionHeaderSkeleton />
          <RowsSkeleton />
        </YStack>
      </YStack>
    </SkeletonGroup>
  );
}
