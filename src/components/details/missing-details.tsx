import { useNavigation } from '@react-navigation/native';
import { View } from '@tamagui/core';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import type { QueryStatus } from '@/components/ui/query-placeholder';
import { SectionNotice } from '@/components/ui/section-notice';
import { SectionHeaderSkeleton, Skeleton, SkeletonGroup } from '@/components/ui/skeleton';
import { hasErrorCode } from '@/lib/api/api-error';
import { getErrorMessage } from '@/lib/api/error-messages';

const OFFLINE_NOTICE = {
  icon: 'offline',
  title: 'Not saved on this phone',
  message: 'The details will load when you are back online.',
} as const;

interface MissingDetailsProps {
  query: QueryStatus;
  notFoundTitle?: string;
  /** Set it where the rest of the page has loaded. */
  isSection?: boolean;
}

/** Stands in for the details of an item or creator: loading, offline, not found or failed. */
export function MissingDetails({
  query,
  notFoundTitle = 'Title not found',
  isSection = false,
}: MissingDetailsProps): ReactElement {
  const navigation = useNavigation();

  if (query.isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton height={14} marginTop="xl" />
        <Skeleton height={14} marginTop="sm" width="70%" />
        <SectionHeaderSkeleton />
        <Skeleton height={160} borderRadius="xl" backgroundColor="surface" />
      </SkeletonGroup>
    );
  }
  if (query.isPaused) {
    return isSection ? (
      <View paddingTop="md">
        <SectionNotice {...OFFLINE_NOTICE} />
      </View>
    ) : (
      <EmptyState {...OFFLINE_NOTICE} />
    );
  }
  if (hasErrorCode(query.error, 'not_found') || hasErrorCode(query.error, 'invalid_request')) {
    return (
      <EmptyState
        icon="search"
        title={notFoundTitle}
        message="It may have been removed, or the link is incomplete."
        action={{ label: 'Go back', onPress: navigation.goBack }}
      />
    );
  }
  const message = query.error
    ? getErrorMessage(query.error)
    : 'The catalogue is not answering. Try again in a moment.';
  return <ErrorState title="Couldn’t load the details" message={message} onRetry={query.refetch} />;
}
