import { YStack } from '@tamagui/stacks';
import { memo, type ReactElement } from 'react';

import { FollowTargetRow } from '@/components/friends/follow-target-row';
import { Icon, type IconName } from '@/components/icons/icon';
import { ActivityLine } from '@/components/people/activity-line';
import { Text } from '@/components/ui/text';
import type { FeedEntry, FeedEntryKind } from '@/lib/api/generated';
import { SPACE } from '@/lib/theme/metrics';

const KIND_PRESENTATIONS: Record<FeedEntryKind, { icon: IconName; verb: string }> = {
  added: { icon: 'plus', verb: 'added' },
  finished: { icon: 'checkCircle', verb: 'finished' },
  loved: { icon: 'heart', verb: 'loved' },
  recommended: { icon: 'send', verb: 'recommends' },
};

interface FeedRowProps {
  entry: FeedEntry;
}

export const FeedRow = memo(function FeedRow({ entry }: FeedRowProps): ReactElement {
  const { actor, kind, target, note } = entry;
  const { icon, verb } = KIND_PRESENTATIONS[kind];

  return (
    <YStack flexGrow={1} borderRadius="lg" backgroundColor="surface">
      {/* The wrapper does not grow, so covers align when the adjacent card has a note. */}
      <YStack>
        <FollowTargetRow
          target={target.targetType === 'item' ? target.item : target.creator}
          hasCategoryIcon
          overline={
            <ActivityLine
              leading={<Icon name={icon} size={14} color="accent" />}
              person={actor}
              verb={verb}
            />
          }
        />
      </YStack>
      {note ? <Text style={{ padding: SPACE.md, paddingTop: 0 }}>{`“${note}”`}</Text> : null}
    </YStack>
  );
});
