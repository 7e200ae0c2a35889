import { memo, type ReactElement } from 'react';
import { XStack } from 'tamagui';

import { FollowTargetRow } from '@/components/friends/follow-target-row';
import { Icon, type IconName } from '@/components/icons/icon';
import { Chip } from '@/components/ui/chip';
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
  isNew: boolean;
}

export const FeedRow = memo(function FeedRow({ entry, isNew }: FeedRowProps): ReactElement {
  const { actor, kind, target, note } = entry;
  const { icon, verb } = KIND_PRESENTATIONS[kind];

  return (
    <FollowTargetRow
      target={target.targetType === 'item' ? target.item : target.creator}
      overline={
        <XStack alignItems="center" gap={5}>
          <Icon name={icon} size={14} color="accent" />
          <Text variant="meta" flexShrink={1}>
            <Text variant="meta" font="semibold" color="text">
              {actor.displayName}
            </Text>
            {` ${verb}`}
          </Text>
          {isNew && <Chip label="New" tone="accent" />}
        </XStack>
      }
    >
      {note ? <Text style={{ paddingTop: SPACE.xs }}>{`“${note}”`}</Text> : null}
    </FollowTargetRow>
  );
});
