import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Banner } from './banner';
import { RowGroup } from './panel';
import type { QueryStatus } from './query-placeholder';
import { Skeleton, SkeletonGroup } from './skeleton';

interface RowGroupSkeletonProps {
  rowCount: number;
}

export function RowGroupSkeleton({ rowCount }: RowGroupSkeletonProps): ReactElement {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <YStack key={index} gap="sm" paddingVertical="md">
            <Skeleton width="40%" height={15} />
            <Skeleton width="60%" height={11} />
          </YStack>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

interface RowGroupPlaceholderProps {
  query: QueryStatus;
  /** Names what failed. */
  errorTitle: string;
}

/** The compact form of `QueryPlaceholder`, for one `RowGroup` among other sections. */
export function RowGroupPlaceholder({ query, errorTitle }: RowGroupPlaceholderProps): ReactElement {
  if (query.isPaused) {
    return (
      <Banner icon="offline" title="Offline" message="This will load when you are back online." />
    );
  }
  if (!query.error || query.isFetching) return <RowGroupSkeleton rowCount={1} />;
  const action = { label: 'Try again', onPress: query.refetch };
  return <Banner icon="warning" tone="danger" title={errorTitle} action={action} />;
}
