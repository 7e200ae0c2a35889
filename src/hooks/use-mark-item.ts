import type { ItemLabel, Person } from '@/lib/api/generated';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { playConfirmationHaptic } from '@/lib/haptics';

import { useMarkRecipients } from './use-mark-recipients';
import { useEnqueueWithUndo } from './use-mutation-queue';

/** Returns a function that marks an item other than a show, and offers Undo in a toast. */
export function useMarkItem(
  { id, title, category }: Pick<ItemLabel, 'id' | 'title' | 'category'>,
  viewers?: Person[],
): (isDone: boolean) => void {
  const enqueueWithUndo = useEnqueueWithUndo();
  const recipients = useMarkRecipients(viewers);

  return (isDone) => {
    const state = `${isDone ? '' : 'not '}${FINISHED_LABELS[category].toLowerCase()}`;
    const isQueued = enqueueWithUndo(
      { kind: 'item_mark', targetId: id, title, isDone, ...recipients.fields },
      `${title} marked as ${state}${recipients.toastSuffix}`,
    );
    if (isQueued) playConfirmationHaptic();
  };
}
