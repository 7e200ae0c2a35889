import { XStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { FriendListEntry } from '@/lib/api/generated';

import { FollowTargetRow } from './follow-target-row';

interface FriendListRowProps {
  entry: FriendListEntry;
}

export const FriendListRow = memo(function FriendListRow({
  entry,
}: FriendListRowProps): ReactElement {
  if (entry.targetType === 'creator') return <FollowTargetRow target={entry.creator} />;

  const { item, isFinished, isLoved } = entry;
  return (
    <FollowTargetRow target={item} subtitle={item.category === 'tv' ? null : item.subtitle}>
      {(isFinished || isLoved) && (
        <XStack flexWrap="wrap" gap={5} paddingTop={2}>
          {isLoved && <Chip icon="heart" label="Loved" />}
          {isFinished && <Chip icon="check" label="Finished" />}
        </XStack>
      )}
    </FollowTargetRow>
  );
});
