import type { ComponentProps, ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import type { GroupMutation } from '@/hooks/use-group-mutation';
import { getErrorMessage } from '@/lib/api/error-messages';

interface ConfirmMutationSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'onConfirm' | 'isPending' | 'error'
> {
  mutation: GroupMutation;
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
