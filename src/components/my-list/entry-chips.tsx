import type { ReactElement } from 'react';
import { XStack } from 'tamagui';

import { Chip } from '@/components/ui/chip';
import type { MyListEntry, MyListItemEntry } from '@/lib/api/generated';
import { formatProgress } from '@/lib/format/progress';

function renderProgressChip({ item, progress }: MyListItemEntry): ReactElement | null {
  const label = formatProgress(item.category, progress);
  const tone = progress.watchedCount < progress.airedCount ? 'neutral' : 'accent';
  return label === null ? null : <Chip label={label} tone={tone} />;
}

interface EntryChipsProps {
  entry: MyListEntry;
}

export function EntryChips({ entry }: EntryChipsProps): ReactElement | null {
  const progressChip = entry.targetType === 'item' ? renderProgressChip(entry) : null;
  if (!progressChip && !entry.isMuted && !entry.isPrivate) return null;

  return (
    <XStack flexWrap="wrap" alignItems="center" gap={5}>
      {progressChip}
      {entry.isMuted && <Chip icon="bellOff" label="Muted" />}
      {entry.isPrivate && <Chip icon="eyeOff" label="Private" />}
    </XStack>
  );
}
