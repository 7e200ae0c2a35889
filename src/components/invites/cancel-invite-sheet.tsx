import type { ReactElement } from 'react';

import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import type { SheetProps } from '@/components/ui/sheet';
import { useCancelInvite } from '@/hooks/queries/use-invites';

interface CancelInviteSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  inviteId: string;
}

export function CancelInviteSheet({
  inviteId,
  ...sheetProps
}: CancelInviteSheetProps): ReactElement {
  const cancellation = useCancelInvite(inviteId);
  return (
    <ConfirmMutationSheet
      {...sheetProps}
      title="Withdraw this invite?"
      description="Its link and QR code will stop working."
      confirmLabel="Withdraw invite"
      isDestructive
      mutation={cancellation}
    />
  );
}
