import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useCancelInvite } from '@/hooks/use-invites';
import { getErrorMessage } from '@/lib/api/error-messages';

interface CancelInviteSheetProps {
  /** Null closes the sheet. */
  inviteId: string | null;
  onClose: () => void;
}

export function CancelInviteSheet({ inviteId, onClose }: CancelInviteSheetProps): ReactElement {
  const { mutate, reset, isPending, error } = useCancelInvite();

  function closeSheet(): void {
    reset();
    onClose();
  }

  return (
    <ConfirmSheet
      isOpen={inviteId !== null}
      onClose={closeSheet}
      title="Withdraw this invite?"
      description="Its link and QR code will stop working."
      confirmLabel="Withdraw invite"
      isDestructive
      isPending={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => inviteId && mutate(inviteId, { onSuccess: closeSheet })}
    />
  );
}
