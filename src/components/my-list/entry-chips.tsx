import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { FollowOptionChips } from '@/components/items/follow-option-chips';
import { Chip } from '@/components/ui/chip';
import { MetaLine } from '@/components/ui/meta-line';
import type { MyListEntry, MyListItemEntry } from '@/lib/api/generated';
import { formatProgress } from '@/lib/format/progress';

function renderProgressChip({ item, progress }: MyListItemEntry): ReactElement | null {
  const label = formatProgress(item.category, progress);
  const tone = progress.watchedCount < progress.airedCount ? 'neutral' : 'accent';
  return label === null ? null : <Chip label={label} tone={tone} />;
}

function formatCoViewers({ coViewers, laggingCoViewerIds }: MyListItemEntry): string[] {
  return coViewers.map(({ id, displayName }) =>
    laggingCoViewerIds.includes(id) ? `${displayName} (behind)` : displayName,
  );
}

interface EntryChipsProps {
  entry: MyListEntry;
}

export function EntryChips({ entry }: EntryChipsProps): ReactElement | null {
  const progressChip = entry.targetType === 'item' ? renderProgressChip(entry) : null;
  const coViewers = entry.targetType === 'item' ? formatCoViewers(entry) : [];
  if (!progressChip && coViewers.length === 0 && !entry.isMuted && !entry.isPrivate) return null;

  return (
    <XStack flexWrap="wrap" alignItems="center" gap={5}>
      {progressChip}
      <FollowOptionChips options={entry} />
      {coViewers.length > 0 && (
        <View maxWidth="100%">
          <MetaLine icon="users" text={coViewers.join(', ')} />
        </View>
      )}
    </XStack>
  );
}
