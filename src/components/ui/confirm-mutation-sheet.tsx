import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps, ReactElement } from 'react';

import { getErrorMessage } from '@/lib/api/error-messages';

import { ConfirmSheet } from './confirm-sheet';

export interface ConfirmMutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isPending' | 'error'
> {
  mutation: UseMutationResult<unknown, Error, void>;
}

/** Runs `mutation` on confirmation, and closes once it has succeeded. */
export function ConfirmMutationSheet({
  mutation,
  onClose,
  ...sheetProps
}: ConfirmMutationSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      isPending={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(undefined, { onSuccess: onClose })}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}
