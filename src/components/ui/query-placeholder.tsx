import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { getErrorMessage } from '@/lib/api/error-messages';

import { EmptyState } from './empty-state';
import { ErrorState } from './error-state';
import { ListSkeleton } from './skeleton';

export interface QueryStatus extends Pick<UseQueryResult, 'error' | 'isFetching' | 'isPaused'> {
  refetch: () => Promise<unknown>;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  /** Names what failed. */
  errorTitle: string;
  skeleton?: ReactElement;
}

/** The loading, offline or error state of a `query` that has no data. */
export function QueryPlaceholder({
  query,
  errorTitle,
  skeleton = <ListSkeleton />,
}: QueryPlaceholderProps): ReactElement {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="offline"
        title="You are offline"
        message="This will load when you are back online."
      />
    );
  }
  if (!query.error || query.isFetching) return skeleton;
  return (
    <ErrorState title={errorTitle} message={getErrorMessage(query.error)} onRetry={query.refetch} />
  );
}
