import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useEndRelationship } from '@/hooks/use-moderation';
import { getErrorMessage } from '@/lib/api/error-messages';

interface EndRelationshipSheetProps {
  personId: string;
  title: string;
  description: string;
  confirmLabel: string;
  isOpen: boolean;
  sendRequest: () => Promise<unknown>;
  onSuccess: () => void;
  onClose: () => void;
}

/** Confirms a removal or a block. */
export function EndRelationshipSheet({
  personId,
  sendRequest,
  onSuccess,
  onClose,
  ...sheetProps
}: EndRelationshipSheetProps): ReactElement {
  const { mutate, reset, isPending, error } = useEndRelationship(personId, sendRequest, onSuccess);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      isPending={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={mutate}
      onClose={() => {
        reset();
        onClose();
      }}
    />
  );
}
