import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { ConfirmMutationSheet } from '@/components/ui/confirm-mutation-sheet';
import { useLeaveViewingGroup } from '@/hooks/queries/use-viewing-groups';
import type { ItemLabel } from '@/lib/api/generated';

interface LeaveGroupButtonProps {
  item: ItemLabel;
  onLeft: () => void;
}

export function LeaveGroupButton({ item, onLeft }: LeaveGroupButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const leaveGroup = useLeaveViewingGroup(item.id, onLeft);
  const consequence =
    item.category === 'book'
      ? 'Any invitations you sent are withdrawn.'
      : 'From now on your marks count only for you.';

  return (
    <>
      <Button label="Leave group" variant="danger" onPress={() => setIsConfirming(true)} />
      <ConfirmMutationSheet
        isOpen={isConfirming}
        title="Leave this group?"
        description={`Your list and your progress in ${item.title} stay as they are. ${consequence}`}
        confirmLabel="Leave"
        isDestructive
        mutation={leaveGroup}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
