import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/components/icons/icon';

import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** Names what failed. */
  title: string;
  message?: string;
  icon?: IconName;
  onRetry: () => void;
}

export function ErrorState({
  title,
  message = 'Check your connection and try again.',
  icon = 'warning',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <View aria-live="polite">
      <EmptyState
        icon={icon}
        title={title}
        message={message}
        action={{ label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}
