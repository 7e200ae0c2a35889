import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/panel';
import { ToggleRow } from '@/components/ui/settings-row';
import { useToday } from '@/hooks/use-clock';
import { useEnqueue } from '@/hooks/use-mutation-queue';
import type { ItemDetails } from '@/lib/api/generated';
import { FINISHED_LABELS } from '@/lib/format/progress';
import { playConfirmationHaptic } from '@/lib/haptics';
import { getMutationTarget } from '@/lib/offline/mutations';

interface FinishedToggleProps {
  item: ItemDetails;
}

/** Marks a released item as finished. A show is finished through its episodes instead. */
export function FinishedToggle({ item }: FinishedToggleProps): ReactElement | null {
  const enqueue = useEnqueue();
  const today = useToday();
  const { isFinished } = item.progress;
  // Offline, the cached status can be older than the release.
  const date = (item.latestRelease ?? item.nextRelease)?.date;
  const isReleased = item.status !== 'coming_soon' || (date ? date <= today : false);
  if (item.category === 'tv' || !(isReleased || isFinished)) return null;

  const label = FINISHED_LABELS[item.category];
  const setFinished = (isDone: boolean): void => {
    enqueue({ kind: 'item_mark', ...getMutationTarget(item), isDone });
    playConfirmationHaptic();
  };

  return (
    <RowGroup borderRadius="lg" paddingVertical={2}>
      <ToggleRow
        role="checkbox"
        label={isFinished ? label : `Mark as ${label.toLowerCase()}`}
        isChecked={isFinished}
        onChange={setFinished}
      />
    </RowGroup>
  );
}
