import type { ReactElement } from 'react';

import { Text } from './text';

interface ErrorTextProps {
  message: string | null | undefined;
}

/** A form's failure, announced to screen readers. Renders nothing without a `message`. */
export function ErrorText({ message }: ErrorTextProps): ReactElement | null {
  if (!message) return null;
  return (
    <Text color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}
