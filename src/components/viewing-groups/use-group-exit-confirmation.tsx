import type { ReactElement } from 'react';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useSession } from '@/hooks/use-session';
import { useSheetValue } from '@/components/ui/use-sheet-value';
import type { ItemDetails } from '@/lib/api/generated';
import { formatNames } from '@/lib/format/viewing-groups';
import { findPartialDetails } from '@/lib/offline/item-preview';
import { getCachedItem } from '@/lib/offline/queries';

interface PendingAction {
  item: ItemDetails;
  label: string;
  action: () => void;
}

interface GroupExitConfirmation {
  /** Runs `action` at once if the target has no co-viewers. */
  runAfterConfirmation: (label: string, action: () => void) => void;
  confirmationSheet: ReactElement | null;
}

/** Unfollowing `targetId` or making it private also leaves its group. */
export function useGroupExitConfirmation(targetId: string): GroupExitConfirmation {
  const { queryClient } = useSession();
  const { value: pending, isOpen, open, close } = useSheetValue<PendingAction>();

  function runAfterConfirmation(label: string, action: () => void): void {
    const item =
      getCachedItem(queryClient, targetId) ?? findPartialDetails(queryClient, targetId, []);
    if (item && item.coViewers.length > 0) open({ item, label, action });
    else action();
  }

  const confirmationSheet = pending && (
    <ConfirmSheet
      isOpen={isOpen}
      title={`${pending.label} and leave the group?`}
      description={`You will no longer share ${pending.item.title} with ${formatNames(pending.item.coViewers)}. Your progress stays.`}
      confirmLabel={`${pending.label} and leave`}
      isDestructive
      onConfirm={() => {
        close();
        pending.action();
      }}
      onClose={close}
    />
  );
  return { runAfterConfirmation, confirmationSheet };
}
