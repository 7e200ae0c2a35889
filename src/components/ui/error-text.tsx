import { useEffect, type ReactElement } from 'react';

import { announceMessage } from '@/lib/accessibility';

import { Text } from './text';

interface ErrorTextProps {
  message: string | null | undefined;
  variant?: 'body' | 'meta';
}

/** A form's failure, announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message, variant }: ErrorTextProps): ReactElement | null {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);

  if (!message) return null;
  return (
    <Text variant={variant} color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
