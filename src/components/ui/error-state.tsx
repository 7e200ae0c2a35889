import type { ReactElement } from 'react';

import { useAnnouncement } from './use-announcement';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** Names what failed. */
  title: string;
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  onRetry,
}: ErrorStateProps): ReactElement {
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      icon="warning"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
