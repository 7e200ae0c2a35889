import type { ReactElement } from 'react';

import { useAnnouncement } from './use-announcement';

import { Text } from './text';

interface ErrorTextProps {
  message: string | null | undefined;
  variant?: 'body' | 'meta';
}

/** A form's failure, announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message, variant }: ErrorTextProps): ReactElement | null {
  useAnnouncement(message);

  if (!message) return null;
  return (
    <Text variant={variant} color="danger" role="alert">
      {message}
    </Text>
  );
}
